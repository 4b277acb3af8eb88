export const pacing = {
  'pacing.time': 'Tiempo',
  'pacing.shortMinutes': '{minutes, number} min',
  'pacing.setUpTitle': '¿Cuánto tiempo tienes?',
  'pacing.thisGameOnly': 'Solo para esta partida. Tus ajustes no cambian',
  'pacing.minutes': 'Minutos',
  'pacing.minutesLeft': 'Minutos restantes',
  'pacing.working': 'Simulando este mazo…',
  'pacing.fits':
    '{likely, plural, one {Cerca de # minuto} other {Unos # minutos}}, y rara vez más de {most, number}.',
  'pacing.nothingFits':
    'Nada garantiza terminar en {minutes, plural, one {# minuto} other {# minutos}}. La partida más rápida dura unos {likely, number} y puede llegar a {most, number}.',
  'pacing.usualPaceHint': 'Una víctima por noche y una votación por día',
  'pacing.quickPaceHint': 'Dos víctimas por noche y dos votaciones por día',
  'pacing.use': 'Usar este plan',
  'pacing.useQuickest': 'Usar el más rápido',
  'pacing.noLimit': 'Sin límite',
  'pacing.otherTable':
    'El tiempo se planeó para {count, plural, one {# jugador} other {# jugadores}}. Tócalo para planearlo de nuevo.',

  'pacing.title': 'Tiempo y ritmo',
  'pacing.played': '{played, plural, one {# minuto} other {# minutos}} de juego',
  'pacing.playedOf': '{played, number} de {minutes, plural, one {# minuto} other {# minutos}} de juego',
  'pacing.onTime': 'A tiempo',
  'pacing.tight': 'Muy justo',
  'pacing.late': 'Con retraso',
  'pacing.asItGoes':
    'A este ritmo, {likely, plural, one {falta cerca de # minuto} other {faltan unos # minutos}}, y rara vez más de {most, number}.',
  'pacing.ownClocks':
    'La partida en curso tiene sus propios relojes. Cámbialos en Tiempo y ritmo, en su menú.',
  'pacing.quicken': 'Acelerar el ritmo',
};
