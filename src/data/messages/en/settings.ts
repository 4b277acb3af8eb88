export const settings = {
  'settings.title': 'Settings',

  'settings.cards': 'My cards',
  'settings.sets': 'Card sets I own',
  'settings.setsOwned': '{sets}',
  'settings.setsHint': 'An expansion needs a core box.',
  'settings.coreBox': 'Core box · {count, plural, one {# role} other {# roles}}',
  'settings.expansion': 'Expansion · {count, plural, one {# role} other {# roles}}',
  'settings.box': 'My box',
  'settings.customRoles': 'Custom roles',
  'settings.guide': 'Role guide',

  'settings.table': 'At the table',
  'settings.houseRules': 'House rules',
  'settings.houseRulesChanged':
    '{count, plural, =0 {The usual rules} one {# rule changed} other {# rules changed}}',
  'settings.houseRulesHint': 'A game keeps the rules that it began with.',
  'settings.timers': 'Timers',
  'settings.timerLengths': 'Day {day} · Night {night} · Defense\u00a0{defense}',
  'settings.clockRunsInDefense': 'Day runs through a defense',
  'settings.clockRunsInDefenseHint': 'When off, an accusation pauses it',
  'settings.hideAtDaybreak': 'Hide secrets at daybreak',
  'settings.hideAtDaybreakHint': 'Hold the eye button to peek',

  'settings.sounds': 'Sounds',
  'settings.sound': 'Sound',
  'settings.soundHint': 'Timer, scans and the fanfare',
  'settings.ambience': 'Night ambience',
  'settings.ambienceHint': 'Wind and crickets cover the rustling',

  'settings.scanning': 'Scanning',
  'settings.readNames': 'Read name cards',
  'settings.readNamesHint': 'After each player’s card',
  'settings.takeFaces': 'Take face photos',
  'settings.takeFacesHint': 'Shown on the board',
  'settings.teach': 'Teach my cards',
  'settings.labels': 'Print card labels',

  'settings.app': 'Duskcaller',
  'settings.help': 'How to moderate',
  'settings.about': 'About',
  'settings.deleteAll': 'Delete all data',
  'settings.deleteAllQuestion': 'Delete all data?',
  'settings.deleteAllDetail':
    'Every deck, game, name, photo, taught card and custom role will be gone, and settings go back to their defaults. This can’t be undone.',
  'settings.deleteAllConfirm': 'Delete everything',
  'settings.allDeleted': 'All data deleted',
  'settings.notDeletedYet':
    'Some data is not deleted yet. Keep the app open, and free some storage if the phone is full.',
} as const;
