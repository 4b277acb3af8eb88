export const odds = {
  'odds.title': 'Who tends to win',
  'odds.none': 'No odds until it can start',
  'odds.share.village': 'Village {percent}%',
  'odds.share.werewolf': 'Werewolves {percent}%',
  'odds.share.vampire': 'Vampires {percent}%',
  'odds.share.lovers': 'Lovers {percent}%',
  'odds.share.solo': 'Solo roles {percent}%',
  'odds.share.nobody': 'Nobody {percent}%',
  'odds.playing': 'Playing simulated games…',
  'odds.reading':
    '{verdict} · {days, plural, one {# day} other {# days}} · {games, plural, one {# simulated game} other {# simulated games}}',
  'odds.close': 'A close game',
  'odds.favorsVillage': 'Favors the village',
  'odds.favorsWolves': 'Favors the wolves',
  'odds.favorsVampires': 'Favors the vampires',
  'odds.favorsLoners': 'Often won alone',
  'odds.tooEarly': 'Too early to say',
  'odds.noFaces': 'Simulated players don’t read faces.',
  'odds.noFacesNorCards': 'Simulated players don’t read faces, and can’t judge {cards}.',

  'odds.about': 'About these odds',
  'odds.about.who': 'Who played',
  'odds.about.whoText':
    'Simulated players, with these cards and your house rules. Each knows only what a real player would. They speak up on finding a wolf, and otherwise vote at random.',
  'odds.about.miss': 'What they miss',
  'odds.about.missText':
    'They don’t read faces, and they never bluff: a claimed power is always believed. Wolves who lie well will do better than this.',
  'odds.about.cards': 'Cards that they can’t judge',
  'odds.about.cardsText':
    '{cards}. The odds leave out what a card does through talk, split votes, clocks or a bluff.',
  'odds.about.length': 'Days and minutes',
  'odds.about.lengthText':
    'The average of the same games, with each of your clocks run to zero. A quick table finishes sooner.',

  'odds.even': 'Even it out',
  'odds.evenHint': 'The fewest swaps, each tried in simulated games',
  'odds.swap': 'Swap {removed} for {added}',
  'odds.noSwap': 'No swap would help. Unpin a card, add a card set, or change the number of players.',
} as const;
