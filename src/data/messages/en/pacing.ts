export const pacing = {
  'pacing.time': 'Time',
  'pacing.shortMinutes': '{minutes, number} min',
  'pacing.setUpTitle': 'How long do you have?',
  'pacing.thisGameOnly': 'For this game only. Your settings stay as they are',
  'pacing.minutes': 'Minutes',
  'pacing.minutesLeft': 'Minutes left',
  'pacing.working': 'Playing this deck through…',
  'pacing.fits': 'About {likely, plural, one {# minute} other {# minutes}}, and rarely over {most, number}.',
  'pacing.nothingFits':
    'Nothing is sure to fit {minutes, plural, one {# minute} other {# minutes}}. The quickest game takes about {likely, number}, and can take {most, number}.',
  'pacing.usualPaceHint': 'One victim a night, and one vote a day',
  'pacing.quickPaceHint': 'Two victims a night, and two votes a day',
  'pacing.use': 'Use this plan',
  'pacing.useQuickest': 'Use the quickest',
  'pacing.noLimit': 'No time limit',
  'pacing.otherTable':
    'The time was planned for {count, plural, one {# player} other {# players}}. Tap it to plan again.',

  'pacing.title': 'Time and pace',
  'pacing.played': '{played, plural, one {# minute} other {# minutes}} played',
  'pacing.playedOf': '{played, number} of {minutes, plural, one {# minute} other {# minutes}} played',
  'pacing.onTime': 'On time',
  'pacing.tight': 'Tight',
  'pacing.late': 'Running late',
  'pacing.asItGoes':
    'At this pace, it needs about {likely, plural, one {# more minute} other {# more minutes}}, and rarely over {most, number}.',
  'pacing.ownClocks': 'The game in play keeps its own clocks. Change those under Time and pace, in its menu.',
  'pacing.quicken': 'Quicken the pace',
} as const;
