// What is held up for one player to see.
export const show = {
  'show.title': 'Show a card',
  'show.hold': 'Hold to show',
  'show.letGo': 'Let go to hide',
  'show.yourCard': '{name}, this is your card',
  'show.side':
    '{team, select, village {With the village} werewolf {With the werewolves} vampire {With the vampires} other {On your own}}',
} as const;
