import {
  answerPrompt,
  forceQuit,
  isOver,
  liveGame,
  openOnSql,
  playToEnd,
  restartStores,
  takeToasts,
} from '../../../test/storage/storeHarness';
import { columnOf, nodeRepository } from '../../../test/storage/nodeSql';
import { OWL, recordOf, sampleDeck, setupFor, SEVEN_ROLES } from '../../../test/storage/samples';
import { sized } from '../../../test/sized';
import { summarize } from '../../engine';
import { seededRandom } from '../../engine/random';
import { newSeating } from '../../engine/seating/deal';
import { saveNow, useSaving } from '../../services/storage/saveQueue';
import { useBox } from '../box';
import { useCustomRoles } from '../customRoles';
import { useDecks } from '../decks';
import { useGroups } from '../groups';
import { deleteAllData, onAppStateChange } from '../lifecycle';
import { useLiveGame } from '../liveGame';
import { usePastGames } from '../pastGames';
import { addPerson, knownAs, loadPeople, usePeople } from '../people';
import { forgetPerson } from '../personEdits';
import { useSeating } from '../seating';
import { useSettings } from '../settings';
import { useTaughtCards } from '../taughtCards';

const COULD_NOT_SAVE = expect.stringMatching(/^Could not save/);
const SETUP = setupFor({ id: 'g', roles: SEVEN_ROLES });

/** Plays one game with an undo in it, saving after each command, and gives the number of statements run. */
async function playWhileFailing(fails: (statement: number) => boolean): Promise<number> {
  const { file, disk } = await openOnSql();
  const reader = nodeRepository(file);
  const random = seededRandom(3);
  let statements = 0;
  let failed = false;
  let lastSaved: unknown = null;
  disk.beforeStatement = () => {
    if (!fails(statements++)) return;
    failed = true;
    throw new Error('The disk is full');
  };

  async function save(): Promise<void> {
    const wasBehind = failed;
    failed = false;
    await saveNow();
    if (!failed) lastSaved = recordOf(liveGame());
    if (!failed && !wasBehind) return;
    expect([useSaving.getState().unsaved, takeToasts()]).toEqual([failed, failed ? [COULD_NOT_SAVE] : []]);
    expect(await reader.readGame('g').catch(() => null)).toEqual(lastSaved);
  }

  useLiveGame.getState().begin(SETUP);
  for (let turn = 0; !isOver(); turn++) {
    await save();
    if (turn === 3) expect(useLiveGame.getState().send({ type: 'undo' })).toBeNull();
    else answerPrompt(random);
  }
  do await save();
  while (failed);
  expect(await reader.readGame('g')).toEqual(recordOf(liveGame()));
  const alive = summarize(liveGame()).players.map((player) => Number(player.alive));
  expect(columnOf(file, 'SELECT alive FROM players ORDER BY seat')).toEqual(alive);
  return statements;
}

afterEach(() => jest.useRealTimers());

describe('a whole game', () => {
  it('loses nothing when any one statement fails', async () => {
    const statements = await playWhileFailing(() => false);
    expect(statements).toBeGreaterThan(50);
    // After the first saves, each is much like the last.
    const stride = (bad: number) => (bad < 30 || bad > statements - 30 ? 1 : sized({ quick: 7, full: 1 }));
    for (let bad = 0; bad < statements; bad += stride(bad))
      await playWhileFailing((statement) => statement === bad);
  });

  it.each([
    [0, 5],
    [20, 30],
    [10, 60],
    [0, 200],
  ])('loses nothing when statements %d to %d all fail', async (first, last) => {
    expect(await playWhileFailing((statement) => statement >= first && statement <= last)).toBeGreaterThan(
      last,
    );
  });

  it('keeps a tap that comes while the last one is being written', async () => {
    const { disk } = await openOnSql();
    useLiveGame.getState().begin(SETUP);
    disk.beforeStatement = jest.fn().mockImplementationOnce(() => answerPrompt(seededRandom(1)));
    await saveNow();
    const { events } = liveGame();
    await restartStores();
    expect(events).not.toEqual([]);
    expect(liveGame().events).toEqual(events);
  });

  it('saves by itself, after the tap has returned', async () => {
    const { disk } = await openOnSql();
    const seen = jest.fn();
    const committed = new Promise((resolve) =>
      seen.mockImplementation((source) => source === 'COMMIT' && resolve(true)),
    );
    disk.beforeStatement = seen;
    useLiveGame.getState().begin(SETUP);
    expect(seen).not.toHaveBeenCalled();
    expect(await committed).toBe(true);
  });
});

