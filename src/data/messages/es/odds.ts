export const odds = {
  'odds.title': 'Quién suele ganar',
  'odds.none': 'Sin pronóstico hasta que se pueda jugar',
  'odds.share.village': 'Aldea {percent}\u00a0%',
  'odds.share.werewolf': 'Lobos {percent}\u00a0%',
  'odds.share.vampire': 'Vampiros {percent}\u00a0%',
  'odds.share.lovers': 'Enamorados {percent}\u00a0%',
  'odds.share.solo': 'Solitarios {percent}\u00a0%',
  'odds.share.nobody': 'Nadie {percent}\u00a0%',
  'odds.playing': 'Simulando partidas…',
  'odds.reading':
    '{verdict} · {days, plural, one {# día} other {# días}} · {games, plural, one {# partida simulada} other {# partidas simuladas}}',
  'odds.close': 'Partida reñida',
  'odds.favorsVillage': 'Favorece a la aldea',
  'odds.favorsWolves': 'Favorece a los lobos',
  'odds.favorsVampires': 'Favorece a los vampiros',
  'odds.favorsLoners': 'Suele ganar un solitario',
  'odds.tooEarly': 'Aún es pronto para saberlo',
  'odds.noFaces': 'Los jugadores simulados no leen caras.',
  'odds.noFacesNorCards': 'Los jugadores simulados no leen caras ni saben valorar esto: {cards}.',

  'odds.about': 'Sobre este pronóstico',
  'odds.about.who': 'Quiénes jugaron',
  'odds.about.whoText':
    'Jugadores simulados, con estas cartas y tus reglas de la casa. Cada uno sabe solo lo que sabría un jugador real. Avisan cuando encuentran un lobo y, si no, votan al azar.',
  'odds.about.miss': 'Qué se les escapa',
  'odds.about.missText':
    'No leen caras y nunca mienten: siempre creen a quien dice tener un poder. A unos lobos que mientan bien les irá mejor.',
  'odds.about.cards': 'Cartas que no saben valorar',
  'odds.about.cardsText':
    '{cards}. El pronóstico no cuenta lo que una carta logra con la conversación, los votos divididos, los relojes o un engaño.',
  'odds.about.length': 'Días y minutos',
  'odds.about.lengthText':
    'El promedio de esas mismas partidas, agotando cada uno de tus relojes. Una mesa rápida termina antes.',

  'odds.even': 'Equilibrar',
  'odds.evenHint': 'Los mínimos cambios, probados en partidas simuladas',
  'odds.swap': 'Cambiar {removed} por {added}',
  'odds.noSwap':
    'Ningún cambio ayudaría. Suelta una carta fijada, añade un set o cambia el número de jugadores.',
};
