// Going home counts as a death for links and heirs, and for nothing that a role gains by dying.
import { gameOf } from '../../../../test/games';

function afterBoLeaves(game) {
  game.send({ type: 'sendHome', player: 1, quietly: false });
  return game;
}

test('an Influencer who went home adds no vote', () => {
  const game = afterBoLeaves(gameOf('werewolf influencer').night());
  game.answer('accuse', 'Cy');
  expect(game.secrets).toEqual([]);
});

test('a Mary who went home is not woken', () => {
  const game = afterBoLeaves(gameOf('werewolf blind-mary').night());
  expect(game.day().upTo('blind-mary').prompt.pretend).toBe(true);
});

test('a Master Tanner wins nothing by going home, however late', () => {
  const game = afterBoLeaves(gameOf('werewolf master-tanner').night().day().night().day().night());
  expect(game.game.state.banked).toEqual([]);
});

test('a day on which someone only went home still turns the Sasquatch', () => {
  const game = afterBoLeaves(gameOf('werewolf villager sasquatch').night());
  expect(game.day().tile('Cy').team).toBe('werewolf');
});

test('an heir made in the middle of the night’s calls is told at the next nightfall', () => {
  const game = afterBoLeaves(gameOf('werewolf seer apprentice-seer').upTo('werewolf'));
  expect(game.night().day().secrets).toEqual(['Tap Cy’s shoulder, and show that they are now the Seer.']);
});

test('a wounded Tough Guy who went home is not mourned at dawn', () => {
  const game = afterBoLeaves(gameOf('werewolf tough-guy').night({ werewolf: 'Bo' }));
  expect(game.day().upTo('dawn').secrets).toEqual(['Nobody was attacked.']);
});

test('a Hunter who goes home is not told to point', () => {
  expect(afterBoLeaves(gameOf('werewolf hunter').night()).prompt.kind).toBe('day');
});

test('the Witch is not shown a victim who has gone home, unless they come straight back', () => {
  const game = afterBoLeaves(gameOf('werewolf villager witch').upTo('werewolf').pick('Bo'));
  expect(JSON.stringify(game.prompt.gestures)).not.toContain('Bo');
  game.send({ type: 'revive', player: 1 });
  expect(JSON.stringify(game.prompt.gestures)).toContain('Bo');
});

test('a lover who has gone home is not woken', () => {
  const game = afterBoLeaves(gameOf('werewolf villager cupid').upTo('cupid').pick('Bo', 'Di'));
  expect([game.prompt.title, game.tile('Bo').awake]).toEqual(['Lovers', false]);
});

test('when the last wolf goes home at dawn, the dawn is still read before the game ends', () => {
  const game = afterBoLeaves(gameOf('villager werewolf').upTo('dawn'));
  expect([game.board.phase, game.pick().board.phase]).toEqual(['dawn', 'over']);
});

describe('when a dawn’s victim turns out to have gone home, the log says who is back', () => {
  const withLover = () =>
    gameOf('werewolf villager cupid').upTo('cupid').pick('Bo', 'Di').upTo('werewolf').pick('Bo').upTo('dawn');
  const comingsAndGoings = (game) =>
    game
      .log()
      .map(({ text }) => text)
      .filter((text) => /is back|went home/.test(text));

  test('only if they stay in', () => {
    expect(comingsAndGoings(afterBoLeaves(withLover()))).toEqual(['Bo went home.']);
  });

  test('though they go out again later', () => {
    const game = withLover();
    for (const player of [1, 3]) game.send({ type: 'sendHome', player, quietly: true });
    expect(comingsAndGoings(game)).toEqual(['Di is back in the game.', 'Bo went home.', 'Di went home.']);
  });
});
