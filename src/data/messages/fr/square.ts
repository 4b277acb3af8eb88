export const square = {
  'square.title': 'Place du village',
  'square.accused': 'À la barre',
  'square.runoff': 'Second tour',
  'square.alive': '{count, plural, other {en vie}}',
  'square.out': '{count, plural, other {hors jeu}}',
  'square.votes': '{count, plural, other {voix pour éliminer}}',
  'square.graveyard': 'Le cimetière',
  'square.olderGraves': 'Anciennes tombes',
  'square.goneHome': 'A dû rentrer',
  'square.stillAmongYou': 'Encore parmi vous',
  'square.notYetSeen': 'Cartes non révélées',
  'square.copies': '{role} × {count, number}',
};
