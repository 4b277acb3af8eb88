export const pacing = {
  'pacing.time': 'Durée',
  'pacing.shortMinutes': '{minutes, number} min',
  'pacing.setUpTitle': 'Combien de temps as-tu\u00a0?',
  'pacing.thisGameOnly': 'Pour cette partie seulement. Tes réglages ne changent pas',
  'pacing.minutes': 'Minutes',
  'pacing.minutesLeft': 'Minutes restantes',
  'pacing.working': 'Simulation de la compo…',
  'pacing.fits':
    'Environ {likely, plural, one {# minute} other {# minutes}}, et rarement plus de {most, number}.',
  'pacing.nothingFits':
    'Rien ne garantit de tenir en {minutes, plural, one {# minute} other {# minutes}}. La partie la plus rapide en prend environ {likely, number}, et parfois {most, number}.',
  'pacing.usualPaceHint': 'Une victime par nuit, un vote par jour',
  'pacing.quickPaceHint': 'Deux victimes par nuit, deux votes par jour',
  'pacing.use': 'Suivre ce plan',
  'pacing.useQuickest': 'Au plus rapide',
  'pacing.noLimit': 'Sans limite',
  'pacing.otherTable':
    'La durée était prévue pour {count, plural, one {# joueur} other {# joueurs}}. Touche-la pour la recalculer.',

  'pacing.title': 'Durée et rythme',
  'pacing.played': '{played, plural, one {# minute} other {# minutes}} de jeu',
  'pacing.playedOf': '{played, plural, one {# minute} other {# minutes}} de jeu sur {minutes, number}',
  'pacing.onTime': 'Dans les temps',
  'pacing.tight': 'Un peu juste',
  'pacing.late': 'En retard',
  'pacing.asItGoes':
    'À ce rythme, il faut encore environ {likely, plural, one {# minute} other {# minutes}}, et rarement plus de {most, number}.',
  'pacing.ownClocks':
    'La partie en cours garde ses propres chronos. Change-les dans son menu, sous Durée et rythme.',
  'pacing.quicken': 'Accélérer le rythme',
};
