import { gameOf } from '../../../../test/games';
import { inEnglish } from '../../messages/render';
import { MAX_NAME_LENGTH, nameKey, seatName } from '../../names';
import {
  directoryOf,
  freeName,
  groupOfTable,
  peopleOf,
  personNamed,
  searchPeople,
  toggled,
  unusableName,
} from '../directory';
import { withoutPerson } from '../erasure';
import { playedBy } from '../split';
import { careerOf, standingsOf, unluckiest } from '../standings';

/** Each entry is a name, and then the ids that were merged into it. */
const directoryWith = (entries) =>
  directoryOf(
    new Map(Object.entries(entries).map(([id, [name, ...mergedIds]]) => [id, { name, mergedIds }])),
  );
const namesOf = (people) => people.map(({ name }) => name);
const FOUR = directoryWith({ a: ['Zoe'], b: ['Émile'], c: ['Flo', 'old'], d: ['ann'] });
const FLO = FOUR.byId.get('c');

describe('the directory', () => {
  test('runs from A to Z, and is searched whatever the case and accents', () => {
    expect(namesOf(searchPeople(FOUR.everyone, ' '))).toEqual(['ann', 'Émile', 'Flo', 'Zoe']);
    expect(namesOf(searchPeople(FOUR.everyone, 'É'))).toEqual(['Émile', 'Zoe']);
    expect(personNamed(FOUR, ' FLO')).toEqual({ id: 'c', name: 'Flo', ids: ['c', 'old'] });
    expect(namesOf(peopleOf(FOUR, ['old', 'gone', 'a', 'c']))).toEqual(['Flo', 'Zoe']);
  });

  test('numbers namesakes, and gives each id to one person, in whatever order they are stored', () => {
    const entries = Object.entries({
      a: ['Sam'],
      b: ['sam'],
      c: ['Sam 2'],
      d: ['Di'],
      e: ['Ed', 'd'],
      f: ['Jo', 'd'],
    });
    for (const stored of [entries, [...entries].reverse()]) {
      const { everyone } = directoryWith(Object.fromEntries(stored));
      expect(everyone.map(({ name, ids }) => `${name}: ${ids}`)).toEqual([
        'Ed: e,d',
        'Jo: f',
        'Sam: a',
        'Sam 2: c',
        'sam 3: b',
      ]);
    }
  });

  test('cuts a long name to make room for its number, and refuses a blank one', () => {
    const stem = 'x'.repeat(MAX_NAME_LENGTH - 3);
    expect(freeName(`${stem} yz`, new Set([nameKey(`${stem} yz`)]))).toBe(`${stem} 2`);
    expect(inEnglish(unusableName(' '))).toMatch(/name/);
    expect(unusableName('Sam')).toBeNull();
  });

  test('a person is ticked by their own id, and unticked by any', () => {
    expect(toggled(['a'], FLO)).toEqual(['a', 'c']);
    expect(toggled(['old', 'a'], FLO)).toEqual(['a']);
  });

  test('a table belongs to the smallest group that holds most of it', () => {
    const groups = new Map([
      ['three', { memberIds: ['a', 'b', 'c'] }],
      ['two', { memberIds: ['a', 'b'] }],
      ['one', { memberIds: ['a'] }],
    ]);
    const tables = [
      ['a', 'b', 'd'],
      ['a', 'b', 'old'],
      ['a', 'd'],
    ];
    expect(tables.map((table) => groupOfTable(groups, table, FOUR))).toEqual(['two', 'three', null]);
    expect(groupOfTable(new Map(), ['a'], FOUR)).toBeNull();
  });
});

describe('standings', () => {
  const tally = (personId, wins, games, firstDeaths = 0) => ({ personId, wins, games, firstDeaths });

  test('go by wins and then by fewer games, and equal records share a place', () => {
    const tallies = [tally('a', 2, 3), tally('b', 2, 4), tally('c', 1, 1, 1), tally('old', 1, 2, 1)];
    const rows = standingsOf(tallies, FOUR).map((row) => [row.place, row.person.name, row.firstDeaths]);
    expect(rows).toEqual([
      [1, 'Flo', 2],
      [1, 'Zoe', 0],
      [3, 'Émile', 0],
    ]);
  });

  test.each([
    [[0, 0], 0],
    [[1, 2], 1],
    [[2, 2, 2, 1], 3],
    [[1, 1, 1, 1], 0],
  ])('first deaths of %j single out %i', (deaths, count) => {
    expect(unluckiest(deaths.map((firstDeaths) => ({ firstDeaths })))).toHaveLength(count);
  });

  test('a career counts both the card that was dealt and the one that it became', () => {
    const won = { games: 1, wins: 1, firstDeaths: 0, team: 'werewolf' };
    const lost = { games: 2, wins: 0, firstDeaths: 1, team: null };
    expect(
      careerOf([
        { ...won, dealtRoleId: 'drunk', roleId: 'werewolf' },
        { ...lost, dealtRoleId: null, roleId: 'werewolf' },
      ]),
    ).toEqual({
      games: 3,
      wins: 1,
      firstDeaths: 1,
      sides: [won],
      roles: [
        { roleId: 'werewolf', count: 3 },
        { roleId: 'drunk', count: 1 },
      ],
    });
  });
});

describe('a person’s part in a game', () => {
  const SAM = { id: 'sam', name: 'Sam', ids: ['sam'] };
  const seat = (name, personId, photoId = null) => ({
    name,
    personId,
    photoId,
    roleId: 'villager',
    cardCode: null,
  });
  const seats = [
    { ...seat('Sam K', 'k', 'k.jpg'), roleId: 'werewolf' },
    seat('S. O’Neil', 'sam', 'new.jpg'),
    seat(seatName('', 1), null, 'old.jpg'),
    seat('Di', 'di'),
    seat('Ed', 'ed'),
  ];

  test('is erased from seats, photos and notes, and nobody else’s is', () => {
    const game = gameOf('werewolf', { players: 5, seats });
    const text = "sam, Sam K, Samuel, Balsam and S. O'Neil, not Sx O'Neil";
    const events = [{ fact: { kind: 'note', player: null, text } }];
    const erased = withoutPerson({ ...game.game, events }, SAM, ['old.jpg']);
    const standIn = seatName('', 2);
    expect(erased.setup.seats).toEqual(seats.with(1, seat(standIn, null)).with(2, seat(seats[2].name, null)));
    expect(erased.events[0].fact.text).toBe(
      `${standIn}, Sam K, Samuel, Balsam and ${standIn}, not Sx O'Neil`,
    );
  });

  test('can be counted for someone else, wherever they came in', () => {
    const record = (personId) => ({
      setup: { seats: [seat('Sam', personId), seat('Di', 'di'), seat('Ed', null)] },
      events: [
        { seq: 0, fact: { kind: 'joined', newcomer: seat('Sam', personId) } },
        { seq: 1, fact: { kind: 'renamed', name: 'Sam', personId } },
        { seq: 2, fact: { kind: 'clock' } },
      ],
      draft: {},
    });
    expect(playedBy(record('sam'), SAM, 'other')).toEqual(record('other'));
  });
});
