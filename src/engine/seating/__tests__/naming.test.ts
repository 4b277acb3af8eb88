import fc from 'fast-check';
import { plainRoles } from '../../../../test/storage/samples';
import { nameProblems } from '../begin';
import { newSeating } from '../deal';
import { isPastedList, parseNameList } from '../nameList';
import { enterName, seatForName, suggestNames } from '../naming';
import { EMPTY_SEAT } from '../types';

const seatsFor = (...names: string[]) => names.map((name) => ({ ...EMPTY_SEAT, name }));

function entered(text: string, seat = 0, before: string[] = []) {
  const table = newSeating(
    { deckId: null, deckName: null, roleIds: plainRoles(5) },
    'quick',
    1,
    seatsFor(...before),
  );
  const { seating, report } = enterName(table, seat, text);
  return { names: seating.seats.map(({ name }) => name), report };
}

describe('a list of names', () => {
  it.each([
    'Ann\nMary Jo\nZoë',
    '\ufeffAnn\r\n\r\n  Mary\u00a0Jo \r\nZoe\u0308\r\n',
    'Ann\rMary Jo\u2028Zoë',
    'Ann,Mary Jo,Zoë,',
    'Ann; Mary Jo; Zoë',
    'Ann\tMary Jo\t\tZoë',
    'Ann，Mary Jo、Zoë',
    'Ann، Mary Jo؛ Zoë',
    'Ann, Mary Jo and Zoë',
    'Tonight: Ann, Mary Jo, and Zoë.',
    'Coming on Friday:\n1. Ann\n2) Mary Jo\n(3) Zoë',
    '1.Ann 2.Mary Jo 3.Zoë',
    '#1 Ann\n2 - Mary Jo\n10: Zoë',
    '1️⃣ Ann\n2️⃣ Mary Jo\n3️⃣ Zoë',
    'Seat 1: Ann\nSeat 2: Mary Jo\nSeat 3: Zoë',
    '- Ann\n* Mary Jo\n\t•\tZoë',
    '• Ann • Mary Jo • Zoë',
    '- [x] Ann\n- [ ] Mary Jo\n☐ Zoë',
    'Seat\tName\n1\tAnn\n2\tMary Jo\n3\tZoë',
    '| # | Player |\n|---|---|\n| 1 | Ann |\n| 2 | Mary Jo |\n| 3 | Zoë |',
    '"Ann"; "Mary Jo";“Zoë”',
    'Club night\nPaid\tName\tNote\nyes\tAnn\t\n\tMary Jo\tlate\nno\tZoë\t',
    '1.0,Ann\n2.0,Mary Jo\n3.0,Zoë',
    '```text\n* **Ann**\n* *Mary Jo*\n* Zoë\n```',
  ])('reads %j', (text) => {
    expect(entered(text)).toEqual({ names: ['Ann', 'Mary Jo', 'Zoë', '', ''], report: null });
  });

  it.each([
    '2Pac',
    'Jean-Luc',
    'J. R.',
    "D'Arcy",
    'Sam 2',
    'Al "Ace" Li',
    'Sandy',
    '<b>Bo</b>',
    'ليلى',
    '🐺',
    'Jo :)',
  ])('keeps %j whole', (name) => {
    expect(parseNameList(`${name}\n2. ${name}\nAnn, ${name}`)).toEqual([name, name, 'Ann', name]);
  });

  it.each([
    ['Ann; Salt and Pepper', ['Ann', 'Salt and Pepper']],
    ['Salt and Pepper,', ['Salt and Pepper']],
    ['Ann, Bo and Sam B.', ['Ann', 'Bo', 'Sam B.']],
    ['Ann, Bo and Dr. No', ['Ann', 'Bo', 'Dr. No']],
    ['Names,\nAnn, Bo', ['Ann', 'Bo']],
    ['Name,Paid\nAnn,yes', ['Ann']],
  ])('parts %j into %j', (text, names) => {
    expect(parseNameList(text)).toEqual(names);
  });

  it('is known when it is pasted after a name, or over one of the same length', () => {
    expect([isPastedList('Ann', 'Ann, Bo'), isPastedList('Charlie', 'Ann, Bo')]).toEqual([true, true]);
  });

  it('drops only as many repeats as there are seats too few', () => {
    expect(entered('A,a,B,b,C,D').names).toEqual([...'ABbCD']);
  });

  it('reports a name that is already seated', () => {
    expect(entered('Bo,ann', 1, ['Ann']).report).toBe('Repeated: “ann”.');
  });

  it('quotes five names in full, and does not measure those without a seat', () => {
    const twenty = 'x'.repeat(20);
    expect(entered([...'ABCDEFGH', twenty, `${twenty}y`].join()).report).toBe(
      `No seat left for: “F”, “G”, “H”, “${twenty}” and “${twenty}…”.`,
    );
  });

  it('may be 5,000 characters long', () => {
    expect(entered('Ann\nBo'.padEnd(5000, '\n')).report).toBeNull();
  });

  it('keeps a comma that is quoted, or typed', () => {
    expect(parseNameList('"Li, Al",Bo')).toEqual(['Li, Al', 'Bo']);
    expect(entered('Li, A', 0, ['Li, ']).names[0]).toBe('Li, A');
    expect(entered('Li, Albert', 0, ['Li, A']).names[0]).toBe('Li, Albert');
  });

  it('goes round the table from where it is pasted, past the seats that have a name', () => {
    expect(entered('A,B,C', 2, ['', '', 'Old', 'Di']).names).toEqual(['C', '', 'A', 'Di', 'B']);
  });

  it('says which name is a repeat or too long, and shifts nobody out of their seat', () => {
    expect(entered('Sam\nsam\nWolfeschlegelsteinhausen\nDi')).toEqual({
      names: ['Sam', 'sam', 'Wolfeschlegelsteinhausen', 'Di', ''],
      report: 'Repeated: “sam”. Over 20 characters: “Wolfeschlegelsteinha…”.',
    });
  });

  it('says who has no seat, after dropping repeats', () => {
    expect(entered('A,B,a,C,D,E,F,G')).toEqual({
      names: [...'ABCDE'],
      report: 'Repeated: “a”. No seat left for: “F” and “G”.',
    });
    expect(entered([...'ABCDEFGHIJKLM'].join()).report).toMatch(/“J” and 3 more\.$/);
  });

  it('says so when it holds no name, and keeps the one that was there', () => {
    expect(entered('Name\n1.\n', 0, ['Ann'])).toEqual({
      names: ['Ann', '', '', '', ''],
      report: 'There are no names in that text.',
    });
  });

  it('refuses a wall of text, and changes nothing', () => {
    expect(entered('word '.repeat(100_000), 0, ['Ann'])).toEqual({
      names: ['Ann', '', '', '', ''],
      report: 'That is too much text to be a list of names.',
    });
  });

  it('never leaves a line break in a name, or touches another named seat', () => {
    const text = fc
      .array(fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom(...'\n\t,;"•1.')))
      .map((parts) => parts.join(''));
    const property = fc.property(text, (pasted) => {
      const { names } = entered(pasted, 0, ['', 'Kept']);
      expect([names[1], /[\n\r\t]/.test(names.join())]).toEqual(['Kept', false]);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

it('puts a clash beside the name that was typed, and typed last', () => {
  const clash = (name: string) => `${name} is already at the table.`;
  expect(nameProblems(seatsFor('Sam', 'sam ', 'x'.repeat(21)))).toEqual([
    null,
    clash('Sam'),
    'Use 20 characters or fewer.',
  ]);
  expect(nameProblems(seatsFor('Sam', 'sam '), 0)).toEqual([clash('sam'), null]);
  expect(nameProblems(seatsFor('seat 2', ''), 1)).toEqual([clash('Seat 2'), null]);
});

it('suggests absent past names, completions first, and seats one without overwriting another', () => {
  const seats = seatsFor('ann', 'c', '');
  expect(suggestNames(['Ann', 'Bo', 'Cy'], seats, 'c')).toEqual(['Cy', 'Bo']);
  expect([
    seatForName(seats, 1, 'Cy'),
    seatForName(seats, 1, 'Bo'),
    seatForName(seatsFor('Ann'), 0, 'Bo'),
  ]).toEqual([1, 2, null]);
  expect(seatForName(seats, null, 'Anna')).toBe(2);
});

it('seats a suggested name after the current seat before going round', () => {
  expect(seatForName(seatsFor('', 'Ann', ''), 1, 'Bo')).toBe(2);
});
