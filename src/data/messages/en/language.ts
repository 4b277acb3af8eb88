export const language = {
  'language.title': 'Language',
  'language.app': 'App language',
  'language.appHint': 'For your screens and your notes',
  'language.likePhone': 'Same as the phone',
  'language.table': 'Table language',
  'language.tableHint': 'For all that players hear and see',
  'language.likeApp': 'Same as the app',
} as const;
