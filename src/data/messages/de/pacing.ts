export const pacing = {
  'pacing.time': 'Zeit',
  'pacing.shortMinutes': '{minutes, number} Min.',
  'pacing.setUpTitle': 'Wie viel Zeit habt ihr?',
  'pacing.thisGameOnly': 'Nur für diese Partie. Deine Einstellungen bleiben',
  'pacing.minutes': 'Minuten',
  'pacing.minutesLeft': 'Minuten übrig',
  'pacing.working': 'Das Deck wird durchgespielt\u00a0…',
  'pacing.fits': 'Etwa {likely, plural, one {# Minute} other {# Minuten}}, selten mehr als {most, number}.',
  'pacing.nothingFits':
    'Nichts passt sicher in {minutes, plural, one {# Minute} other {# Minuten}}. Die schnellste Partie dauert etwa {likely, number}, manchmal auch {most, number}.',
  'pacing.usualPaceHint': 'Ein Opfer pro Nacht, eine Abstimmung pro Tag',
  'pacing.quickPaceHint': 'Zwei Opfer pro Nacht, zwei Abstimmungen pro Tag',
  'pacing.use': 'Plan übernehmen',
  'pacing.useQuickest': 'Schnellsten nehmen',
  'pacing.noLimit': 'Kein Zeitlimit',
  'pacing.otherTable':
    'Die Zeit war für {count, plural, one {# Person} other {# Personen}} geplant. Tippe darauf, um neu zu planen.',
  'pacing.title': 'Zeit und Tempo',
  'pacing.played': '{played, plural, one {# Minute} other {# Minuten}} gespielt',
  'pacing.playedOf': '{played, number} von {minutes, plural, one {# Minute} other {# Minuten}} gespielt',
  'pacing.onTime': 'Im Plan',
  'pacing.tight': 'Knapp',
  'pacing.late': 'Im Verzug',
  'pacing.asItGoes':
    'Bei diesem Tempo dauert es noch etwa {likely, plural, one {# Minute} other {# Minuten}}, selten mehr als {most, number}.',
  'pacing.ownClocks':
    'Die laufende Partie behält ihre Uhren. Ändere sie im Spielmenü unter „Zeit und Tempo“.',
  'pacing.quicken': 'Tempo erhöhen',
};
