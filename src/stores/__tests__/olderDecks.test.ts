import { deckChange, sampleDeck, SEVEN_ROLES } from '../../../test/storage/samples';
import { openOnSql, restartStores, takeToasts } from '../../../test/storage/storeHarness';
import { BLANK_ROLE_FORM, buildCustomRole } from '../../engine/catalog';
import { startProblem } from '../../engine/deck';
import { services } from '../../services';
import { decksWithRole, deleteCustomRole, effectsOfSaving, saveCustomRole } from '../customRoleEdits';
import { useCustomRoles } from '../customRoles';
import { useDecks } from '../decks';
import { deleteAllData } from '../lifecycle';

const DECKS = Array.from({ length: 260 }, (_, at) => sampleDeck(260 - at));

const allIsRead = () => new Promise(requestIdleCallback);

async function restartWithManyDecks(damage = '') {
  const { file } = await openOnSql();
  await services().repository.write(DECKS.map(deckChange));
  file.exec(damage);
  await restartStores();
}

test('older decks follow the start, and what was changed meanwhile stands', async () => {
  await restartWithManyDecks();
  const { decks, unread, remove, save } = useDecks.getState();
  expect([decks.length, unread]).toEqual([20, 240]);
  remove(DECKS[0].id);
  const added = save(sampleDeck(300));
  await allIsRead();
  expect(useDecks.getState()).toMatchObject({ decks: [added, ...DECKS.slice(1)], unread: 0 });
});

test('a copy doesn’t take the name of a deck that is still to be read', async () => {
  await restartWithManyDecks("UPDATE decks SET name = 'Deck 260 copy' WHERE name = 'Deck 1'");
  useDecks.getState().duplicate(DECKS[0]);
  await allIsRead();
  expect(useDecks.getState().decks[0].name).toBe('Deck 260 copy 2');
});

test('damaged older decks are left out, and told of together', async () => {
  await restartWithManyDecks(`
    UPDATE decks SET roleIds = '[' WHERE name = 'Deck 1';
    UPDATE decks SET requiredRoleIds = '["nobody"]' WHERE name = 'Deck 200'`);
  await allIsRead();
  expect(useDecks.getState().decks).toHaveLength(258);
  expect(takeToasts()).toEqual([expect.stringContaining('2 decks')]);
});

test('none comes back after all data is deleted', async () => {
  await restartWithManyDecks();
  await deleteAllData();
  await allIsRead();
  expect(useDecks.getState()).toMatchObject({ decks: [], unread: 0 });
});

describe('a custom role that is changed before its deck has been read', () => {
  const warg = (team) => buildCustomRole('warg', { ...BLANK_ROLE_FORM, name: 'Warg', team });

  async function oldestDeckAfter(change) {
    await openOnSql();
    saveCustomRole(warg('werewolf'));
    const oldest = sampleDeck(0, {
      roleIds: SEVEN_ROLES.with(0, 'warg'),
      requiredRoleIds: ['warg'],
      balance: 0,
    });
    await services().repository.write([...DECKS.slice(0, 20), oldest].map(deckChange));
    await restartStores();
    expect(useDecks.getState().unread).toBe(1);
    await change();
    await restartStores();
    await allIsRead();
    return useDecks.getState().decks.at(-1);
  }

  test('leaves that deck its only wolf', async () => {
    const deck = await oldestDeckAfter(async () => {
      expect(await effectsOfSaving(warg('village'))).toHaveLength(1);
      saveCustomRole(warg('village'));
    });
    const { index, roles } = useCustomRoles.getState();
    expect([startProblem(deck.roleIds, index), roles[0].team]).toEqual([null, 'village']);
  });

  test('is no longer pinned there once deleted', async () => {
    const deck = await oldestDeckAfter(async () => {
      expect(await decksWithRole('warg')).toHaveLength(1);
      deleteCustomRole('warg');
    });
    expect([deck.requiredRoleIds, useCustomRoles.getState().roles]).toEqual([[], []]);
  });
});
