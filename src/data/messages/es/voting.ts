export const voting = {
  'opening.rule.voting': 'Para votar, todo el mundo señala a la vez, y queda fuera quien tenga más votos.',
  'opening.rule.doubleUntil':
    'Mientras queden más de {count} personas, la manada se lleva a una víctima más cada noche, y cada día hay una votación más.',
  'opening.rule.firstNightKill': 'La primera noche no hay ataques.',
  'opening.rule.reveal.team': 'Si quedas fuera, no muestres tu carta: solo diré tu bando.',
  'opening.rule.reveal.none': 'Si quedas fuera, no muestres tu carta: tu rol seguirá siendo secreto.',
  'opening.rule.witchUses': 'La Bruja puede salvar una vez y también envenenar una vez.',
  'opening.rule.witchSeesVictim': 'La Bruja no ve a quién han atacado.',
  'opening.rule.guardSelf': 'Quien protege también puede protegerse.',
  'opening.rule.tannerEndsGame': 'Si gana el Curtidor, los demás siguen jugando.',
  'rollCall.needed': 'Sin ella no hay partida: si nadie la tiene, termina la partida y reparte de nuevo.',

  'witch.blind.call': '¿Usas tu poción esta noche, para salvar o envenenar a alguien?',
  'witch.blind.signs':
    'Señala, y luego pulgar arriba para salvar o abajo para envenenar. Para esperar, niega con la cabeza.',
  'witch.blind.cure.call': 'Para usar tu cura, señala a quien quieras salvar esta noche.',

  'day.talkThenPoint':
    'Es hora de debatir; quien esté fuera no habla. Después, todo el mundo señala a la vez.',
  'day.extraVote': 'Hoy hay una votación más.',
  'day.stalled':
    'Llevamos dos rondas sin perder a nadie. Si todo el mundo está de acuerdo, lo dejamos en empate.',
  'day.draw': 'Declarar empate',
  'day.recordAccusations': 'Anota todas las acusaciones.',
  'day.biteWaits':
    'Hay una mordedura pendiente, así que anota todas las acusaciones: mata en cuanto alguien recibe dos.',

  'pointing.title': 'Todos señalan',
  'pointing.runoff': 'Desempate',
  'pointing.call':
    'A la cuenta de tres, señala a quien quieras eliminar y no bajes la mano. ¡Uno, dos y tres!',
  'pointing.again':
    'Hay empate entre {players}. A la cuenta de tres, señala a una de esas personas. ¡Uno, dos y tres!',
  'pointing.hold': 'Que nadie baje la mano mientras cuento.',
  'pointing.countFirst': 'Toca a alguien para contar sus votos.',
  'pointing.who': '¿Quién señala a {player}?',
  'pointing.count': 'Anotar {count} a {player}',
  'pointing.most': 'Más votos',
  'pointing.close': 'Fin del conteo',
  'pointing.holdRunoff': 'Desempatar',
  'pointing.spareTied': 'Perdonar',

  'barred.pointsElsewhere': '{player} señala a {target}.',
  'barred.notInRunoff': '{player} no está en el desempate.',
  'refusal.noAccusation': 'Ahora no se acusa a nadie.',
  'refusal.pace': 'Indica un número de jugadores de 0 a {count}.',

  'news.quickPace':
    'El ritmo se va a acelerar: una víctima más cada noche y una votación más cada día, mientras queden más de {count} personas.',
  'news.usualPace': 'La partida va a volver a su ritmo normal.',

  'event.voters': '{players} {players_count, plural, one {votó} other {votaron}} por eliminar a {player}.',
  'event.someVoters': 'El recuento incluye a {players}.',
  'event.pointedBy': '{players} {players_count, plural, one {señaló} other {señalaron}} a {player}.',
  'event.pointedAt':
    '{count, plural, =0 {Nadie señaló} one {# persona señaló} other {# personas señalaron}} a {player}.',
  'event.tied': '{players} empataron y pasaron al desempate.',

  'log.vote.swung': 'Hay roles ocultos que cambian el resultado.',
  'log.vote.copies': '{player} vota igual que {actor}, {role_the}.',
  'log.vote.spares': '{actor}, {role_the}, no puede votar por eliminar, porque se agotó el reloj.',
  'log.vote.doubles': 'El voto de {actor}, {role_the}, vale doble.',
  'log.vote.addsFor': '{actor}, {role_the}, suma un voto por eliminar.',
  'log.vote.addsAgainst': '{actor}, {role_the}, suma un voto por perdonar.',
  'log.drawn': 'Tras dos rondas sin muertes, la partida acaba en empate.',
  'log.lastTwo': '{actor} es una de las dos últimas personas, y ya no tiene nada que temer de noche.',
  'log.allOut': 'No queda nadie con vida.',
  'log.noWinnerLeft': 'No queda nadie que pueda reclamar la victoria.',
};
