export const common = {
  'common.players': '{count, plural, one {# Person} other {# Personen}}',
  'common.cancel': 'Abbruch',
  'common.close': 'Schließen',
  'common.back': 'Zurück',
  'common.done': 'Fertig',
  'common.save': 'Sichern',
  'common.delete': 'Löschen',
  'common.discard': 'Verwerfen',
  'common.retry': 'Nochmal',
};
