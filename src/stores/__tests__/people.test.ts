import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import { bytesOf, columnOf, rowsOf } from '../../../test/storage/nodeSql';
import {
  savedGame,
  setupFor,
  SEVEN_NAMES,
  SEVEN_ROLES,
  type SampleTable,
} from '../../../test/storage/samples';
import { liveGame, openOnSql, restartStores, skipNight } from '../../../test/storage/storeHarness';
import type { Command } from '../../engine';
import { inEnglish } from '../../engine/messages/render';
import { momentsOf } from '../../engine/moments';
import { directoryOf, searchPeople } from '../../engine/people/directory';
import { careerOf } from '../../engine/people/standings';
import { newSeating } from '../../engine/seating/deal';
import { saveNow } from '../../services/storage/saveQueue';
import { playerRows } from '../../services/storage/sqlite/gameRows';
import { useGroups } from '../groups';
import { readLastPlayers } from '../lastPlayers';
import { deleteAllData } from '../lifecycle';
import { useLiveGame } from '../liveGame';
import { seatedAsLastTime } from '../nextGame';
import { usePastGames } from '../pastGames';
import { addPerson, faceOf, knownAs, loadPeople, readFigures, refreshPeople, usePeople } from '../people';
import {
  erasePerson,
  forgetPerson,
  mergePeople,
  mergeProblem,
  renamePerson,
  splitPerson,
} from '../personEdits';
import { keepPhoto } from '../photos';
import { useSeating } from '../seating';

const onDay = (day: number) => `2027-01-0${day}T20:00:00.000Z`;
const send = (command: Command) => expect(useLiveGame.getState().send(command)).toBeNull();
const seatNames = () => liveGame().state.players.map(({ name }) => name);
const gamesOf = async (name: string) => careerOf(await readFigures((it) => it.rolesOf(knownAs(name)))).games;

const latecomer = (name: string): Command => ({
  type: 'join',
  after: 0,
  seat: { name, roleId: 'villager', photoId: null, cardCode: null },
});

function begin(day: number, table: Partial<SampleTable> = {}) {
  const setup = setupFor({
    id: `day-${day}`,
    startedAt: onDay(day),
    roles: SEVEN_ROLES,
    names: SEVEN_NAMES,
    ...table,
  });
  useLiveGame.getState().begin(setup);
}

function playOn(day: number, table: Partial<SampleTable> = {}) {
  begin(day, table);
  skipNight();
  send({ type: 'eliminate', player: 0, quietly: true });
}

async function everyone() {
  await sleep(1);
  await refreshPeople();
  return usePeople.getState().directory.everyone.map(({ name }) => name);
}

async function opened(saved?: Uint8Array) {
  const app = await openOnSql(saved);
  await loadPeople();
  return app;
}

