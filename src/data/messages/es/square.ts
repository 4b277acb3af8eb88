export const square = {
  'square.title': 'La plaza',
  'square.accused': 'Se acusa a',
  'square.runoff': 'Desempate',
  'square.alive': '{count, plural, other {con vida}}',
  'square.out': '{count, plural, other {fuera}}',
  'square.votes': '{count, plural, one {voto para eliminar} other {votos para eliminar}}',
  'square.graveyard': 'El cementerio',
  'square.olderGraves': 'Tumbas anteriores',
  'square.goneHome': 'Se fue a casa',
  'square.stillAmongYou': 'Aún entre nosotros',
  'square.notYetSeen': 'Cartas por descubrir',
  'square.copies': '{role} × {count, number}',
};
