import { openOnSql, restartStores } from '../../../test/storage/storeHarness';
import { BLANK_ROLE_FORM, buildCustomRole } from '../../engine/catalog';
import { startProblem } from '../../engine/deck';
import { useBox } from '../box';
import { useBuilder } from '../builder';
import { ownedCollection } from '../collection';
import { deleteCustomRole, effectsOfSaving, saveCustomRole } from '../customRoleEdits';
import { useCustomRoles } from '../customRoles';
import { useDecks } from '../decks';

const warg = (fields = {}) =>
  buildCustomRole('warg', { ...BLANK_ROLE_FORM, name: 'Warg', team: 'werewolf', weight: -6, ...fields });
const deckCalled = (name) => useDecks.getState().decks.find((deck) => deck.name === name);

function saveDeck(name, ...cards) {
  const { open, change, save } = useBuilder.getState();
  const roleIds = [...cards, 'seer', ...Array(5).fill('villager')];
  open();
  change({ roleIds, playerCount: roleIds.length, requiredRoleIds: cards });
  save(name);
}

beforeEach(async () => {
  await openOnSql();
  saveCustomRole(warg());
  saveDeck('Plain', 'werewolf');
  saveDeck('Alone', 'warg');
  saveDeck('Pack', 'warg', 'werewolf');
});

it('tells beforehand which decks an edit changes, and how', async () => {
  const told = async (fields) =>
    (await effectsOfSaving(warg(fields))).map(({ deck, balanceBefore, balanceAfter, keepsOldRole }) =>
      keepsOldRole ? `${deck.name} keeps it` : `${deck.name} ${balanceBefore} ${balanceAfter}`,
    );
  expect(await told({ weight: -9 })).toEqual(['Pack 0 -3', 'Alone 6 3']);
  expect(await told({ team: 'village', weight: 1 })).toEqual(['Pack 0 7', 'Alone keeps it']);
  expect(await told({ power: 'inspect' })).toEqual(['Pack 0 0', 'Alone 6 6']);
  expect(await told({ name: 'Worg' })).toEqual([]);
});

it('saves the new balances, and leaves a deck its only wolf', async () => {
  saveCustomRole(warg({ team: 'village', weight: 1 }));
  await restartStores();
  const { index, roles } = useCustomRoles.getState();
  expect(['Pack', 'Alone'].map((name) => deckCalled(name).balance)).toEqual([7, 6]);
  expect(startProblem(deckCalled('Alone').roleIds, index)).toBeNull();
  expect(roles.map((role) => role.team)).toEqual(['village']);
});

it('leaves a deleted role in its decks, neither pinned nor limited', async () => {
  useBox.getState().update('warg', { owned: 0 });
  deleteCustomRole('warg');
  expect(useBuilder.getState().draft.requiredRoleIds).toEqual(['werewolf']);
  await restartStores();
  expect(deckCalled('Pack')).toMatchObject({
    roleIds: expect.arrayContaining(['warg']),
    requiredRoleIds: ['werewolf'],
  });
  expect(useBox.getState().box).toEqual({});
});

it('ignores a limit that was left on a role deleted earlier', () => {
  useCustomRoles.getState().remove('warg');
  useBox.getState().update('warg', { owned: 0 });
  expect(ownedCollection().box).toEqual({});
});
