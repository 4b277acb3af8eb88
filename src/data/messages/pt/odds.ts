export const odds = {
  'odds.title': 'Quem costuma vencer',
  'odds.none': 'Sem previsão até dar para começar',
  'odds.share.village': 'Aldeia {percent}%',
  'odds.share.werewolf': 'Lobisomens {percent}%',
  'odds.share.vampire': 'Vampiros {percent}%',
  'odds.share.lovers': 'Apaixonados {percent}%',
  'odds.share.solo': 'Papéis solo {percent}%',
  'odds.share.nobody': 'Ninguém {percent}%',
  'odds.playing': 'Simulando partidas…',
  'odds.reading':
    '{verdict} · {days, plural, =0 {# dias} one {# dia} other {# dias}} · {games, plural, =0 {# partidas simuladas} one {# partida simulada} other {# partidas simuladas}}',
  'odds.close': 'Jogo parelho',
  'odds.favorsVillage': 'Favorece a aldeia',
  'odds.favorsWolves': 'Favorece os lobos',
  'odds.favorsVampires': 'Favorece os vampiros',
  'odds.favorsLoners': 'Muitas vitórias solo',
  'odds.tooEarly': 'É cedo para dizer',
  'odds.noFaces': 'Jogadores simulados não leem rostos.',
  'odds.noFacesNorCards': 'Jogadores simulados não leem rostos e não sabem avaliar {cards}.',

  'odds.about': 'Sobre esta previsão',
  'odds.about.who': 'Quem jogou',
  'odds.about.whoText':
    'Jogadores simulados, com estas cartas e suas regras da casa. Cada um sabe só o que um jogador real saberia. Avisam quando acham um lobo e, fora isso, votam ao acaso.',
  'odds.about.miss': 'O que lhes escapa',
  'odds.about.missText':
    'Eles não leem rostos e nunca blefam: sempre acreditam em quem diz ter um poder. Lobos que mentem bem vão se sair melhor.',
  'odds.about.cards': 'Cartas que não sabem avaliar',
  'odds.about.cardsText':
    '{cards}. A previsão ignora o que uma carta faz por meio de conversa, votos divididos, relógios ou blefe.',
  'odds.about.length': 'Dias e minutos',
  'odds.about.lengthText':
    'A média dessas mesmas partidas, com cada relógio correndo até zerar. Uma mesa ágil termina antes.',

  'odds.even': 'Equilibrar',
  'odds.evenHint': 'O mínimo de trocas, cada uma testada em simulações',
  'odds.swap': 'Trocar {removed} por {added}',
  'odds.noSwap':
    'Nenhuma troca ajudaria. Solte uma carta fixada, adicione uma coleção ou mude o número de jogadores.',
};
