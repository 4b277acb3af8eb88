export const signals = {
  'signs.yesOrNo': 'Si subo el pulgar, es que sí; si lo bajo, es que no.',
  'signs.wolf': 'Si subo el pulgar, es un lobo; si lo bajo, no lo es.',
  'signs.guess': 'Si subo el pulgar, acertaste; si lo bajo, no.',
  'signs.noAnswer': 'Si no hago ninguna seña, esta noche no hay respuesta.',
  'signs.card': 'Te mostraré su carta en mi pantalla.',
  'signs.nobody': 'Si niego con la cabeza, no hay a quién señalar.',
  'signs.halves': 'Señalaré dónde se juntan las mitades y contaré con los dedos los lobos de cada una.',
  'signs.pass': 'Para pasar, niega con la cabeza.',
  'signs.once': 'Sirve una vez por partida. Para esperar, niega con la cabeza.',
  'signs.agree': 'Pónganse de acuerdo sin hablar y señalen a la misma persona.',
  'signs.more': 'Cada vez que yo pida más con un gesto, hay que señalar a otra persona.',
  'signs.notTwiceRunning':
    'Nunca a la misma persona dos veces seguidas. Si niego con la cabeza, elige de nuevo.',
  'signs.nobodyTwice': 'Cada noche, una persona nueva. Si niego con la cabeza, elige de nuevo.',
  'signs.side.village': 'Pulgar arriba, la aldea.',
  'signs.side.werewolf': 'Pulgar abajo, los lobos.',
  'signs.side.vampire': 'Pulgar de lado, los vampiros.',

  'gesture.yes': 'Pulgar arriba',
  'gesture.no': 'Pulgar abajo',
  'gesture.role': 'Muestra: {role}',
  'gesture.everyRole': 'Muestra cada rol',
  'gesture.players':
    '{players_count, plural, =0 {Niega con la cabeza} =1 {Señala a {players}} =2 {Señala a {players}} other {Señala uno a uno}}',
  'gesture.numbers': 'Dedos: {left} izq., {right} der.',
  'gesture.side.left': 'Hacia su izquierda',
  'gesture.side.right': 'Hacia su derecha',
  'gesture.noAnswer': 'Cruza los brazos',
  'gesture.tap': 'Toca el hombro de {player}',
  'gesture.noise': 'Haz ruido de metal',
  'gesture.noNoise': 'No hagas ruido',

  'answer.wolf.yes':
    '{players_count, plural, =1 {{players} es un lobo.} other {Parece haber un lobo entre {players}.}}',
  'answer.wolf.no':
    '{players_count, plural, =1 {{players} no es un lobo.} other {No parece haber ningún lobo entre {players}.}}',
  'answer.seer.yes':
    '{players_count, plural, =1 {{players} es la Vidente.} other {La Vidente es una de estas personas: {players}.}}',
  'answer.seer.no':
    '{players_count, plural, =1 {{players} no es la Vidente.} other {La Vidente no es ninguna de estas personas: {players}.}}',
  'answer.special.yes': '{players} tiene un rol especial.',
  'answer.special.no': '{players} no tiene un rol especial.',
  'answer.sameTeam.yes': '{players} son del mismo bando.',
  'answer.sameTeam.no': '{players} son de bandos distintos.',
  'answer.turned.yes': '{players} se ha convertido.',
  'answer.turned.no': '{players} no se ha convertido.',
  'answer.wolfBesideSeer.yes': 'Hay un lobo junto a la Vidente.',
  'answer.wolfBesideSeer.no': 'No hay ningún lobo junto a la Vidente.',
  'answer.seerFoundWolf.yes': 'La Vidente encontró un lobo.',
  'answer.seerFoundWolf.no': 'La Vidente no encontró ningún lobo.',
  'answer.neighborWoke.yes': 'Un vecino despertó esta noche.',
  'answer.neighborWoke.no': 'Ningún vecino despertó esta noche.',
  'answer.wolvesToBlame.yes': 'La culpa es del bando de los lobos.',
  'answer.wolvesToBlame.no': 'La culpa es del bando de la aldea.',

  'pointed.attacked':
    '{players_count, plural, =0 {Esta noche no atacaron a nadie.} other {Esta noche atacaron a {players}.}}',
  'pointed.packVictims':
    '{players_count, plural, =0 {La manada no tiene víctima.} one {Víctima de la manada: {players}.} other {Víctimas de la manada: {players}.}}',
  'pointed.wolves':
    '{players_count, plural, =0 {No hay ningún lobo que mostrar.} =1 {El lobo es {players}.} other {Los lobos son {players}.}}',
  'pointed.oneWolf':
    '{players_count, plural, =0 {No hay ningún lobo nuevo que mostrar.} other {{players} es un lobo.}}',
  'pointed.seer':
    '{players_count, plural, =0 {No hay Vidente que mostrar.} =1 {La Vidente es {players}.} other {Las Videntes son {players}.}}',
  'pointed.checked':
    '{players_count, plural, =0 {La Vidente no investigó a nadie.} other {La Vidente investigó a {players}.}}',
  'pointed.villagers':
    '{players_count, plural, =0 {No hay ningún Aldeano común que mostrar.} =1 {{players} es un Aldeano común.} other {{players} son Aldeanos comunes.}}',
  'pointed.specialVillagers':
    '{players_count, plural, =0 {No hay ningún rol especial de la aldea que mostrar.} =1 {{players} tiene un rol especial de la aldea.} other {{players} tienen roles especiales de la aldea.}}',

  'signal.misleading.yes': '{players} parece un lobo.',
  'signal.misleading.no': '{players} no parece un lobo.',
  'signal.theRest': 'Los demás son Aldeanos.',
  'signal.numbers':
    '{left, plural, one {# lobo} other {# lobos}} a su izquierda, hasta {player}, y {right} a su derecha.',
  'signal.side.left': 'La Vidente está a su izquierda.',
  'signal.side.right': 'La Vidente está a su derecha.',
  'signal.noAnswer': 'La Vidente murió.',
  'signal.youAre': 'Muéstrale que ahora es {role_the}.',
  'signal.follow': 'Señala a {player}, cuyos votos debe copiar.',
  'signal.nearest': '{player} es el lobo más cercano a {target}.',
  'signal.notNearest': '{player} no es el lobo más cercano a {target}.',
};
