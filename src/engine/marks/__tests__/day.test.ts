import { gameOf } from '../../../../test/games';

test('the Innocent’s notice stands until a wolf is voted out', () => {
  const game = gameOf('werewolf werewolf innocent').night({ werewolf: 'Cy' });
  expect(game.board.day.notices).toEqual([
    'Today the voting goes on until someone on the werewolves’ side is out.',
  ]);
  game.answer('eliminate', 'Ann');
  expect(game.board.day.notices).toEqual([]);
});

test('the Troublemaker’s reminder shows in the discussion, until the first elimination', () => {
  const game = gameOf('werewolf troublemaker').night({ troublemaker: true });
  expect(game.secrets).toEqual(['Today has two eliminations. Say so only after the first.']);
  game.answer('accuse', 'Cy');
  expect(game.secrets).toEqual([]);
  game.answer('eliminate');
  expect(game.secrets).toEqual([]);
});

test('a Time Bandit who is voted out shortens the next day, not this one', () => {
  const game = gameOf('werewolf time-bandit').night();
  game.answer('eliminate', 'Bo');
  expect([game.board.day.clockLimitMs, game.day().night().board.day.clockLimitMs]).toEqual([null, 60_000]);
});

test('a mention of the Masons is spelled out before it is confirmed', () => {
  const game = gameOf('werewolf mason mason').night();
  game.choose('mason');
  expect(game.secrets).toEqual([]);
  game.tap('Di');
  expect(game.secrets).toEqual(['Di mentioned the Masons, and was doomed to die in the night.']);
});

test('the Furry’s hand is asked about only once the clock has run out', () => {
  const game = gameOf('furry').night();
  game.answer('accuse', 'Cy');
  game.choose('tally');
  expect(game.prompt.tally.watched).toEqual([]);
  game.send({ type: 'dayClockRanOut' });
  expect(game.prompt.tally.watched).toMatchObject([{ id: 0 }]);
});
