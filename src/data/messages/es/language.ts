export const language = {
  'language.title': 'Idioma',
  'language.app': 'Idioma de la app',
  'language.appHint': 'Para tus pantallas y tus notas',
  'language.likePhone': 'El del teléfono',
  'language.table': 'Idioma de la mesa',
  'language.tableHint': 'Para todo lo que oyen y ven los jugadores',
  'language.likeApp': 'El de la app',
};
