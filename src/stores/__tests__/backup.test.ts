import {
  answerPrompt,
  liveGame,
  playToEnd,
  restartStores,
  takeToasts,
} from '../../../test/storage/storeHarness';
import fc from 'fast-check';
import { outside } from '../../../test/storage/backupFiles';
import {
  begin,
  emptyPhone,
  everythingOn,
  fullPhone,
  playOn,
  restore,
  save,
  setUp,
  step,
  textsOfFile,
} from '../../../test/storage/backups';
import { columnOf } from '../../../test/storage/nodeSql';
import { OWL, recordOf, sampleDeck, SEVEN_NAMES, SEVEN_ROLES } from '../../../test/storage/samples';
import { ROLES } from '../../data/catalog';
import { seededRandom } from '../../engine/random';
import { services } from '../../services';
import { saveNow } from '../../services/storage/saveQueue';
import { DEFAULT_SETTINGS } from '../../services/storage/settings';
import { RECORD_KINDS } from '../../services/storage/sqlite/keyValueRecords';
import {
  chooseSettings,
  closeBackupStep,
  previewBackup,
  restoreBackup,
  saveBackup,
  useBackup,
} from '../backup';
import { useBox } from '../box';
import { useBuilder } from '../builder';
import { deleteCustomRole } from '../customRoleEdits';
import { useCustomRoles } from '../customRoles';
import { useDecks } from '../decks';
import { useGroups } from '../groups';
import { deleteAllData } from '../lifecycle';
import { useLiveGame } from '../liveGame';
import { usePastGames } from '../pastGames';
import { addPerson, knownAs, loadPeople, readFigures, usePeople } from '../people';
import { erasePerson, forgetPerson, mergePeople, renamePerson } from '../personEdits';
import { keepPhoto } from '../photos';
import { useSeating } from '../seating';
import { useSettings } from '../settings';
import { useTaughtCards } from '../taughtCards';

const namesOf = (things) => [...things].map(({ name }) => name).sort();
const everyone = () => namesOf(usePeople.getState().directory.everyone);
const gamesOf = async (name: string) =>
  (await readFigures((figures) => figures.seatsOf(knownAs(name)))).length;
const counts = (contents) => Object.fromEntries(Object.entries(contents).filter(([, count]) => count));

/** Calls `act` once, when this work is so far on. */
function at(work: string, percent: number, act: () => void) {
  const stop = useBackup.subscribe((now) => {
    if (now.step.work !== work || !(now.step.percent >= percent)) return;
    stop();
    act();
  });
}

