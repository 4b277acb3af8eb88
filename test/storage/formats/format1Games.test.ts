// Bot games that the last release of format 1 saved, stopped at random steps, with what it showed of each.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { inWords } from '../../../scripts/inWords';
import { checkStored } from '../../../scripts/playtest/invariants';
import { PLAYED_AT } from '../../../scripts/tableSetup';
import { play, resumeGame, viewFor } from '../../../src/engine';
import { nodeRepository, rowsOf, sqliteFile } from '../nodeSql';
import { boardOf, logOf, playedToEnd, recapLinesOf } from './shown';

const unpacked = (name) => gunzipSync(readFileSync(path.join(__dirname, `format-1-games.${name}.gz`)));
const SHOWN = JSON.parse(unpacked('json').toString());
const IDS = Object.keys(SHOWN);

async function migrated(damage = '') {
  const file = await sqliteFile(unpacked('sqlite'));
  file.run(damage);
  const repository = nodeRepository(file);
  await repository.open();
  return repository;
}

let repository;
beforeAll(async () => void (repository = await migrated()));

test.each(IDS)('%s shows the same board, log, recap and winners, and plays on', async (id) => {
  const game = resumeGame(await repository.readGame(id));
  expect({ board: boardOf(game), log: logOf(game), recap: recapLinesOf(game) }).toEqual(SHOWN[id]);
  const listed = (await repository.listGames(IDS.length, [])).find((row) => row.id === id);
  expect(inWords(listed.headline)).toBe(inWords(viewFor(game, 'moderator').ending?.headline ?? null));
  checkStored(playedToEnd(game));
});

test('a new name reaches the old lines', async () => {
  const id = IDS.find(
    (key) => SHOWN[key].board.prompt && /Seerat/.test(SHOWN[key].log) && !/now called/.test(SHOWN[key].log),
  );
  const { game } = play(
    resumeGame(await repository.readGame(id)),
    { type: 'rename', player: 2, name: '{Zed}' },
    PLAYED_AT,
  );
  expect(logOf(game).slice(0, -1)).toEqual(SHOWN[id].log.map((line) => line.replaceAll('Seerat', '{Zed}')));
});

test('a game that was already damaged costs only itself', async () => {
  const [broken, strange, whole] = IDS;
  const others = await migrated(`
    DELETE FROM games WHERE id NOT IN ('${broken}', '${strange}', '${whole}');
    UPDATE events SET fact = '{"kind":"note","text":7' WHERE gameId = '${broken}' AND seq = 0;
    UPDATE games SET setup = json_set(setup, '$.seats[0].roleId', 'nobody') WHERE id = '${strange}'`);
  const results = await Promise.allSettled([broken, strange, whole].map((id) => others.readGame(id)));
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'fulfilled']);
});

test('a migration that is cut off between two games leaves format 1 as it was', async () => {
  const file = await sqliteFile(unpacked('sqlite'));
  const contents = () =>
    JSON.stringify(
      ['games', 'players', 'events', 'pragma_user_version'].map((table) =>
        rowsOf(file, `SELECT * FROM ${table}`),
      ),
    );
  const before = contents();
  let converted = 0;
  const failing = nodeRepository(file, (statement) => {
    if (statement.startsWith('UPDATE games') && ++converted === 3) throw new Error('disk full');
  });
  await expect(failing.open()).rejects.toThrow('disk full');
  expect(contents() === before).toBe(true);
});
