import { gameOf } from '../../../../test/games';

const [BO, CY, DI] = [1, 2, 3];
const QUICK = { rules: { doubleUntil: 0 } };
const votesLeft = (game) => game.board.day.eliminationsLeft;

function revive(game, player, more = {}) {
  game.send({ type: 'revive', player, ...more });
  return game;
}

describe('while a death waits at dawn behind the Grave Robber’s question', () => {
  const withLovers = () =>
    gameOf('werewolf hunter grave-robber villager cupid witch', { ...QUICK, players: 10 })
      .upTo('cupid')
      .pick('Bo', 'Di')
      .upTo('werewolf')
      .pick('Bo', 'Cy');
  const poisoning = (game, name) => {
    game.upTo('witch').answer('kill', name);
    return game.upTo('grave-robber');
  };

  test('it takes a lover along and gives the Hunter a shot', () => {
    const game = withLovers().upTo('grave-robber');
    expect(game.out).toEqual(['Bo']);
    expect([game.upTo('dawn').pick().out, game.prompt.kind]).toEqual([['Bo', 'Cy', 'Di'], 'trigger']);
  });

  test('a victim who has quietly gone home sets nothing off', () => {
    const game = withLovers().upTo('grave-robber');
    game.send({ type: 'sendHome', player: BO, quietly: true });
    expect([game.upTo('dawn').pick().out, game.prompt.kind]).toEqual([['Bo', 'Cy'], 'day']);
  });

  test('nor does one who is revived, and then quietly marked as dead', () => {
    const game = revive(withLovers().upTo('grave-robber'), BO);
    game.send({ type: 'eliminate', player: BO, quietly: true });
    expect([game.upTo('dawn').pick().out, game.prompt.kind]).toEqual([['Bo', 'Cy'], 'day']);
  });

  test('a revived player doesn’t die of a second attack that was waiting', () => {
    const game = revive(poisoning(withLovers(), 'Bo'), BO);
    expect(game.upTo('dawn').out).toEqual(['Cy']);
  });

  test('nor of a lover’s death that was waiting', () => {
    const game = gameOf('werewolf villager grave-robber villager cupid witch', { ...QUICK, players: 10 });
    poisoning(game.upTo('cupid').pick('Bo', 'Di').upTo('werewolf').pick('Bo', 'Di'), 'Cy');
    expect(revive(game, DI).upTo('dawn').out).toEqual(['Bo', 'Cy']);
  });

  test('but the Grave Robber can still pick them', () => {
    const game = revive(withLovers().upTo('grave-robber'), BO);
    expect(game.pick('Bo').out).toEqual(['Bo', 'Di']);
  });
});

test('a revival promises no vote while the village may go on voting anyway', () => {
  const game = gameOf('werewolf innocent').night({ werewolf: 'Bo' });
  game.answer('eliminate', 'Cy');
  const { voteGivenBack } = game.forecast({ type: 'revive', player: CY });
  expect([votesLeft(game), voteGivenBack, votesLeft(revive(game, CY))]).toEqual([1, false, 1]);
});

describe('the quick pace', () => {
  const eightDownToSeven = () => gameOf('werewolf', { rules: { doubleUntil: 7 } }).night({ werewolf: 'Bo' });

  test('comes back with a player whose wrong death had ended it', () => {
    const game = eightDownToSeven();
    expect([votesLeft(game), game.forecast({ type: 'revive', player: BO }).voteGivenBack]).toEqual([1, true]);
    expect(votesLeft(revive(game, BO))).toBe(2);
  });

  test('comes back at night too', () => {
    expect(revive(eightDownToSeven().day(), BO).upTo('werewolf').prompt.pick.count).toBe(2);
  });

  test('doesn’t count twice a player who was alive as the day began', () => {
    const game = eightDownToSeven();
    game.answer('eliminate', 'Cy');
    expect(votesLeft(revive(game, CY))).toBe(1);
  });

  test('gives back either of the day’s two votes', () => {
    const game = gameOf('werewolf', QUICK).night();
    for (const name of ['Bo', 'Cy']) game.answer('eliminate', name);
    expect([votesLeft(game), votesLeft(revive(game, BO)), votesLeft(revive(game, CY))]).toEqual([0, 1, 2]);
  });
});
