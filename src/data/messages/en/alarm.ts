export const alarm = {
  'alarm.day': 'Day time is up',
  'alarm.night': 'Night time is up',
  'alarm.defense': 'Defense time is up',
  'alarm.channel': 'Timer',
  'alarm.silentChannel': 'Timer, without sound',
  'alarm.whenLocked': 'Ring when locked',
  'alarm.whenLockedHint': 'A notification at zero',
  'alarm.refused': 'Notifications are off',
  'alarm.refusedHint': 'Allow them in your phone’s settings. The timer still rings in the app.',
  'alarm.exact': 'Ring on time',
  'alarm.exactHint': 'Allow Duskcaller under Alarms & reminders, or Android may ring late',
} as const;
