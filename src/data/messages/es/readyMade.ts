export const readyMade = {
  'readyMade.title': 'Mazos listos',
  'readyMade.short': 'Mazos listos',
  'readyMade.hint': 'Cada uno se ajusta a tu mesa y a Mi caja',
  'readyMade.tile': '{name}, {pitch} {reason}',
  'readyMade.needsSet': 'Necesita el set {set}.',
  'readyMade.needsPlayers': 'Necesita {players} jugadores o más.',
  'readyMade.barredByBox': 'Necesita la carta de {role}, que Mi caja excluye.',
  'readyMade.without': 'Sin {cards}, para ajustarse a Mi caja.',

  'readyMade.firstHowl.name': 'Primer aullido',
  'readyMade.firstHowl.pitch': 'Lobos, Vidente y Aldeanos: el mazo inicial del reglamento.',
  'readyMade.firstHowl.reason': 'Para una primera partida. Se explica en un minuto.',

  'readyMade.nightWatch.name': 'Ronda de noche',
  'readyMade.nightWatch.pitch': 'Esta aldea cierra con llave y responde a tiros.',
  'readyMade.nightWatch.reason': 'Para una segunda partida: rescates, y nada difícil de moderar.',

  'readyMade.witchingHour.name': 'La hora de las brujas',
  'readyMade.witchingHour.pitch': 'Una poción en la alacena y un cachorro que vengar.',
  'readyMade.witchingHour.reason': 'Para una mesa que disfruta de un susto al amanecer.',

  'readyMade.lodge.name': 'La logia',
  'readyMade.lodge.pitch': 'Unos amigos se conocen, y nunca deben decirlo.',
  'readyMade.lodge.reason': 'Para quienes disfrutan creando alianzas y deduciendo.',

  'readyMade.lastLaugh.name': 'La última carcajada',
  'readyMade.lastLaugh.pitch': 'Alguien se esfuerza mucho por parecer culpable.',
  'readyMade.lastLaugh.reason': 'Para una mesa que vota demasiado rápido.',

  'readyMade.thingInTheWoods.name': 'Algo en el bosque',
  'readyMade.thingInTheWoods.pitch': 'Por una vez, los lobos tienen algo que temer.',
  'readyMade.thingInTheWoods.reason': 'Para un grupo con lobos demasiado confiados.',

  'readyMade.starCrossed.name': 'Amores trágicos',
  'readyMade.starCrossed.pitch': 'En esta aldea nadie muere a solas.',
  'readyMade.starCrossed.reason': 'Para el drama: una votación puede vaciar tres sillas.',

  'readyMade.falseWitness.name': 'Falso testimonio',
  'readyMade.falseWitness.pitch': 'La Vidente nunca miente, pero a veces se equivoca.',
  'readyMade.falseWitness.reason': 'Para una mesa que se limita a seguir a la Vidente.',

  'readyMade.badBlood.name': 'Mala sangre',
  'readyMade.badBlood.pitch': 'Cada mordedura cambia a alguien, incluso a quien muerde.',
  'readyMade.badBlood.reason': 'Para una mesa que confía en los amigos de ayer.',

  'readyMade.succession.name': 'La sucesión',
  'readyMade.succession.pitch': 'Una corona, un heredero y un traidor en la corte.',
  'readyMade.succession.reason': 'Para una partida larga, donde perder a la Vidente no es el fin.',

  'readyMade.fangAndClaw.name': 'Garras y colmillos',
  'readyMade.fangAndClaw.pitch': 'Dos hambres y una sola aldea para repartir.',
  'readyMade.fangAndClaw.reason': 'Para una mesa grande que quiere una lucha de tres bandos.',

  'readyMade.orderInCourt.name': 'Orden en la sala',
  'readyMade.orderInCourt.pitch': 'Ningún veredicto es firme hasta que todos han hablado.',
  'readyMade.orderInCourt.reason': 'Para amantes del debate: noches cortas y discusiones largas.',

  'readyMade.powderKeg.name': 'Polvorín',
  'readyMade.powderKeg.pitch': 'Elige bien a tus vecinos.',
  'readyMade.powderKeg.reason': 'Para mucha gente con poco tiempo: caen de tres en tres.',

  'readyMade.restlessDead.name': 'Almas en pena',
  'readyMade.restlessDead.pitch': 'El cementerio también opina.',
  'readyMade.restlessDead.reason': 'Para un grupo que odia quedarse mirando.',

  'readyMade.smokeAndMirrors.name': 'Espejismos',
  'readyMade.smokeAndMirrors.pitch': 'Muchas visiones, y ningún modo de saber cuáles son ciertas.',
  'readyMade.smokeAndMirrors.reason': 'Para veteranos que disfrutan de un enigma.',

  'readyMade.looksCanKill.name': 'Miradas que matan',
  'readyMade.looksCanKill.pitch': 'El día no es más seguro que la noche.',
  'readyMade.looksCanKill.reason': 'Para una mesa en la que ya nadie se vigila.',
};
