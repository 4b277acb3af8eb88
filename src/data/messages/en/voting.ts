// Ways of voting, the pace, the draw, and house rules as the table hears them.
export const voting = {
  'opening.rule.voting': 'To vote, everyone points at once, and whoever has the most votes is out.',
  'opening.rule.doubleUntil':
    'While more than {count} of you are alive, the pack takes an extra victim each night, and each day has an extra vote.',
  'opening.rule.firstNightKill': 'Nobody is attacked on the first night.',
  'opening.rule.reveal.team': 'When you are out, keep your card hidden: I will name only your team.',
  'opening.rule.reveal.none': 'When you are out, keep your card hidden: your role stays secret.',
  'opening.rule.witchUses': 'The Witch may both save once and poison once.',
  'opening.rule.witchSeesVictim': 'The Witch is not shown who was attacked.',
  'opening.rule.guardSelf': 'A protector may pick themselves.',
  'opening.rule.tannerEndsGame': 'If the Tanner wins, the rest of you play on.',
  'rollCall.needed': 'There is no game without it: if nobody has it, end the game and deal again.',

  'witch.blind.call': 'Will you use your potion tonight, to save someone or to poison them?',
  'witch.blind.signs': 'Point, then thumbs up to save or down to poison. To wait, shake your head.',
  'witch.blind.cure.call': 'To use your cure, point to the player you would save tonight.',

  'day.talkThenPoint': 'Talk it over, but stay silent if you are out. Then everyone points at once.',
  'day.extraVote': 'Today has an extra vote.',
  'day.stalled': 'Nobody has died for two rounds. If you all agree, we can call it a draw.',
  'day.draw': 'Call a draw',
  'day.recordAccusations': 'Record every accusation.',
  'day.biteWaits': 'A bite is waiting, so record every accusation: it kills once anyone is accused twice.',

  'pointing.title': 'Everyone points',
  'pointing.runoff': 'Runoff',
  'pointing.call': 'On three, point at the player you want out, and keep pointing. One, two, three!',
  'pointing.again': '{players} are tied. On three, point at one of them. One, two, three!',
  'pointing.hold': 'Keep pointing while I count.',
  'pointing.countFirst': 'Tap a player to count their votes.',
  'pointing.who': 'Who points at {player}?',
  'pointing.count': 'Count {count} for {player}',
  'pointing.most': 'Most votes',
  'pointing.close': 'Close the vote',
  'pointing.holdRunoff': 'Hold a runoff',
  'pointing.spareTied': 'Spare them',

  'barred.pointsElsewhere': '{player} points at {target}.',
  'barred.notInRunoff': '{player} is not in the runoff.',
  'refusal.noAccusation': 'Nobody is accused now.',
  'refusal.pace': 'Give a number of players from 0 to {count}.',

  'news.quickPace':
    'The pace is about to quicken: an extra victim each night and an extra vote each day, while more than {count} of you are alive.',
  'news.usualPace': 'The game is about to go back to its usual pace.',

  'event.voters': '{players} voted to eliminate {player}.',
  'event.someVoters': 'The count includes {players}.',
  'event.pointedBy': '{players} pointed at {player}.',
  'event.pointedAt': '{count, plural, =0 {Nobody} one {# player} other {# players}} pointed at {player}.',
  'event.tied': '{players} tied, and went to a runoff.',

  'log.vote.swung': 'Hidden roles change the result.',
  'log.vote.copies': '{player} votes as {actor}, {role_the}, does.',
  'log.vote.spares': '{actor}, {role_the}, can’t vote to eliminate, as the clock ran out.',
  'log.vote.doubles': '{actor}, {role_the}, counts twice.',
  'log.vote.addsFor': '{actor}, {role_the}, adds a vote to eliminate.',
  'log.vote.addsAgainst': '{actor}, {role_the}, adds a vote to spare.',
  'log.drawn': 'After two rounds with no death, the game is a draw.',
  'log.lastTwo': '{actor} is one of the last two, with nothing left to fear at night.',
  'log.allOut': 'No player is left alive.',
  'log.noWinnerLeft': 'Nobody is left who can claim the win.',
} as const;