describe('a round trip', () => {
  it('brings back every table, every kind of record, the settings and the faces', async () => {
    const phone = await fullPhone();
    const before = everythingOn(phone);
    // A new table or kind of record fails here until `fullPhone` has one, and below until it is restored.
    expect(Object.keys(before.tables).filter((table) => before.tables[table].length === 0)).toEqual([]);
    const kinds = columnOf(phone.file, 'SELECT kind FROM keyValueRecords');
    expect(RECORD_KINDS.filter((kind) => !kinds.includes(kind))).toEqual(['reported']);

    const { contents } = await save();
    expect(contents).toMatchObject({ decks: 2, games: 2, people: 8, faces: 3, seating: 1 });
    const newPhone = await emptyPhone();
    expect(await restore()).toEqual({ kind: 'restored', added: contents, withSettings: true, leftOut: 0 });
    expect(everythingOn(newPhone)).toEqual(before);
    expect(usePastGames.getState().games).toHaveLength(2);
    expect(await services().scratchDatabase.exists()).toBe(false);
  });

  const name = fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 8 }).map((text) => `N${text}`),
    fc.constantFrom("'); DROP TABLE--", '../../faces', '"\\', '{count}', 'constructor'),
  );
  const others = ROLES.map(({ id }) => id).filter((id) => !SEVEN_ROLES.includes(id));
  const roles = fc.shuffledSubarray(others, { maxLength: 6 }).map((more) => [...SEVEN_ROLES, ...more]);
  const some = (item, maxLength = 3) => fc.array(item, { maxLength });
  const table = fc.record({
    roles,
    names: some(name, 7).map((names) => names.map((text, seat) => `${seat}${text}`)),
    mode: fc.constantFrom('quick', 'noCards', 'rollCall'),
    faces: some(fc.base64String({ minLength: 4 })),
  });
  const switches = Object.keys(DEFAULT_SETTINGS).filter((key) => typeof DEFAULT_SETTINGS[key] === 'boolean');
  const store = fc.record({
    decks: some(fc.record({ name, roleIds: roles })),
    games: some(fc.record({ table, moves: fc.nat(120), seed: fc.nat() })),
    seating: fc.option(table),
    groups: some(fc.record({ name, members: some(name) })),
    codes: fc.uniqueArray(fc.string({ unit: 'binary' }), { maxLength: 3 }),
    owned: fc.option(fc.nat(99)),
    role: fc.constantFrom('none', 'save', 'retire'),
    settings: fc.record({
      ...Object.fromEntries(switches.map((key) => [key, fc.boolean()])),
      dayMs: fc.integer({ min: 5000, max: 3_600_000 }),
    }),
  });

  it('brings back a random store, and a second restore adds nothing', async () => {
    const withPhotos = ({ faces, ...rest }) => ({ ...rest, photoIds: faces.map(keepPhoto) });
    const property = fc.asyncProperty(store, async (drawn) => {
      const phone = await emptyPhone();
      useCustomRoles.getState()[drawn.role]?.(OWL);
      drawn.decks.forEach((deck, number) => useDecks.getState().save(sampleDeck(number, deck)));
      drawn.codes.forEach((code) => useTaughtCards.getState().teach(code, 'seer'));
      useBox.getState().update('villager', { owned: drawn.owned });
      useSettings.getState().update(drawn.settings);
      for (const [id, group] of drawn.groups.entries())
        useGroups.getState().save(`${id}`, { ...group, memberIds: group.members.map((it) => addPerson(it)) });
      for (const game of drawn.games) {
        begin(withPhotos(game.table));
        playOn(game.moves, game.seed);
      }
      if (drawn.seating) setUp(withPhotos(drawn.seating));
      await restartStores();
      await loadPeople();
      await saveNow();
      const before = everythingOn(phone);

      await save();
      await deleteAllData();
      expect(await restore()).toMatchObject({ kind: 'restored', leftOut: 0 });
      expect(everythingOn(phone)).toEqual(before);
      expect(counts((await restore()).added)).toEqual({});
      await restartStores();
      await loadPeople();
      expect([everythingOn(phone), takeToasts()]).toEqual([before, []]);
    });
    await fc.assert(property, { seed: 1, numRuns: 15, endOnFailure: true });
  });

  it('leaves faces out unless they are ticked, and then points to none that is missing', async () => {
    const old = await fullPhone();
    await save(false);
    const texts = await textsOfFile();
    expect([...old.photoFolder.values()].filter((face) => texts.includes(face))).toEqual([]);
    const phone = await emptyPhone();
    await restore();
    expect(JSON.stringify(everythingOn(phone))).not.toContain('.jpg');
  });

  it('moves its progress forward to the end, and starts once on a double tap', async () => {
    await fullPhone();
    const seen = { saving: [], checking: [], restoring: [] };
    const stop = useBackup.subscribe((now) => seen[now.step.work]?.push(now.step.percent));
    await Promise.all([saveBackup({ withFaces: true }), saveBackup({ withFaces: true })]);
    closeBackupStep();
    await emptyPhone();
    await Promise.all([previewBackup(), previewBackup()]);
    await Promise.all([restoreBackup(), restoreBackup()]);
    closeBackupStep();
    stop();
    for (const percents of Object.values(seen)) {
      expect(percents).toEqual([...new Set(percents)].sort((a, b) => a - b));
      expect([percents[0], percents.length > 5, percents.at(-1)]).toEqual([0, true, 100]);
    }
  });
});

