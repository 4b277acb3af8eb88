import { botAnswer, botMeddling } from '../../../scripts/playtest/bot';
import { rowsOf } from '../../../test/storage/nodeSql';
import { setupFor, SEVEN_NAMES, SEVEN_ROLES } from '../../../test/storage/samples';
import { isOver, liveGame, openOnSql, skipNight } from '../../../test/storage/storeHarness';
import { viewFor, type Game } from '../../engine';
import { careerOf, standingsOf, unluckiest } from '../../engine/people/standings';
import { seededRandom, shuffled } from '../../engine/random';
import { saveNow } from '../../services/storage/saveQueue';
import { useLiveGame } from '../liveGame';
import { usePastGames } from '../pastGames';
import { addPerson, knownAs, loadPeople, readFigures, refreshPeople, usePeople } from '../people';

const NAMES = [...SEVEN_NAMES, 'Hal', 'Ivy', 'Jo', 'Kit', 'Lu'];
const ROLES = ['werewolf', 'seer', 'witch', 'hunter', 'cursed', 'tanner', 'cupid', 'villager'];
const onDay = (day: number) => new Date(Date.UTC(2027, 0, day, 20)).toISOString();

async function standings(names: string[] | null, since = '') {
  const { games, tallies } = await readFigures((figures) =>
    figures.tallies(names && names.map(knownAs), since),
  );
  return { games, places: standingsOf(tallies, usePeople.getState().directory) };
}

/** Each name's wins and games, from what Game Over shows. */
function countedByHand(games: Game[]) {
  const count = {};
  for (const { ending, tiles } of games.map((game) => viewFor(game, 'moderator'))) {
    if (!ending?.winner) continue;
    for (const { id, name } of tiles.filter((tile) => NAMES.includes(tile.name))) {
      const [wins, played] = count[name] ?? [0, 0];
      count[name] = [wins + Number(ending.wins.some(({ players }) => players.includes(id))), played + 1];
    }
  }
  return count;
}

/** The first name is the wolf's, and the second dies first. */
function playOn(day: number, names: string[]) {
  const { begin, send } = useLiveGame.getState();
  begin(setupFor({ id: `day-${day}`, startedAt: onDay(day), roles: SEVEN_ROLES, names }));
  skipNight();
  send({ type: 'sendHome', player: 6, quietly: true });
  for (const player of [1, 0]) send({ type: 'eliminate', player, quietly: true });
}

it('follows corrections, rewinds, reopened and deleted games, whether or not they have been saved', async () => {
  const { faults } = await openOnSql();
  await loadPeople();
  const random = seededRandom(7);
  const games = new Map<string, Game>();
  const { begin, send, open, reopen } = useLiveGame.getState();
  let mostGames = 0;

  for (let turn = 0; turn < 50; turn++) {
    const old = shuffled([...games.keys()], random)[0];
    const move = old ? random(6) : 0;
    if (move === 5) {
      await usePastGames.getState().remove(old);
      games.delete(old);
    } else {
      if (move < 3)
        begin(
          setupFor({
            roles: shuffled(ROLES, random),
            names: shuffled(NAMES, random),
            startedAt: onDay(turn),
          }),
        );
      else {
        await open(old);
        reopen();
        send({ type: 'undo' });
      }
      for (let taps = random(8) * 40; taps > 0 && !isOver(); taps--)
        send((random(12) === 0 ? botMeddling : botAnswer)(liveGame(), random));
      games.set(liveGame().setup.id, liveGame());
    }
    faults.records = random(2) === 0;
    await saveNow();

    const { places, games: counted } = await standings(null);
    const named = places.filter(({ person }) => NAMES.includes(person.name));
    expect(Object.fromEntries(named.map((it) => [it.person.name, [it.wins, it.games]]))).toEqual(
      countedByHand([...games.values()]),
    );
    expect(counted).toBe([...games.values()].filter(({ state }) => state.wins).length);
    for (const { person, wins, games: played, firstDeaths } of named.slice(0, 1)) {
      const career = careerOf(await readFigures((figures) => figures.rolesOf(person)));
      expect(career).toMatchObject({ wins, games: played, firstDeaths });
    }
    mostGames = Math.max(mostGames, counted);
  }
  expect(mostGames).toBeGreaterThan(8);
}, 60_000);

it('counts for a group only its members in its own games, and for an evening its guests too', async () => {
  await openOnSql();
  await loadPeople();
  const family = ['Mum', 'Ada', 'Dad', 'Gran', 'Pop', 'Sis', 'Bro'];
  playOn(1, SEVEN_NAMES);
  playOn(2, family);
  await saveNow();
  playOn(3, ['Cy', 'Ben', 'Ada', 'Di', 'Guest']);

  const shown = ({ places }) =>
    places.map(({ place, person, wins, games }) => `${place} ${person.name} ${wins}/${games}`);
  const club = await standings(SEVEN_NAMES.slice(0, 5));
  expect([club.games, shown(club)]).toEqual([
    2,
    ['1 Ben 2/2', '1 Di 2/2', '3 Ed 1/1', '4 Ada 1/2', '4 Cy 1/2'],
  ]);
  expect(shown(await standings(null, onDay(3)))).toEqual([
    '1 Ada 1/1',
    '1 Ben 1/1',
    '1 Di 1/1',
    '1 Guest 1/1',
    '5 Cy 0/1',
  ]);
  expect(shown(await standings(SEVEN_NAMES.slice(0, 5), onDay(2)))).toEqual(
    shown(await standings(null, onDay(3))),
  );
  expect(unluckiest(club.places).map(({ person, firstDeaths }) => [person.name, firstDeaths])).toEqual([
    ['Ben', 2],
  ]);
  expect(await readFigures((figures) => figures.latestResults(family.map(knownAs), 12))).toEqual([
    { winner: 'village', startedAt: onDay(2) },
  ]);
  expect(careerOf(await readFigures((figures) => figures.rolesOf(knownAs('Gus')))).firstDeaths).toBe(0);
  expect(careerOf(await readFigures((figures) => figures.rolesOf(knownAs('Ada'))))).toMatchObject({
    games: 3,
    sides: [
      { team: 'village', games: 2, wins: 2 },
      { team: 'werewolf', games: 1, wins: 0 },
    ],
    roles: expect.arrayContaining(['werewolf', 'seer', 'bodyguard'].map((roleId) => ({ roleId, count: 1 }))),
  });
});

it('reads no event for a figure, and goes through no table', async () => {
  const { file, disk } = await openOnSql();
  await loadPeople();
  addPerson('Ada');
  playOn(1, SEVEN_NAMES);
  await saveNow();
  const steps: string[] = [];
  disk.beforeStatement = (source, params) =>
    steps.push(...rowsOf(file, `EXPLAIN QUERY PLAN ${source}`, params).map(({ detail }) => detail));
  await refreshPeople();
  await readFigures(async (figures) => {
    await figures.rolesOf(knownAs('Ada'));
    for (const circle of [null, SEVEN_NAMES.map(knownAs)])
      await Promise.all([
        figures.tallies(circle, ''),
        figures.latestResults(circle, 12),
        figures.lastTable(circle),
      ]);
  });
  const reads = steps.filter((step) => /^(SCAN|SEARCH) (games|players|events)\b/.test(step));
  expect(reads.length).toBeGreaterThan(15);
  expect(reads.filter((step) => /events|AUTOMATIC|^SCAN(?!.*INDEX)/.test(step))).toEqual([]);
});
