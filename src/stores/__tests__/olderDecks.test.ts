import { deckChange, sampleDeck } from '../../../test/storage/samples';
import { openOnSql, restartStores, takeToasts } from '../../../test/storage/storeHarness';
import { services } from '../../services';
import { useDecks } from '../decks';
import { deleteAllData } from '../lifecycle';

const DECKS = Array.from({ length: 260 }, (_, at) => sampleDeck(260 - at));

const allIsRead = () => new Promise(jest.requireActual('node:timers').setImmediate);

async function restartWithManyDecks(damage = '') {
  const { file } = await openOnSql();
  await services().repository.write(DECKS.map(deckChange));
  file.exec(damage);
  await restartStores();
}

test('older decks follow the start, and what was changed meanwhile stands', async () => {
  await restartWithManyDecks();
  const { decks, unread, remove, save } = useDecks.getState();
  expect([decks.length, unread]).toEqual([50, 210]);
  remove(DECKS[0].id);
  const added = save(sampleDeck(300));
  await allIsRead();
  expect(useDecks.getState()).toMatchObject({ decks: [added, ...DECKS.slice(1)], unread: 0 });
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
