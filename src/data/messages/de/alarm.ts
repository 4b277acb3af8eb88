export const alarm = {
  'alarm.day': 'Der Tag ist um',
  'alarm.night': 'Die Nacht ist um',
  'alarm.defense': 'Das Plädoyer ist vorbei',
  'alarm.channel': 'Timer',
  'alarm.silentChannel': 'Timer, ohne Ton',
  'alarm.whenLocked': 'Auch gesperrt klingeln',
  'alarm.whenLockedHint': 'Eine Mitteilung bei null',
  'alarm.refused': 'Mitteilungen sind aus',
  'alarm.refusedHint': 'Erlaube sie in den Handy-Einstellungen. In der App klingelt der Timer trotzdem.',
  'alarm.exact': 'Pünktlich klingeln',
  'alarm.exactHint':
    'Erlaube Duskcaller unter „Wecker und Erinnerungen“, sonst klingelt Android womöglich zu spät',
};
