export const language = {
  'language.title': 'Langue',
  'language.app': 'Langue de l’appli',
  'language.appHint': 'Pour tes écrans et tes notes',
  'language.likePhone': 'Comme le téléphone',
  'language.table': 'Langue de la table',
  'language.tableHint': 'Pour tout ce que les joueurs entendent et voient',
  'language.likeApp': 'Comme l’appli',
};
