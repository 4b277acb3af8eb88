import {
  answerPrompt,
  liveGame,
  openOnSql,
  restartStores,
  takeToasts,
} from '../../../test/storage/storeHarness';
import Sqlite from 'better-sqlite3';
import { OWL, sampleDeck, setupFor, SEVEN_ROLES } from '../../../test/storage/samples';
import { seededRandom } from '../../engine/random';
import { newSeating } from '../../engine/seating/deal';
import { useBox } from '../box';
import { useCustomRoles } from '../customRoles';
import { useDecks } from '../decks';
import { useLiveGame } from '../liveGame';
import { usePastGames } from '../pastGames';
import { saveNow } from '../saving';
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
  ["UPDATE decks SET length = 'epic' WHERE id = 'plain'", { decks: 1 }, '1 deck'],
  [`UPDATE decks SET roleIds = '["dragon"]' WHERE id = 'plain'`, { decks: 1 }, '1 deck'],
  [
    "UPDATE shelves SET value = '{}' WHERE shelf = 'customRoles'",
    { decks: 1, customRoles: 0 },
    '1 deck and 1 custom role',
  ],
  [`UPDATE shelves SET value = x'00ff' WHERE key = '"one"'`, { cards: 1 }, '1 taught card'],
  [`UPDATE shelves SET value = '"dragon"' WHERE key = '"one"'`, { cards: 1 }, '1 taught card'],
  ["UPDATE shelves SET key = '{' WHERE shelf = 'box'", { limits: 0 }, '1 card limit'],
  [
    "UPDATE shelves SET value = json_remove(value, '$.seats[0]') WHERE shelf = 'seating'",
    { seating: false },
    '1 unfinished setup',
  ],
])('%s costs only that, and is told once', async (damage, losses, told) => {
  (await filledDatabase()).exec(damage);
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
  (await filledDatabase()).exec(damage);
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
  (await filledDatabase()).exec(damage);
  await restartStores();
  await usePastGames.getState().refresh();
  expect([contents(), usePastGames.getState().games?.length, takeToasts()]).toEqual([WHOLE, 2, []]);
});

it.each([
  ['newer', 'PRAGMA user_version = 99'],
  ['broken', 'DROP TABLE shelves'],
  ['broken', 'PRAGMA user_version = 0'],
])('refuses a database as %s after %s, and leaves it untouched', async (outcome, damage) => {
  const file = (await filledDatabase()).exec(damage);
  const before = file.serialize();
  expect(await restartStores()).toBe(outcome);
  await saveNow();
  expect(file.serialize().equals(before)).toBe(true);
});

it('refuses a file that is no database, and never writes to it', async () => {
  const { outcome, disk } = await openOnSql(new Sqlite(Buffer.alloc(4096, 'junk')));
  disk.beforeStatement = jest.fn();
  expect([outcome, await restartStores()]).toEqual(['broken', 'broken']);
  expect(jest.mocked(disk.beforeStatement).mock.calls).toEqual([['PRAGMA user_version', []]]);
});
