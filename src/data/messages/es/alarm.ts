export const alarm = {
  'alarm.day': 'Se acabó el tiempo del día',
  'alarm.night': 'Se acabó el tiempo de la noche',
  'alarm.defense': 'Se acabó el tiempo de defensa',
  'alarm.channel': 'Reloj',
  'alarm.silentChannel': 'Reloj, sin sonido',
  'alarm.whenLocked': 'Sonar con pantalla bloqueada',
  'alarm.whenLockedHint': 'Una notificación al llegar a cero',
  'alarm.refused': 'Notificaciones desactivadas',
  'alarm.refusedHint': 'Permítelas en los ajustes del teléfono. El reloj sigue sonando dentro de la app.',
  'alarm.exact': 'Sonar a tiempo',
  'alarm.exactHint': 'Permite Duskcaller en Alarmas y recordatorios, o Android puede avisar tarde',
};