describe('restoring onto the same phone', () => {
  it('keeps what was changed since, and brings back what was deleted, with no second copy of a face', async () => {
    const phone = await fullPhone();
    await save();
    useDecks.getState().save(sampleDeck(5, { name: 'Saturday' }), 'friday');
    useDecks.getState().remove('owls');
    deleteCustomRole(OWL.id);
    useTaughtCards.getState().teach('00\u000042', 'witch');
    await usePastGames.getState().remove('finished');
    playToEnd(seededRandom(2));
    const played = recordOf(liveGame());

    expect(counts((await restore()).added)).toEqual({ decks: 1, games: 1 });
    await restartStores();
    expect(useDecks.getState().decks).toMatchObject([
      { name: 'Saturday' },
      { name: 'Owls', requiredRoleIds: [] },
    ]);
    expect([...useTaughtCards.getState().cards.values()]).toEqual(['witch']);
    expect(columnOf(phone.file, 'SELECT kind FROM keyValueRecords')).not.toContain('viewpoints');
    await useLiveGame.getState().open('running');
    expect([recordOf(liveGame()), phone.photoFolder.size]).toEqual([played, 3]);
  });

  it('brings back who was forgotten, but not who was erased, merged or renamed', async () => {
    const phone = await fullPhone();
    addPerson('Adda');
    await save();
    forgetPerson(knownAs('Ben'));
    await erasePerson(knownAs('Fay'));
    mergePeople(knownAs('Ada'), knownAs('Adda'));
    renamePerson(knownAs('Cy'), 'Ben');
    await restore();
    expect(everyone()).toEqual(['Ada', 'Ben', 'Ben 2', 'Di', 'Ed', 'Gus', 'Hal']);
    expect([await gamesOf('Ben'), await gamesOf('Ben 2')]).toEqual([2, 2]);
    expect(JSON.stringify(everythingOn(phone))).not.toContain('Fay');
  });

  it('brings back no set-up once a game has begun since, and settings only when asked', async () => {
    await fullPhone();
    await save();
    useSeating.getState().discard();
    begin({ startedAt: new Date(Date.now() + 1000).toISOString() });
    useSettings.getState().update({ dayMs: DEFAULT_SETTINGS.dayMs, ownedSetIds: ['base', 'pro'] });
    await restore();
    expect([useSeating.getState().seating, useSettings.getState().dayMs]).toEqual([
      null,
      DEFAULT_SETTINGS.dayMs,
    ]);

    await previewBackup();
    chooseSettings(true);
    await restoreBackup();
    closeBackupStep();
    expect(useSettings.getState()).toMatchObject({ dayMs: 90_000, ownedSetIds: ['base', 'pro'] });
  });

  it('mends the rows that were damaged since', async () => {
    const phone = await fullPhone();
    const before = everythingOn(phone);
    await save();
    phone.file.run(
      `DELETE FROM events WHERE gameId = 'finished' AND seq = 3; UPDATE decks SET roleIds = '['`,
    );
    expect(counts((await restore()).added)).toEqual({ decks: 2, games: 1 });
    expect(everythingOn(phone)).toEqual(before);
  });
});

