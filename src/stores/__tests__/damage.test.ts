import {
  answerPrompt,
  liveGame,
  openOnSql,
  restartStores,
  takeToasts,
} from '../../../test/storage/storeHarness';
import { bytesOf } from '../../../test/storage/nodeSql';
import { OWL, sampleDeck, setupFor, SEVEN_ROLES } from '../../../test/storage/samples';
import { seededRandom } from '../../engine/random';
import { newSeating } from '../../engine/seating/deal';
import { saveNow } from '../../services/storage/saveQueue';
import { useBox } from '../box';
import { useCustomRoles } from '../customRoles';
import { useDecks } from '../decks';
import { useLiveGame } from '../liveGame';
import { usePastGames } from '../pastGames';
import { useSeating } from '../seating';
import { useTaughtCards } from '../taughtCards';

const WHOLE = { decks: 2, customRoles: 1, cards: 2, limits: 1, seating: true, game: true };

function contents(): typeof WHOLE {
  return {
    decks: useDecks.getState().decks.length,
    customRoles: useCustomRoles.getState().roles.length,
    cards: useTaughtCards.getState().cards.size,
    limits: Object.keys(useBox.getState().box).length,
    seating: useSeating.getState().seating !== null,
    game: useLiveGame.getState().game !== null,
  };
}

async function filledDatabase() {
  const { file } = await openOnSql();
  useCustomRoles.getState().save(OWL);
  useDecks.getState().save(sampleDeck(1), 'plain');
  useDecks.getState().save(sampleDeck(2, { roleIds: [...SEVEN_ROLES, OWL.id], balance: 0 }));
  for (const code of ['one', 'two']) useTaughtCards.getState().teach(code, 'seer');
  useBox.getState().update('seer', { owned: 1 });
  for (const id of ['earlier', 'g']) useLiveGame.getState().begin(setupFor({ id, roles: SEVEN_ROLES }));
  for (let turn = 0; turn < 4; turn++) answerPrompt(seededRandom(turn));
  useSeating.getState().replace(newSeating(liveGame().setup, 'quick', 1));
  await saveNow();
  return file;
}

it.each([
  ["UPDATE decks SET roleIds = '[' WHERE id = 'plain'", { decks: 1 }, '1 deck'],
  ["UPDATE decks SET playerCount = 9 WHERE id = 'plain'", { decks: 1 }, '1 deck'],
  [`UPDATE keyValueRecords SET key = '"dragon"' WHERE kind = 'box'`, { limits: 0 }, '1 card limit'],
  ["UPDATE decks SET length = 'epic' WHERE id = 'plain'", { decks: 1 }, '1 deck'],
  [`UPDATE decks SET roleIds = '["dragon"]' WHERE id = 'plain'`, { decks: 1 }, '1 deck'],
  [
    "UPDATE keyValueRecords SET value = '{}' WHERE kind = 'customRoles'",
    { decks: 1, customRoles: 0 },
    '1 custom role and 1 deck',
  ],
  [`UPDATE keyValueRecords SET value = x'00ff' WHERE key = '"one"'`, { cards: 1 }, '1 taught card'],
  [`UPDATE keyValueRecords SET value = '"dragon"' WHERE key = '"one"'`, { cards: 1 }, '1 taught card'],
  ["UPDATE keyValueRecords SET key = '{' WHERE kind = 'box'", { limits: 0 }, '1 card limit'],
  [
    "UPDATE keyValueRecords SET value = json_remove(value, '$.seats[0]') WHERE kind = 'seating'",
    { seating: false },
    '1 unfinished setup',
  ],
])('%s costs only that, and is told once', async (damage, losses, told) => {
  (await filledDatabase()).run(damage);
  expect(await restartStores()).toBe('ready');
  expect(contents()).toEqual({ ...WHOLE, ...losses });
  expect(takeToasts()).toEqual([expect.stringContaining(`Could not read ${told}.`)]);
  await restartStores();
  expect(takeToasts()).toEqual([]);
});

it.each([
  "UPDATE games SET setup = '{' WHERE id = 'g'",
  "UPDATE games SET setup = replace(setup, 'seer', 'dragon') WHERE id = 'g'",
  "UPDATE events SET fact = 'oops' WHERE seq = 1",
  "UPDATE events SET fact = '{}' WHERE seq = 1",
  "UPDATE events SET fact = '{}' WHERE seq = (SELECT max(seq) FROM events)",
  'DELETE FROM events WHERE seq = 1',
  'DELETE FROM events WHERE seq = (SELECT max(seq) FROM events)',
])('%s costs only that game, which can then be deleted', async (damage) => {
  (await filledDatabase()).run(damage);
  expect(await restartStores()).toBe('ready');
  expect(contents()).toEqual({ ...WHOLE, game: false });
  expect(takeToasts()).toEqual([expect.stringContaining('A saved game is damaged')]);
  expect(await useLiveGame.getState().open('earlier')).toBe(true);
  await usePastGames.getState().remove('g');
  await restartStores();
  expect([liveGame().setup.id, takeToasts()]).toEqual(['earlier', []]);
});

it.each([
  "UPDATE games SET draft = '?', startedAt = 'noon', winner = 7, phase = 'dusk'",
  'DELETE FROM players',
])('%s costs nothing', async (damage) => {
  (await filledDatabase()).run(damage);
  await restartStores();
  await usePastGames.getState().refresh();
  expect([contents(), usePastGames.getState().games?.length, takeToasts()]).toEqual([WHOLE, 2, []]);
});

it.each([
  ['newer', 'PRAGMA user_version = 99'],
  ['broken', 'DROP TABLE keyValueRecords'],
  ['broken', 'PRAGMA user_version = 0'],
])('refuses a database as %s after %s, and leaves it untouched', async (outcome, damage) => {
  const file = (await filledDatabase()).run(damage);
  const before = bytesOf(file);
  expect(await restartStores()).toBe(outcome);
  await saveNow();
  expect(bytesOf(file).equals(before)).toBe(true);
});

it('refuses a file that is no database, and never writes to it', async () => {
  const { outcome, disk } = await openOnSql(Buffer.alloc(4096, 'junk'));
  disk.beforeStatement = jest.fn();
  expect([outcome, await restartStores()]).toEqual(['broken', 'broken']);
  expect(jest.mocked(disk.beforeStatement).mock.calls).toEqual([['PRAGMA user_version', []]]);
});
