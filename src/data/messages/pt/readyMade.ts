export const readyMade = {
  'readyMade.title': 'Baralhos prontos',
  'readyMade.short': 'Prontos',
  'readyMade.hint': 'Cada um se ajusta à sua mesa e à Minha caixa',
  'readyMade.tile': '{name}, {pitch} {reason}',
  'readyMade.needsSet': 'Precisa da coleção {set}.',
  'readyMade.needsPlayers': 'Precisa de {players} jogadores ou mais.',
  'readyMade.barredByBox': 'Precisa {role_of}, que Minha caixa não permite.',
  'readyMade.without': 'Sem {cards}, conforme Minha caixa.',

  'readyMade.firstHowl.name': 'Primeiro Uivo',
  'readyMade.firstHowl.pitch': 'Lobos, uma Vidente e Aldeões: o básico do manual.',
  'readyMade.firstHowl.reason': 'Para a primeira partida. Dá para ensinar em um minuto.',

  'readyMade.nightWatch.name': 'Ronda Noturna',
  'readyMade.nightWatch.pitch': 'Esta aldeia tranca as portas e revida.',
  'readyMade.nightWatch.reason': 'Para a segunda partida: resgates, e nada difícil de narrar.',

  'readyMade.witchingHour.name': 'A Hora da Bruxa',
  'readyMade.witchingHour.pitch': 'Uma poção no armário e um filhote a vingar.',
  'readyMade.witchingHour.reason': 'Para a mesa que gosta de um susto ao amanhecer.',

  'readyMade.lodge.name': 'A Irmandade',
  'readyMade.lodge.pitch': 'Alguns amigos se conhecem, e nunca podem dizer.',
  'readyMade.lodge.reason': 'Para quem gosta de criar confiança e deduzir.',

  'readyMade.lastLaugh.name': 'Quem Ri por Último',
  'readyMade.lastLaugh.pitch': 'Tem alguém aqui fazendo de tudo para parecer culpado.',
  'readyMade.lastLaugh.reason': 'Para a mesa que vota rápido demais.',

  'readyMade.thingInTheWoods.name': 'Tem Coisa no Mato',
  'readyMade.thingInTheWoods.pitch': 'Desta vez, os lobos é que têm o que temer.',
  'readyMade.thingInTheWoods.reason': 'Para o grupo em que os lobos andam se achando.',

  'readyMade.starCrossed.name': 'Amor Proibido',
  'readyMade.starCrossed.pitch': 'Nesta aldeia, ninguém morre sozinho.',
  'readyMade.starCrossed.reason': 'Para dar drama: uma votação pode esvaziar três cadeiras.',

  'readyMade.falseWitness.name': 'Falso Testemunho',
  'readyMade.falseWitness.pitch': 'A Vidente nunca mente, mas às vezes erra.',
  'readyMade.falseWitness.reason': 'Para a mesa que só vai atrás da Vidente.',

  'readyMade.badBlood.name': 'Sangue Ruim',
  'readyMade.badBlood.pitch': 'Toda mordida muda alguém, até quem morde.',
  'readyMade.badBlood.reason': 'Para a mesa que confia nos amigos de ontem.',

  'readyMade.succession.name': 'A Sucessão',
  'readyMade.succession.pitch': 'Uma coroa, um herdeiro e um traidor na corte.',
  'readyMade.succession.reason': 'Para uma partida longa, em que perder a Vidente não é o fim.',

  'readyMade.fangAndClaw.name': 'Unhas e Dentes',
  'readyMade.fangAndClaw.pitch': 'Duas fomes, e uma aldeia só para dividir.',
  'readyMade.fangAndClaw.reason': 'Para a mesa grande que quer uma briga de três lados.',

  'readyMade.orderInCourt.name': 'Ordem no Tribunal',
  'readyMade.orderInCourt.pitch': 'Nenhum veredito vale até todo mundo falar.',
  'readyMade.orderInCourt.reason': 'Para quem gosta de falar: noites curtas e longos debates.',

  'readyMade.powderKeg.name': 'Barril de Pólvora',
  'readyMade.powderKeg.pitch': 'Escolha bem os seus vizinhos.',
  'readyMade.powderKeg.reason': 'Para muita gente e pouco tempo: saem de três em três.',

  'readyMade.restlessDead.name': 'Almas Penadas',
  'readyMade.restlessDead.pitch': 'O cemitério tem opinião.',
  'readyMade.restlessDead.reason': 'Para o grupo que detesta ficar de fora.',

  'readyMade.smokeAndMirrors.name': 'Cortina de Fumaça',
  'readyMade.smokeAndMirrors.pitch': 'Visões de sobra, e nenhum jeito de saber quais são reais.',
  'readyMade.smokeAndMirrors.reason': 'Para veteranos que gostam de um enigma.',

  'readyMade.looksCanKill.name': 'Olhar Fatal',
  'readyMade.looksCanKill.pitch': 'O dia é tão perigoso quanto a noite.',
  'readyMade.looksCanKill.reason': 'Para a mesa que parou de se vigiar.',
};
