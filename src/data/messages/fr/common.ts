export const common = {
  'common.players': '{count, plural, one {# joueur} other {# joueurs}}',
  'common.cancel': 'Annuler',
  'common.close': 'Fermer',
  'common.back': 'Retour',
  'common.done': 'Terminé',
  'common.save': 'Enregistrer',
  'common.delete': 'Supprimer',
  'common.discard': 'Abandonner',
  'common.retry': 'Refaire',
};
