export const alarm = {
  'alarm.day': 'Le temps du jour est écoulé',
  'alarm.night': 'Le temps de la nuit est écoulé',
  'alarm.defense': 'Le temps de la défense est écoulé',
  'alarm.channel': 'Chrono',
  'alarm.silentChannel': 'Chrono, sans son',
  'alarm.whenLocked': 'Sonner écran verrouillé',
  'alarm.whenLockedHint': 'Une notification à zéro',
  'alarm.refused': 'Les notifications sont désactivées',
  'alarm.refusedHint': 'Autorise-les dans les réglages du téléphone. Le chrono sonne toujours dans l’appli.',
  'alarm.exact': 'Sonner à l’heure',
  'alarm.exactHint': 'Autorise Duskcaller dans Alarmes et rappels, sinon Android peut sonner en retard',
};
