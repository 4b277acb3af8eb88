import { liveGame, openOnSql, playToEnd } from '../storeHarness';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { summarize } from '../../../src/engine';
import { seededRandom } from '../../../src/engine/random';
import { writePages } from '../../../src/services/backup/tablePages';
import { useLiveGame } from '../../../src/stores/liveGame';
import { usePastGames } from '../../../src/stores/pastGames';
import { loadPeople } from '../../../src/stores/people';
import { useSettings } from '../../../src/stores/settings';
import { emptyPhone, everythingOn, fileOf, restore } from '../backups';
import { columnOf, nodeSql, sqliteFile } from '../nodeSql';

const bytesIn = (name: string) => readFileSync(path.join(__dirname, name));

/** A migration can draw new ids, so people go by their names. */
async function shownOn(phone) {
  await Promise.all([loadPeople(), usePastGames.getState().refresh()]);
  const { people, ...shown } = everythingOn(phone).shown;
  const names = (named) => named.map(({ name }) => name);
  const games = usePastGames.getState().games.map((game) => ({ ...game, winners: names(game.winners) }));
  return { ...shown, games, people: names(people) };
}

it.each(readdirSync(__dirname).filter((name) => name.endsWith('.db')))(
  'a backup of the tables of %s restores to what that database opens as',
  async (name) => {
    const old = await sqliteFile(bytesIn(name));
    const texts = [];
    const pages = await writePages(nodeSql(old), { add: (text) => texts.push(text) }, () => {});
    const manifest = { savedAt: 0, contents: {}, damaged: 0, settings: '{}', pages, photoIds: ['ada.jpg'] };
    const [format] = columnOf(old, 'PRAGMA user_version');
    const file = await fileOf([...texts, btoa('ada'), JSON.stringify(manifest)], format);

    const opened = await openOnSql(bytesIn(name));
    opened.photoFolder.set('ada.jpg', btoa('ada'));
    const expected = await shownOn(opened);
    const phone = await emptyPhone();
    await restore(file);
    expect(await shownOn(phone)).toEqual(expected);
  },
);

// These bytes stand for the files that people have: the layout and the manifest must go on being read.
it('the saved backup file restores whole, and its game plays on', async () => {
  await emptyPhone();
  expect(await restore(bytesIn('format-1.backup'))).toMatchObject({
    added: { decks: 2, games: 4, people: 8, faces: 1, seating: 1 },
    leftOut: 0,
  });
  expect(useSettings.getState().dayMs).toBe(90_000);
  await useLiveGame.getState().open('mid-night');
  playToEnd(seededRandom(1));
  expect(summarize(liveGame()).winner).not.toBeNull();
});
