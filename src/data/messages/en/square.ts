// The town square, which the whole table sees.
export const square = {
  'square.title': 'Town square',
  'square.accused': 'Accused',
  'square.runoff': 'Runoff',
  // Each of these three stands under its number.
  'square.alive': '{count, plural, other {alive}}',
  'square.out': '{count, plural, other {out}}',
  'square.votes': '{count, plural, one {vote to eliminate} other {votes to eliminate}}',
  'square.graveyard': 'The graveyard',
  'square.olderGraves': 'Older graves',
  'square.goneHome': 'Gone home',
  'square.stillAmongYou': 'Still among you',
  'square.notYetSeen': 'Cards not yet seen',
  'square.copies': '{role} × {count, number}',
} as const;
