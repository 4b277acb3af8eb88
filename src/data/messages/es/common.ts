export const common = {
  'common.players': '{count, plural, one {# jugador} other {# jugadores}}',
  'common.cancel': 'Cancelar',
  'common.close': 'Cerrar',
  'common.back': 'Atrás',
  'common.done': 'Listo',
  'common.save': 'Guardar',
  'common.delete': 'Borrar',
  'common.discard': 'Descartar',
  'common.retry': 'Otra vez',
};
