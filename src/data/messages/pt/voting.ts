export const voting = {
  'opening.rule.voting': 'Para votar, todos apontam ao mesmo tempo, e sai quem tiver mais votos.',
  'opening.rule.doubleUntil':
    'Enquanto houver mais de {count} de vocês em jogo, a alcateia faz uma vítima a mais por noite, e cada dia tem uma votação a mais.',
  'opening.rule.firstNightKill': 'Não há ataques na primeira noite.',
  'opening.rule.reveal.team': 'Quem sair não mostra a carta: eu digo só o time.',
  'opening.rule.reveal.none': 'Quem sair não mostra a carta: o papel continua em segredo.',
  'opening.rule.witchUses': 'A Bruxa pode salvar uma vez e também envenenar uma vez.',
  'opening.rule.witchSeesVictim': 'A Bruxa não vê quem sofreu ataque.',
  'opening.rule.guardSelf': 'Quem protege pode se escolher.',
  'opening.rule.tannerEndsGame': 'Se o Curtidor vencer, o resto de vocês continua jogando.',
  'rollCall.needed': 'Sem esta carta não há jogo: se ninguém a tiver, encerre a partida e distribua de novo.',

  'witch.blind.call': 'Vai usar a sua poção esta noite, para salvar ou para envenenar alguém?',
  'witch.blind.signs':
    'Aponte e mostre o polegar: para cima, salva; para baixo, envenena. Para esperar, faça que não com a cabeça.',
  'witch.blind.cure.call': 'Para usar a sua cura, aponte para quem você quer salvar esta noite.',

  'day.talkThenPoint': 'Conversem, mas quem saiu fica em silêncio. Depois, todos apontam ao mesmo tempo.',
  'day.extraVote': 'Hoje tem uma votação a mais.',
  'day.stalled': 'Ninguém morre há duas rodadas. Se todos concordarem, podemos declarar empate.',
  'day.draw': 'Dar empate',
  'day.recordAccusations': 'Registre todas as acusações.',
  'day.biteWaits':
    'Há uma mordida pendente, então registre todas as acusações: ela mata quando qualquer pessoa é acusada duas vezes.',

  'pointing.title': 'Todos apontam',
  'pointing.runoff': 'Desempate',
  'pointing.call': 'No três, apontem para quem vocês querem eliminar, e fiquem apontando. Um, dois, três!',
  'pointing.again': '{players} empataram. No três, apontem para uma dessas pessoas. Um, dois, três!',
  'pointing.hold': 'Fiquem apontando enquanto eu conto.',
  'pointing.countFirst': 'Toque em alguém para contar os votos que recebeu.',
  'pointing.who': 'Quem aponta para {player}?',
  'pointing.count': '{count} contra {player}',
  'pointing.most': 'Mais votos',
  'pointing.close': 'Fechar votação',
  'pointing.holdRunoff': 'Desempatar',
  'pointing.spareTied': 'Poupar todos',

  'barred.pointsElsewhere': '{player} aponta para {target}.',
  'barred.notInRunoff': '{player} não está no desempate.',
  'refusal.noAccusation': 'Não há acusação no momento.',
  'refusal.pace': 'Informe um número de jogadores de 0 a {count}.',

  'news.quickPace':
    'O ritmo vai acelerar: uma vítima a mais por noite e uma votação a mais por dia, enquanto houver mais de {count} de vocês em jogo.',
  'news.usualPace': 'A partida vai voltar ao ritmo normal.',

  'event.voters': '{players} {players_count, plural, one {votou} other {votaram}} para eliminar {player}.',
  'event.someVoters': 'A contagem inclui {players}.',
  'event.pointedBy': '{players} {players_count, plural, one {apontou} other {apontaram}} para {player}.',
  'event.pointedAt':
    '{count, plural, =0 {Ninguém apontou} one {# pessoa apontou} other {# pessoas apontaram}} para {player}.',
  'event.tied': '{players} empataram e foram para o desempate.',

  'log.vote.swung': 'Papéis ocultos mudam o resultado.',
  'log.vote.copies': '{player} vota como {actor}, {role_the}.',
  'log.vote.spares': '{actor}, {role_the}, não pode votar para eliminar, pois o tempo acabou.',
  'log.vote.doubles': 'O voto de {actor}, {role_the}, vale dois.',
  'log.vote.addsFor': '{actor}, {role_the}, soma um voto para eliminar.',
  'log.vote.addsAgainst': '{actor}, {role_the}, soma um voto para poupar.',
  'log.drawn': 'Depois de duas rodadas sem mortes, a partida termina empatada.',
  'log.lastTwo': '{actor} é uma das duas últimas pessoas, sem mais nada a temer à noite.',
  'log.allOut': 'Não sobrou ninguém com vida.',
  'log.noWinnerLeft': 'Não sobrou ninguém que possa ficar com a vitória.',
};
