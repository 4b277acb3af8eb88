export const help = {
  'help.howTo': 'How to moderate',
  'help.gotIt': 'Got it',
  'help.gameTitle': 'The game',
  'help.game':
    'A few players are secretly werewolves. Each night they take a victim, and each day the table votes somebody out. You don’t play: you know everything, and give nothing away.',
  'help.dealTitle': '1. Deal',
  'help.deal':
    'Build a deck and tap Quick Play. Stack the cards in the order shown, out of sight, and deal them face down around the circle, starting at seat 1.',
  'help.nightTitle': '2. Night',
  'help.night':
    'All eyes close. Read each call aloud, tap the player that the role points to, and answer only with your hands.',
  'help.spokenSample': '“Words like these are for the table.”',
  'help.secretSample': 'Words in a dashed box are only for you.',
  'help.dawnTitle': '3. Dawn',
  'help.dawn':
    'The app works out who died. Check it, read out the news, and confirm. The dead may watch, but not speak.',
  'help.dayTitle': '4. Day',
  'help.day':
    'Start the clock and let them argue. An accused player gets a short defense, then hands go up: more than half of the living puts them out. End the day, and night falls again.',
  'help.endTitle': '5. The end',
  'help.end':
    'The village wins when no wolf is left. The wolves win when they equal the rest. Some roles have a goal of their own; the app watches for them all.',
  'help.habitsTitle': 'Good habits',
  'help.habits':
    'Keep walking at night, and speak to the middle of the room. Give a dead role’s call as long as a living one’s. After a wrong tap, use Undo, or rewind from the log.',
  'help.about': 'About',
  'help.emblem': 'A wolf howling at the moon',
  'help.privacyTitle': 'It all stays on this phone',
  'help.privacy':
    'No account, no ads, no tracking. Duskcaller never sends your decks, games, names or photos anywhere, and asks the phone to leave them out of its cloud backups. Moving straight to a new phone may still copy them.',
  'help.privacyPeople':
    'It remembers your players’ names and results until you forget them. A face photo is deleted with its games.',
  'help.privacyBackup':
    'A backup is saved only when you ask, in the folder that you pick, and has faces only if you tick them. If that folder is on a cloud drive, the file goes there too. Forgetting a person and Delete all data can’t reach it.',
  'help.unofficialTitle': 'An unofficial companion',
  'help.unofficial':
    'Duskcaller is an unofficial companion to Ultimate Werewolf. The game’s publisher has not made or endorsed it. You need your own cards to play.',
  'help.openLicenses': 'Open-source licenses',
  'help.appName': 'Duskcaller',
  'help.version': 'Version {version}',
  'help.licenses': 'Licenses',
  'help.licensesHint': 'The work that Duskcaller is built on',
} as const;