describe('whoever is named in a game', () => {
  it.each(['read', 'not read yet'])('is one person from game to game, with people %s', async (state) => {
    await opened();
    playOn(1, { names: ['Zoë', 'seat 9', 'O’Neil'] });
    await restartStores();
    expect(usePeople.getState().loaded).toBe(false);
    if (state === 'read') await loadPeople();
    playOn(2, { names: ["o'neil", 'ZOE\u0308', 'Ann'] });
    await restartStores();
    expect(await everyone()).toEqual(['Ann', 'O’Neil', 'Zoë']);
    expect([await gamesOf('Zoë'), await gamesOf('Ann')]).toEqual([2, 1]);
  });

  it('follows a rename, a latecomer and their undoing, and leaves no misspelling behind', async () => {
    const { file } = await opened();
    playOn(1, { names: ['Ada', 'Ben'] });
    begin(2, { names: ['Aad', 'Ben'] });
    send({ type: 'rename', player: 0, name: 'Ada' });
    send({ type: 'rename', player: 1, name: 'Cy' });
    send(latecomer('Di'));
    expect(await everyone()).toEqual(['Ada', 'Ben', 'Cy', 'Di']);
    send({ type: 'undo' });
    expect(await everyone()).toEqual(['Ada', 'Ben', 'Cy']);
    expect(columnOf(file, 'SELECT name FROM players')).not.toContain('Di');
    send({ type: 'rename', player: 1, name: 'Ed' });
    send({ type: 'undo' });
    expect(await everyone()).toEqual(['Ada', 'Ben', 'Cy']);
  });

  it('comes back when a rename that left them no game is undone after a restart', async () => {
    await opened();
    begin(1, { names: ['Ada'] });
    send({ type: 'rename', player: 0, name: 'Cy' });
    expect(await everyone()).toEqual(['Cy']);
    await restartStores();
    send({ type: 'undo' });
    expect(await everyone()).toEqual(['Ada']);
  });

  it('stays, with no game yet, when seating them by mistake is taken back', async () => {
    await opened();
    addPerson('Priya');
    begin(1, { names: ['Ada'] });
    send(latecomer('Priya'));
    send({ type: 'undo' });
    expect(await everyone()).toEqual(['Ada', 'Priya']);
  });

  it('has the face from their latest game that still has one', async () => {
    await opened();
    playOn(1, { photoIds: ['old.jpg'] });
    playOn(2, { photoIds: ['new.jpg'] });
    await saveNow();
    playOn(3);
    const faces = [];
    for (const day of [2, 1, 3]) {
      await refreshPeople();
      faces.push(faceOf(knownAs('Ada')));
      await usePastGames.getState().remove(`day-${day}`);
    }
    expect(faces).toEqual(['new.jpg', 'old.jpg', null]);
  });

  it('is gone after Delete all data, even while that waits to be saved', async () => {
    const { faults, file } = await opened();
    playOn(1);
    useGroups.getState().save('club', { name: 'Club', memberIds: [knownAs('Ada').id] });
    await saveNow();
    faults.records = true;
    await deleteAllData();
    expect([await everyone(), useGroups.getState().groups.size]).toEqual([[], 0]);
    faults.records = false;
    await saveNow();
    expect(bytesOf(file).toString('latin1')).not.toMatch(/Ada|Club/);
  });
});

it('tells namesakes apart, and lets them sit at one table', async () => {
  await opened();
  for (const name of ['Sam', ' sam ', 'Bartholomew Woolsley', 'Bartholomew Woolsley']) addPerson(name);
  expect(await everyone()).toEqual(['Bartholomew Woolsl 2', 'Bartholomew Woolsley', 'Sam', 'sam 2']);
  playOn(1, { names: ['Sam', 'sam 2'] });
  expect([await gamesOf('Sam'), await gamesOf('Sam 2')]).toEqual([1, 1]);
  expect(inEnglish(await mergeProblem(knownAs('Sam'), knownAs('Sam 2')))).toMatch(/two people/);
  const refusals = ['SAM', ' \u200b', 'Seat 4', 'x'.repeat(21)].map(
    (name) => renamePerson(knownAs('Sam 2'), name).key,
  );
  expect(refusals).toEqual([
    'people.nameTaken',
    'people.nameMissing',
    'people.nameMissing',
    'seating.nameTooLong',
  ]);
});

it('gives a namesake the games that were taken for another’s, with their face, a running game too', async () => {
  await opened();
  playOn(1, { names: ['Sam', 'Ben'], photoIds: ['first.jpg'] });
  playOn(2, { names: ['Sam', 'Ben'], photoIds: ['second.jpg'] });
  await saveNow();
  playOn(3, { names: ['Sam', 'Ben'] });
  begin(4, { names: ['Ada', 'Ben'] });
  send({ type: 'rename', player: 2, name: 'Sam' });
  skipNight();
  send({ type: 'eliminate', player: 0, quietly: true });
  begin(5, { names: ['Ada', 'Ben'] });
  skipNight();
  send(latecomer('Sam'));

  expect(await splitPerson(knownAs('Sam'), ['day-2', 'day-4', 'day-5'])).toBe(3);
  expect(['Sam', 'Sam 2'].map((name) => faceOf(knownAs(name)))).toEqual(['first.jpg', 'second.jpg']);
  send({ type: 'eliminate', player: 0, quietly: true });
  await restartStores();
  expect(await everyone()).toEqual(['Ada', 'Ben', 'Sam', 'Sam 2']);
  expect(await Promise.all(['Sam', 'Sam 2', 'Ben'].map(gamesOf))).toEqual([2, 3, 5]);
  await useLiveGame.getState().open('day-4');
  expect(liveGame().state.players[2]).toMatchObject({ name: 'Sam', personId: knownAs('Sam 2').id });
});

