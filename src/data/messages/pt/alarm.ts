export const alarm = {
  'alarm.day': 'Acabou o tempo do dia',
  'alarm.night': 'Acabou o tempo da noite',
  'alarm.defense': 'Acabou o tempo da defesa',
  'alarm.channel': 'Timer',
  'alarm.silentChannel': 'Timer, sem som',
  'alarm.whenLocked': 'Tocar com a tela bloqueada',
  'alarm.whenLockedHint': 'Uma notificação ao zerar',
  'alarm.refused': 'Notificações desativadas',
  'alarm.refusedHint': 'Ative-as nos ajustes do celular. O timer continua tocando no app.',
  'alarm.exact': 'Tocar na hora certa',
  'alarm.exactHint': 'Permita o Duskcaller em Alarmes e lembretes, ou o Android pode atrasar o toque',
};
