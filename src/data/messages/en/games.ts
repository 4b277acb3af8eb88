export const games = {
  'games.title': 'Game',
  'games.help': 'How to moderate',
  'games.none': 'No games yet',
  'games.noneDetail': 'Deal a deck, and Duskcaller guides you through every night and day.',
  'games.inProgress': 'In progress',
  'games.past': 'Past games',
  'games.resume': 'Resume game',
  'games.continueSetUp': 'Continue setup',
  'games.chooseDeck': 'Choose a deck',
  'games.new': 'New game',
  'games.playAgain': 'Play again',

  'games.settingUp': 'Setting up',
  'games.scanned': '{deal} · {count, number} scanned',
  'games.named': '{deal} · {count, number} named',

  'games.tableAndTime': '{table} · {time}',
  'games.winners': '{names}',
  'games.moreWinners': '{count, plural, one {# other} other {# others}}',
  'games.wins': 'Wins by team',
  'games.winsOf': '{team}: {count, plural, one {# win} other {# wins}}',
  'games.winner.lovers': 'Lovers',
  'games.winner.nobody': 'Nobody',

  'games.delete': 'Delete game',
  'games.deleteQuestion.finished': 'Delete this game?',
  'games.deleteQuestion.unfinished': 'Delete this unfinished game?',
  'games.deleteQuestion.damaged': 'Delete this damaged game?',
  'games.deleteDetail': 'Its log and photos go with it. This can’t be undone.',

  'games.notInPlay': 'This game is not in play.',
  'games.reopenQuestion': 'Reopen this game?',
  'games.reopenDetail':
    'Its ending is taken back for good, and its result leaves the totals until it ends again.',
  'games.reopenSetsAside': 'Your unfinished game stays in the Game tab.',
  'games.reopen': 'Reopen',
} as const;