it('keeps tonight’s seating and new faces when one more is ticked, and else seats them as last time', async () => {
  await opened();
  playOn(1);
  const seated = async (names: string[]) =>
    (await seatedAsLastTime(names.map(knownAs))).map(({ name, photoId }) => photoId ?? name);
  const { seats } = setupFor({ roles: SEVEN_ROLES, names: ['Cy', 'Ada', 'Ben'], photoIds: ['cy.jpg'] });
  useSeating.getState().replace(newSeating(liveGame().setup, 'quick', 1, seats.slice(0, 3)));
  expect(await seated(['Di', 'Ada', 'Ben', 'Cy'])).toEqual(['cy.jpg', 'Ada', 'Ben', 'Di']);
  expect(await seated(['Gus', 'Ed', 'Di', 'Ben'])).toEqual(['Ben', 'Di', 'Ed', 'Gus']);
});

it('makes sense of restored records, and finds people whatever their accents', () => {
  const { everyone: people, byId } = directoryOf(
    new Map([
      ['c', { name: 'Zoë', mergedIds: [] }],
      ['b', { name: 'Zoe', mergedIds: ['a'] }],
      ['a', { name: 'Zoë', mergedIds: ['b'] }],
      ['d', { name: 'Émile', mergedIds: [] }],
    ]),
  );
  expect(people.map(({ name, ids }) => `${name}: ${ids}`)).toEqual(['Émile: d', 'Zoë: a,b', 'Zoë 2: c']);
  expect(searchPeople(people, ' EMI')).toEqual([byId.get('d')]);
});

it('carries a new name and a merge into the set-up, the next game and the figures', async () => {
  await opened();
  playOn(1, { names: ['Liz', 'Ben'] });
  playOn(2, { names: ['Beth', 'Ben'] });
  useSeating.getState().replace(newSeating(liveGame().setup, 'quick', 1, liveGame().setup.seats.slice(0, 2)));
  expect(await mergeProblem(knownAs('Liz'), knownAs('Beth'))).toBeNull();
  mergePeople(knownAs('Liz'), knownAs('Beth'));
  expect(renamePerson(knownAs('Liz'), 'Elizabeth')).toBeNull();
  await restartStores();
  expect(useSeating.getState().seating.seats[0].name).toBe('Elizabeth');
  expect((await readLastPlayers())[0].name).toBe('Elizabeth');
  expect([await everyone(), await gamesOf('Elizabeth')]).toEqual([['Ben', 'Elizabeth'], 2]);
});