describe('every kind of change', () => {
  const changes: Record<string, () => unknown> = {
    'a new deck': () => useDecks.getState().save(sampleDeck(2)),
    'a deleted deck': () => useDecks.getState().remove('d'),
    'a setting': () => useSettings.getState().update({ dayMs: 61_000 }),
    'a card limit': () => useBox.getState().update('seer', { owned: 0 }),
    'a retired role': () => useCustomRoles.getState().remove(OWL.id),
    'a taught card': () => useTaughtCards.getState().teach('code', 'seer'),
    'a forgotten person': () => forgetPerson(knownAs('Ada')!),
    'a group': () => useGroups.getState().save('club', { name: 'Club', memberIds: [] }),
    'a photo': () => useSeating.getState().setFace(1, 'bmV3'),
    'an abandoned set-up': () => useSeating.getState().discard(),
    'a deleted game': () => usePastGames.getState().remove('g'),
    'a second game': () => useLiveGame.getState().begin(setupFor({ roles: SEVEN_ROLES })),
    'a win': () => playToEnd(seededRandom(1)),
    'Delete all data': deleteAllData,
  };

  async function memory(): Promise<unknown> {
    await Promise.all([usePastGames.getState().refresh(), loadPeople()]);
    const stores = [
      useDecks,
      useSettings,
      useBox,
      useTaughtCards,
      usePeople,
      useGroups,
      useSeating,
      usePastGames,
    ];
    return [...stores.map((store) => store.getState()), useCustomRoles.getState().retired];
  }

  async function openWithSomeOfEverything() {
    const opened = await openOnSql();
    useDecks.getState().save(sampleDeck(1), 'd');
    useCustomRoles.getState().save(OWL);
    await loadPeople();
    for (const name of ['Ada', 'Ben']) addPerson(name);
    useSettings.getState().update({ sound: false });
    useLiveGame.getState().begin(SETUP);
    useSeating.getState().replace(newSeating(SETUP, 'scan', 1));
    useSeating.getState().setFace(0, 'b2xk');
    await saveNow();
    return opened;
  }

  it.each(Object.entries(changes))(
    '%s stays in memory, and is saved with the next good write',
    async (_, change) => {
      const { faults, photoFolder } = await openWithSomeOfEverything();
      const before = await memory();

      Object.assign(faults, { records: true, settings: true, photos: true });
      await change();
      expect([await saveNow(), await saveNow(), useSaving.getState().unsaved]).toEqual([false, false, true]);
      expect(takeToasts()).toContainEqual(COULD_NOT_SAVE);
      expect(await memory()).not.toEqual(before);

      Object.assign(faults, { records: false, settings: false, photos: false });
      useBox.getState().update('witch', { suggest: false });
      const wanted = await memory();
      expect([await saveNow(), useSaving.getState().unsaved]).toEqual([true, false]);
      await restartStores();
      expect(await memory()).toEqual(wanted);
      expect([...photoFolder.keys()]).toEqual(
        useSeating.getState().seating?.seats.flatMap((seat) => seat.photoId ?? []) ?? [],
      );
    },
  );

  it.each(Object.keys(changes))(
    '%s that fails says "not deleted yet" only if it was a delete',
    async (name) => {
      const { faults } = await openWithSomeOfEverything();
      Object.assign(faults, { records: true, settings: true, photos: true });
      await changes[name]!();
      await saveNow();
      expect(takeToasts().at(-1)!.includes('not deleted yet')).toBe(
        /delete|retired|forgotten|abandoned/i.test(name),
      );
    },
  );

  it('says that a game is not deleted yet while its photos are still there', async () => {
    const { faults } = await openWithSomeOfEverything();
    faults.photos = true;
    expect(await deleteAllData()).toBe(false);
    expect(takeToasts()).toEqual([expect.stringContaining('not deleted yet')]);
  });

  it.each([
    ['is lost by a force-quit at once', async () => {}, 1],
    ['is tried again by itself', () => jest.advanceTimersByTimeAsync(10_000), 2],
    [
      'is tried again on leaving the app',
      async () => {
        onAppStateChange();
        await jest.advanceTimersByTimeAsync(0);
      },
      2,
    ],
  ])('once the disk is freed, a failed save %s', async (_, whatFollows, decks) => {
    const { faults } = await openWithSomeOfEverything();
    jest.useFakeTimers();
    faults.records = true;
    changes['a new deck']!();
    await jest.advanceTimersByTimeAsync(600_000);
    expect(takeToasts()).toEqual([COULD_NOT_SAVE]);
    faults.records = false;
    await whatFollows();
    await forceQuit();
    expect(useDecks.getState().decks).toHaveLength(decks);
  });

  it('still saves the game while only photos and settings fail', async () => {
    const { faults, file } = await openWithSomeOfEverything();
    Object.assign(faults, { settings: true, photos: true });
    for (const name of ['a photo', 'a setting', 'a win']) changes[name]!();
    expect(await saveNow()).toBe(false);
    expect(await nodeRepository(file).readGame('g')).toEqual(recordOf(liveGame()));
  });

  it('reopens an unsaved game from memory after another was on the board', async () => {
    const { faults } = await openWithSomeOfEverything();
    faults.records = true;
    for (const name of ['a win', 'a second game']) changes[name]!();
    await saveNow();
    await useLiveGame.getState().open('g');
    expect(isOver()).toBe(true);
  });
});
