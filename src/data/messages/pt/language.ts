export const language = {
  'language.title': 'Idioma',
  'language.app': 'Idioma do app',
  'language.appHint': 'Para suas telas e suas notas',
  'language.likePhone': 'O mesmo do celular',
  'language.table': 'Idioma da mesa',
  'language.tableHint': 'Para tudo o que os jogadores ouvem e veem',
  'language.likeApp': 'O mesmo do app',
};
