import { gameOf } from '../../../../test/games';
import { BUNDLED_ROLES, ROLES } from '../../../data/catalog';
import { BO, changeRole, CY, DI, playOn, remove, revive, sendHome, texts } from '../../__tests__/helpers';
import { rematchOf } from '../../seating/rematch';

test.each([
  ['revived, and the true victim marked as dead', [revive(BO), remove(CY)], 1],
  ['revived after the true victim was marked as dead', [remove(CY), revive(BO)], 1],
  ['revived, and marked as dead again', [revive(BO), remove(BO)], 1],
  ['revived, marked as dead, and revived again', [revive(BO), remove(BO), revive(BO)], 2],
  ['left dead, while another is marked as dead and revived', [remove(CY), revive(CY)], 1],
])('the day’s votes, when the victim who ended the quick pace is %s', (_, corrections, votes) => {
  const game = gameOf('werewolf', { rules: { doubleUntil: 7 } }).night({ werewolf: 'Bo' });
  expect(playOn(game, ...corrections).board.day.eliminationsLeft).toBe(votes);
});

test('a day that began at a quick pace keeps it when a player goes home', () => {
  const game = gameOf('werewolf', { rules: { doubleUntil: 7 } }).night();
  expect(playOn(game, sendHome(BO)).board.day.eliminationsLeft).toBe(2);
});

describe('while a lover’s death waits behind the Grave Robber’s question', () => {
  function afterAttackOn(...victims) {
    const table = { rules: { doubleUntil: 0 }, players: 10 };
    const game = gameOf('werewolf seer grave-robber villager cupid witch apprentice-seer', table);
    game
      .upTo('cupid')
      .pick('Bo', 'Di')
      .upTo('werewolf')
      .pick(...victims);
    game.upTo('witch').answer('kill', 'Cy');
    return game.upTo('grave-robber');
  }

  test('the preview of Gone home tells what will follow', () => {
    const game = afterAttackOn('Bo', 'Jo');
    expect(texts(game.forecast(sendHome(BO)).lines)).toEqual([
      'Bo went home.',
      'Di could not live without Bo.',
      expect.stringMatching(/^Gus.* the Seer/),
    ]);
    expect(texts(game.forecast({ ...sendHome(BO), quietly: true }).lines)).toEqual(['Bo went home.']);
  });

  test('dawn’s notes say that a player is back only if they are, and only once', () => {
    const game = playOn(afterAttackOn('Bo', 'Jo'), sendHome(BO)).upTo('dawn');
    const backNotes = () => game.secrets.filter((note) => note === 'Bo is back in the game.');
    expect(backNotes()).toHaveLength(0);
    game.send(revive(BO));
    expect(backNotes()).toHaveLength(1);
  });

  test('nothing happens after the end of a game that was ended there, and then corrected', () => {
    const { game } = playOn(afterAttackOn('Bo', 'Di'), { type: 'endEarly' }, revive(DI));
    expect(game.events.at(-1).fact.kind).toBe('ended');
  });
});

test('Play again keeps the card that a skipped card’s holder was mistaken for', () => {
  const game = gameOf('werewolf werewolf seer hunter', { mode: 'rollCall' });
  game.upTo('rollCall').pick().pick('Ann').upTo('rollCall').pick('Bo').send(changeRole(BO, 'hunter'));
  const owned = { index: BUNDLED_ROLES, offered: ROLES, box: {} };
  const { roleIds } = rematchOf(game.game, { everyone: true, requiredRoleIds: [] }, owned, 1);
  expect(roleIds.toSorted()).toEqual(game.game.setup.roleIds.toSorted());
});
