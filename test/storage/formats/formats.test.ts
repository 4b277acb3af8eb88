import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { recapOf, summarize, viewFor } from '../../../src/engine';
import { seededRandom } from '../../../src/engine/random';
import { migrate, MIGRATIONS } from '../../../src/services/storage/sqlite/migrations';
import { useBox } from '../../../src/stores/box';
import { useCustomRoles } from '../../../src/stores/customRoles';
import { useDecks } from '../../../src/stores/decks';
import { useLiveGame } from '../../../src/stores/liveGame';
import { faceOf, knownAs, refreshPeople, usePeople } from '../../../src/stores/people';
import { useSeating } from '../../../src/stores/seating';
import { useTaughtCards } from '../../../src/stores/taughtCards';
import { bytesOf, nodeSql, rowsOf, sqliteFile } from '../nodeSql';
import { recordOf, SEVEN_NAMES } from '../samples';
import { liveGame, openOnSql, playToEnd, restartStores, takeToasts } from '../storeHarness';
import { logOf } from './shown';

const SAVED = readdirSync(__dirname).filter((name) => /^format-\d+\.db$/.test(name));
const bytesIn = (name: string) => readFileSync(path.join(__dirname, name));

it('leaves format 1 as it was, at whichever statement its migration is interrupted', async () => {
  const file = await sqliteFile(bytesIn('format-1.db'));
  const before = bytesOf(file);
  const counter = jest.fn();
  await migrate(nodeSql(await sqliteFile(before), counter), MIGRATIONS);
  expect(counter).toHaveBeenLastCalledWith('COMMIT', []);
  for (let last = 0; last < counter.mock.calls.length; last++) {
    let statement = 0;
    const failing = nodeSql(file, () => {
      if (statement++ === last) throw new Error('The battery is flat');
    });
    await expect(migrate(failing, MIGRATIONS)).rejects.toThrow('The battery is flat');
    expect(bytesOf(file).equals(before)).toBe(true);
  }
});

it('leaves 30 accents of a pile that format 1 let into a name or a note', async () => {
  const old = await sqliteFile(bytesIn('format-1.db'));
  const piled = (word: string, accents: number) => word + '\u0301'.repeat(accents);
  const tablesOf = (file) => rowsOf(file, "SELECT name FROM sqlite_schema WHERE type = 'table'");
  for (const { name: table } of tablesOf(old)) {
    for (const { name } of rowsOf(old, `SELECT name FROM pragma_table_info('${table}') WHERE type = 'TEXT'`))
      for (const word of ['Friday', 'Owl', 'Ada', 'not me'])
        old.run(`UPDATE ${table} SET ${name} = replace(${name}, ?, ?)`, [word, piled(word, 5000)]);
  }
  const { file } = await openOnSql(bytesOf(old));
  expect(takeToasts()).toEqual([]);
  expect(useDecks.getState().decks[1]?.name).toBe(piled('Friday', 30));
  expect(logOf(liveGame())).toContainEqual(expect.stringContaining(`${piled('not me', 30)}"`));
  const holdsPile = ({ name }) =>
    JSON.stringify(rowsOf(file, `SELECT * FROM ${name}`)).includes(piled('', 31));
  expect(tablesOf(file).filter(holdsPile)).toEqual([]);
});

describe.each(SAVED)('the database saved as %s', (name) => {
  const openCopy = () => openOnSql(bytesIn(name));

  it('opens whole', async () => {
    expect([(await openCopy()).outcome, takeToasts()]).toEqual(['ready', []]);
    expect(useDecks.getState().decks).toMatchObject([
      { name: 'Owls', playerCount: 12, information: 'normal' },
      { name: 'Friday' },
    ]);
    expect(useCustomRoles.getState().roles).toMatchObject([
      { name: 'Night Owl', custom: { power: 'inspect' } },
    ]);
    expect(Object.fromEntries(useTaughtCards.getState().cards)).toEqual({
      '0042': 'seer',
      OWL: 'custom-owl',
    });
    expect(useBox.getState().box).toEqual({ villager: { suggest: true, owned: 9 } });
    await refreshPeople();
    expect(usePeople.getState().directory.everyone.map((person) => person.name)).toEqual([
      ...SEVEN_NAMES,
      'Gus 🐺',
    ]);
    expect(faceOf(knownAs('Ada')!)).toBe('ada.jpg');
    expect(useSeating.getState().seating?.seats[0]).toMatchObject({ name: 'Ada', photoId: 'ada.jpg' });
  });

  it.each(['base', 'extreme', 'bonus'])(
    'replays the finished %s game to the end that was saved',
    async (id) => {
      const { file } = await openCopy();
      expect(await useLiveGame.getState().open(id)).toBe(true);
      const { players, ...game } = summarize(liveGame());
      expect(game).toMatchObject(
        rowsOf(file, 'SELECT phase, round, winner, endedAt FROM games WHERE id = ?', [id])[0]!,
      );
      expect(players.map(({ roleId, alive }) => ({ roleId, alive: Number(alive) }))).toEqual(
        rowsOf(file, 'SELECT roleId, alive FROM players WHERE gameId = ? ORDER BY seat', [id]),
      );
      expect(recapOf(liveGame())[0]).toMatchObject({ phase: 'night', round: 1 });
    },
  );

  it('resumes in the middle of night 2, and plays on to a winner', async () => {
    await openCopy();
    expect(viewFor(liveGame(), 'moderator')).toMatchObject({
      phase: 'night',
      round: 2,
      prompt: { role: { id: 'werewolf' }, pick: { picked: 1 } },
    });
    expect(viewFor(liveGame(), 'moderator').tiles[6]?.name).toBe('Gus 🐺');
    expect(logOf(liveGame())).toContainEqual(expect.stringContaining(`"it's not me"`));

    playToEnd(seededRandom(1));
    const finished = recordOf(liveGame());
    await restartStores();
    await useLiveGame.getState().open('mid-night');
    expect(recordOf(liveGame())).toEqual(finished);
    expect(summarize(liveGame()).winner).not.toBeNull();
  });
});
