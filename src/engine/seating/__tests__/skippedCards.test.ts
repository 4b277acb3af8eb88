import { gameOf } from '../../../../test/games';
import { BUNDLED_ROLES, ROLES } from '../../../data/catalog';
import { rematchOf } from '../rematch';

const OWNED = { index: BUNDLED_ROLES, offered: ROLES, box: {} };
const [BO, CY] = [1, 2];

/** Only Ann, a Werewolf, and Bo, the Seer, own up. */
function afterRollCall() {
  const game = gameOf('werewolf werewolf seer hunter', { mode: 'rollCall' });
  return game.upTo('rollCall').pick().pick('Ann').upTo('rollCall').pick('Bo');
}

test.each([
  ['nobody turned out to hold them', [], 'hunter seer werewolf werewolf'],
  ['one was found later', [[CY, 'hunter']], 'hunter seer werewolf werewolf'],
  ['another card was corrected', [[BO, 'witch']], 'hunter werewolf werewolf witch'],
  ['another turned out to be a Villager', [[BO, 'villager']], 'hunter werewolf werewolf'],
])('Play again keeps a roll call’s skipped cards when %s', (_, corrections, cards) => {
  const game = afterRollCall();
  for (const [player, roleId] of corrections) game.send({ type: 'changeRole', player, roleId });
  const { roleIds } = rematchOf(game.game, { everyone: true, requiredRoleIds: [] }, OWNED, 1);
  const special = roleIds.filter((id) => id !== 'villager').sort();
  expect([special.join(' '), roleIds.length]).toEqual([cards, 8]);
});
