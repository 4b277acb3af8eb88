export const language = {
  'language.title': 'Sprache',
  'language.app': 'Sprache der App',
  'language.appHint': 'Für deine Ansichten und Hinweise',
  'language.likePhone': 'Wie das Handy',
  'language.table': 'Sprache der Runde',
  'language.tableHint': 'Für alles, was die Runde hört und sieht',
  'language.likeApp': 'Wie die App',
};
