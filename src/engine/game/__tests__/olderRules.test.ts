// Corrections to games that were played under older rules, as those of format 1 were.
import { gameOf } from '../../../../test/games';
import { resumeGame } from '../..';

const [ANN, BO, CY, ED] = [0, 1, 2, 4];
const HARMLESS = { type: 'changeRole', player: ED, roleId: 'pacifist' };

function rewrite(game, change) {
  game.game = resumeGame({ ...game.game, events: change(game.game.events) });
  return game;
}

describe('a card that format 1 corrected after its player’s death', () => {
  function corrected() {
    const card = { roleId: 'minion', team: 'werewolf', wolf: false };
    const fact = { kind: 'corrected', player: BO, card, wrongRoleId: 'villager' };
    return rewrite(gameOf('werewolf', { rules: { reveal: 'team' } }).night({ werewolf: 'Bo' }), (events) => [
      ...events,
      { ...events.at(-1), seq: events.length, actionId: events.length, fact },
    ]);
  }

  test('is left alone by another player’s correction, and the table hears nothing of it', () => {
    const game = corrected();
    const [bo, said] = [game.game.state.players[BO], game.prompt.say];
    game.send(HARMLESS);
    expect([game.game.state.players[BO], game.prompt.say]).toEqual([bo, said]);
  });

  test('can itself be corrected', () => {
    const game = corrected();
    game.send({ type: 'changeRole', player: BO, roleId: 'sorceress' });
    expect(game.game.state.players[BO].death.team).toBe('werewolf');
  });
});

describe.each([
  ['give to others', () => gameOf('werewolf').night({ werewolf: 'Bo' }).day({ eliminate: 'Ann' }), ANN],
  ['not call yet', () => endedEarly(gameOf('werewolf').night({ werewolf: 'Bo' })), BO],
])('an ending that today’s rules would %s', (_, played, lastOut) => {
  const wonByNobody = () =>
    rewrite(played(), (events) => events.with(-1, { ...events.at(-1), fact: { kind: 'ended', wins: [] } }));

  test('outlasts corrections that have no bearing on it', () => {
    const game = wonByNobody();
    game.send(HARMLESS);
    game.send({ type: 'swapRoles', player: ED, other: CY });
    expect([game.tile('Cy').role.id, game.board.ending.winner]).toEqual(['pacifist', 'nobody']);
  });

  test('is judged again after one that has', () => {
    const game = wonByNobody();
    game.send({ type: 'revive', player: lastOut });
    expect(game.board.phase).toBe('day');
  });
});

function endedEarly(game) {
  game.send({ type: 'endEarly' });
  return game;
}
