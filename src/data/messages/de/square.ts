export const square = {
  'square.title': 'Dorfplatz',
  'square.accused': 'Angeklagt',
  'square.runoff': 'Stichwahl',
  'square.alive': '{count, plural, other {im Spiel}}',
  'square.out': '{count, plural, other {raus}}',
  'square.votes': '{count, plural, one {Stimme nötig} other {Stimmen nötig}}',
  'square.graveyard': 'Der Friedhof',
  'square.olderGraves': 'Ältere Gräber',
  'square.goneHome': 'Gegangen',
  'square.stillAmongYou': 'Noch unter euch',
  'square.notYetSeen': 'Noch nicht aufgedeckt',
  'square.copies': '{role}\u00a0×\u00a0{count, number}',
};