describe('restoring onto a new phone that is in use', () => {
  it('takes a name for the same person, and gives other namesakes names of their own', async () => {
    await fullPhone();
    await save();
    await emptyPhone();
    useDecks.getState().save(sampleDeck(1, { name: 'friday', roleIds: SEVEN_ROLES }));
    useDecks.getState().save(sampleDeck(2, { name: 'OWLS' }));
    useCustomRoles.getState().save({ ...OWL, id: 'another-owl' });
    useGroups.getState().save('another-club', { name: 'Club', memberIds: [] });
    begin({ names: ['ada', 'Zoe'] });

    await restore();
    expect(counts((await restore()).added)).toEqual({});
    expect(namesOf(useDecks.getState().decks)).toEqual(['OWLS', 'Owls copy', 'friday']);
    expect(namesOf(useCustomRoles.getState().roles)).toEqual(['Night Owl', 'Night Owl 2']);
    expect(namesOf(useGroups.getState().groups.values())).toEqual(['Club', 'Club 2']);
    expect(everyone()).toEqual([...SEVEN_NAMES.slice(1), 'Hal', 'Zoe', 'ada']);
    expect(await gamesOf('Ada')).toBe(3);
  });

  it('loses nothing of the running game, the set-up, a draft, or what changes meanwhile', async () => {
    const old = await fullPhone();
    old.file.run(`UPDATE games SET playedAt = '2999-01-01T00:00:00.000Z'`);
    await save();
    await emptyPhone();
    begin({ id: 'tonight' });
    setUp({ names: ['Zoe'] });
    useBuilder.getState().pin('seer', 1);
    const underWay = () => [liveGame(), useSeating.getState().seating, useBuilder.getState().draft];
    const before = underWay();
    at('restoring', 30, () => useTaughtCards.getState().teach('meanwhile', 'witch'));

    await restore();
    expect(underWay()).toEqual(before);
    expect(useTaughtCards.getState().cards.size).toBe(2);
    await restartStores();
    expect([recordOf(liveGame()), useTaughtCards.getState().cards.size]).toEqual([recordOf(before[0]), 2]);
  });
});

describe('when something goes wrong', () => {
  it('a phone with damaged rows makes a backup that restores all the rest', async () => {
    const { file, photoFolder } = await fullPhone();
    file.run(`
      UPDATE events SET fact = x'ff00' WHERE gameId = 'finished' AND seq = 2;
      UPDATE events SET fact = hex(zeroblob(2100000)) WHERE gameId = 'finished' AND seq = 5;
      UPDATE decks SET roleIds = '[' WHERE id = 'friday';
      UPDATE keyValueRecords SET value = '7' WHERE kind = 'groups'`);
    photoFolder.delete([...photoFolder.keys()][0]);
    await save();
    await emptyPhone();
    expect(await restore()).toMatchObject({ added: { decks: 1, games: 1, groups: 0, faces: 2 }, leftOut: 3 });
    await restartStores();
    expect([liveGame().setup.id, takeToasts()]).toEqual(['running', []]);
  });

  it('a disk that fails at any statement or photo of a restore leaves the phone as it was', async () => {
    await fullPhone();
    await save();
    const phone = await emptyPhone();
    const before = everythingOn(phone);
    const savePhoto = jest.spyOn(services().photos, 'save');
    savePhoto.mockImplementationOnce(async (id) => void phone.photoFolder.set(id, 'the first face'));
    savePhoto.mockRejectedValueOnce(new Error('The disk is full'));

    let failures = 0;
    while ((await restore()).kind === 'refused') {
      expect([failures, everythingOn(phone)]).toEqual([failures, before]);
      expect(await services().scratchDatabase.exists()).toBe(false);
      let left = failures++;
      phone.disk.beforeStatement = () => {
        if (step().work === 'restoring' && left-- === 0) throw new Error('The disk is full');
      };
    }
    expect(failures).toBeGreaterThan(60);
    expect([phone.photoFolder.size, columnOf(phone.file, 'SELECT id FROM games').length]).toEqual([3, 2]);
  });

  it('Cancel leaves no file, and nothing of a restore', async () => {
    await fullPhone();
    at('saving', 50, closeBackupStep);
    expect([await save(), outside.file]).toEqual([{ kind: 'idle' }, null]);
    await save();
    const phone = await emptyPhone();
    const before = everythingOn(phone);
    at('restoring', 88, closeBackupStep);
    expect([await restore(), everythingOn(phone)]).toEqual([{ kind: 'idle' }, before]);
  });

  it('neither starts while a change can’t be saved, and the change is kept', async () => {
    const { faults } = await fullPhone();
    await save();
    faults.records = true;
    answerPrompt(seededRandom(1));
    const played = recordOf(liveGame());
    expect([(await restore()).refusal, (await save()).refusal]).toEqual(['unsavedChanges', 'unsavedChanges']);
    expect(outside.file).toBeNull();
    faults.records = false;
    await save();
    await restartStores();
    expect(recordOf(liveGame())).toEqual(played);
  });
});
