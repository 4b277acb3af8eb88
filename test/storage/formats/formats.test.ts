import { readFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { boardView, logOf, recapOf, summarize } from '../../../src/engine';
import { seededRandom } from '../../../src/engine/random';
import { MIGRATIONS } from '../../../src/services/storage/sqlite/migrations';
import { useBox } from '../../../src/stores/box';
import { useCustomRoles } from '../../../src/stores/customRoles';
import { useDecks } from '../../../src/stores/decks';
import { useLiveGame } from '../../../src/stores/liveGame';
import { usePastNames } from '../../../src/stores/pastNames';
import { useSeating } from '../../../src/stores/seating';
import { useTaughtCards } from '../../../src/stores/taughtCards';
import { recordOf, SEVEN_NAMES } from '../samples';
import { liveGame, openOnSql, playToEnd, restartStores, takeToasts } from '../storeHarness';

describe.each(MIGRATIONS.map((_, step) => step + 1))('a database saved in format %d', (format) => {
  const openCopy = () => openOnSql(new Sqlite(readFileSync(path.join(__dirname, `format-${format}.db`))));

  it('opens whole', async () => {
    expect([(await openCopy()).outcome, takeToasts()]).toEqual(['ready', []]);
    expect(useDecks.getState().decks).toMatchObject([{ name: 'Owls', playerCount: 12 }, { name: 'Friday' }]);
    expect(useCustomRoles.getState().roles).toMatchObject([
      { name: 'Night Owl', custom: { power: 'inspect' } },
    ]);
    expect(Object.fromEntries(useTaughtCards.getState().cards)).toEqual({
      '0042': 'seer',
      OWL: 'custom-owl',
    });
    expect(useBox.getState().box).toEqual({ villager: { suggest: true, owned: 9 } });
    expect(usePastNames.getState().names).toEqual(SEVEN_NAMES);
    expect(useSeating.getState().seating?.seats[0]).toMatchObject({ name: 'Ada', photoId: 'ada.jpg' });
  });

  it.each(['base', 'extreme', 'bonus'])(
    'replays the finished %s game to the end that was saved',
    async (id) => {
      const { file } = await openCopy();
      expect(await useLiveGame.getState().open(id)).toBe(true);
      const { players, ...game } = summarize(liveGame());
      expect(game).toMatchObject(
        file.prepare('SELECT phase, round, winner, endedAt FROM games WHERE id = ?').get(id)!,
      );
      expect(players.map(({ roleId, alive }) => [roleId, Number(alive)])).toEqual(
        file.prepare('SELECT roleId, alive FROM players WHERE gameId = ? ORDER BY seat').raw().all(id),
      );
      expect(recapOf(liveGame())[0]?.title).toBe('Night 1');
    },
  );

  it('resumes in the middle of night 2, and plays on to a winner', async () => {
    await openCopy();
    expect(boardView(liveGame())).toMatchObject({
      phase: 'night',
      round: 2,
      prompt: { role: { id: 'werewolf' }, pick: { picked: 1 } },
    });
    expect(boardView(liveGame()).tiles[6]?.name).toBe('Gus 🐺');
    expect(logOf(liveGame()).map((entry) => entry.text)).toContainEqual(
      expect.stringContaining(`"it's not me"`),
    );

    playToEnd(seededRandom(1));
    const finished = recordOf(liveGame());
    await restartStores();
    await useLiveGame.getState().open('mid-night');
    expect(recordOf(liveGame())).toEqual(finished);
    expect(summarize(liveGame()).winner).not.toBeNull();
  });
});