describe('forgetting a person', () => {
  it('leaves past games as they were, unless asked', async () => {
    await opened();
    playOn(1);
    forgetPerson(knownAs('Ada'));
    await restartStores();
    await useLiveGame.getState().open('day-1');
    expect([seatNames(), await everyone()]).toEqual([SEVEN_NAMES, SEVEN_NAMES.slice(1)]);
  });

  it.each(['rename forget', 'forget rename', 'rename forget restart', 'forget restart rename restart'])(
    'outlasts the undoing of a rename, after: %s',
    async (order) => {
      await opened();
      begin(1, { names: ['Ada'] });
      begin(2, { names: ['Ada', 'Ben'] });
      const steps = {
        rename: () => send({ type: 'rename', player: 0, name: 'Cy' }),
        forget: () => forgetPerson(knownAs('Ada')),
        restart: restartStores,
      };
      for (const step of order.split(' ')) {
        await steps[step]();
        await sleep(1);
      }
      send({ type: 'undo' });
      expect([seatNames()[0], await everyone()]).toEqual(['Ada', ['Ben']]);
    },
  );

  it.each(['saved', 'waiting'])('can leave no trace in %s games, which still open', async (state) => {
    const { file, faults, photoFolder } = await opened();
    faults.records = state === 'waiting';
    const photoIds = [keepPhoto('emVi'), keepPhoto('YmVu')];
    playOn(1, { names: ['Zebedee', 'Ben', 'Seat 1'], photoIds });
    playOn(2, { names: ['Stranger'], photoIds });
    begin(3, { names: ['Zebedee'] });
    send({ type: 'rename', player: 0, name: 'Cy' });
    begin(4, { names: ['Ben'] });
    send(latecomer('Zebbedee'));
    send({ type: 'rename', player: 7, name: 'Zebedee' });
    send({ type: 'note', player: null, text: 'ZEBEDEE’s lying, says Ben (zebedee!)' });
    useSeating
      .getState()
      .replace(
        newSeating(
          liveGame().setup,
          'scan',
          1,
          setupFor({ roles: ['seer'], names: ['Zebedee'], photoIds }).seats,
        ),
      );
    await everyone();

    expect(await erasePerson(knownAs('Zebedee'))).toBe(0);
    expect(liveGame().events.at(-1).fact.text).toBe('Seat 8’s lying, says Ben (Seat 8!)');
    faults.records = false;
    send({ type: 'undo' });
    await restartStores();
    expect(liveGame().setup.id).toBe('day-4');
    const firstSeats = [];
    for (const day of [1, 2, 3]) {
      expect(await useLiveGame.getState().open(`day-${day}`)).toBe(true);
      firstSeats.push(seatNames()[0]);
    }
    expect(firstSeats).toEqual(['Seat 2', 'Stranger', 'Cy']);
    expect([await everyone(), [...photoFolder.keys()]]).toEqual([['Ben', 'Cy', 'Stranger'], [photoIds[1]]]);
    expect(bytesOf(file).toString('latin1')).not.toMatch(/zebb?edee/i);
  });

  it('tells of a damaged game, which it can’t change', async () => {
    const { file } = await opened();
    for (const day of [1, 2]) playOn(day);
    await saveNow();
    file.run("UPDATE games SET setupChecksum = 0 WHERE id = 'day-1'");
    expect(await erasePerson(knownAs('Ada'))).toBe(1);
  });
});

it('makes people of format 1’s players, with the rows that a save would write, and can erase them', async () => {
  const { file } = await opened(gunzipSync(readFileSync('test/storage/formats/format-1-games.sqlite.gz')));
  const named = columnOf(file, "SELECT DISTINCT name FROM players WHERE name NOT GLOB 'Seat [0-9]*'");
  expect(new Set(await everyone())).toEqual(new Set(named));
  const ids = columnOf(file, 'SELECT id FROM games');
  const kindsOfMoment = new Set();
  for (const id of ids) {
    await useLiveGame.getState().open(id);
    const rows = rowsOf(file, 'SELECT * FROM players WHERE gameId = ? ORDER BY seat', [id]);
    expect(rows).toMatchObject(playerRows(savedGame(liveGame())));
    expect(rows.map(({ personId }) => personId)).toEqual(rows.map(({ name }) => knownAs(name)?.id ?? null));
    if (liveGame().state.wins) for (const { title } of momentsOf(liveGame())) kindsOfMoment.add(title.key);
  }
  expect(kindsOfMoment.size).toBeGreaterThan(3);
  expect(await erasePerson(knownAs('Seerat'))).toBe(0);
  await restartStores();
  for (const id of ids) expect(await useLiveGame.getState().open(id)).toBe(true);
  expect(bytesOf(file).includes('Seerat')).toBe(false);
}, 60_000);
