import { inEnglish } from '../messages/render';
import {
  characterCount,
  cleanText,
  initialOf,
  isNameless,
  nameKey,
  nameProblem,
  seatName,
  seatNumberIn,
  withoutAccentPiles,
} from '../names';

function problemOf(name: string, others: string[]) {
  const problem = nameProblem(name, others);
  return problem && inEnglish(problem);
}

test.each([
  ['  Mary \t Ann\n', 'Mary Ann'],
  ['Mary\u00a0\u3000Ann', 'Mary Ann'],
  ['\ufeff\u202aSam\u200b\u202c', 'Sam'],
  ['Zoe\u0308', 'Zoë'],
  ['a\u001f3\u001fb', 'a 3 b'],
  ['👩‍👩‍👧', '👩‍👩‍👧'],
  ['علی\u200cرضا', 'علی\u200cرضا'],
])('%j is cleaned to %j', (raw, clean) => {
  expect(cleanText(raw)).toBe(clean);
});

test.each(['', '   ', '\u200b', '\u200d \u200d', '\u3164', '\u2800', '\ufe0f'])(
  'the unseen name %j becomes its seat',
  (raw) => {
    expect(seatName(raw, 2)).toBe('Seat 3');
  },
);

test.each([
  ['sam', 'Sam '],
  ['Ｓａｍ', 'Sam'],
  ['S\u200dam', 'Sam'],
  ['O’Neil', "o'neil"],
  ['STRASSE', 'Straße'],
])('%j clashes with %j', (name, other) => {
  expect(problemOf(name, ['Ann', other])).toBe(`${other} is already at the table.`);
});

test('an accent or an apostrophe makes a different name', () => {
  expect(problemOf('René', ['Rene'])).toBeNull();
  expect(nameKey('D’Arcy')).toBe("d'arcy");
});

test('length is counted as a person sees it', () => {
  expect(characterCount('👩‍👩‍👧a')).toBe(2);
  expect(problemOf('👩‍👩‍👧'.repeat(20), [])).toBeNull();
  expect(problemOf('a'.repeat(21), [])).toBe('Use 20 characters or fewer.');
  expect(problemOf(`a${'\u0301'.repeat(400)}`, [])).toBe('Use 20 characters or fewer.');
});

test('an initial is one whole character', () => {
  expect(['ann', '👩‍👩‍👧 Bo', ''].map(initialOf)).toEqual(['A', '👩‍👩‍👧', '']);
});

it('reads only the start of a huge text, and never takes a tower of accents for one character', () => {
  const tower = `a${'\u0301\u0316'.repeat(500_000)}`;
  expect([cleanText(tower), nameKey(tower), initialOf(tower)].map(({ length }) => length)).toEqual([
    3999, 3999, 32,
  ]);
  expect([characterCount(cleanText(tower)), characterCount(tower)]).toEqual([3999, tower.length]);
});

test.each([
  ['Seat 4', true, 4],
  ['Seat 68', true, 68],
  ['seat 100', true, null],
  ['', true, null],
  ['Hot Seat 4', false, null],
  ['Seat 4b', false, null],
])('%j is no name: %s, and is said as seat %s', (name, nameless, seat) => {
  expect([isNameless(name), seatNumberIn(name)]).toEqual([nameless, seat]);
});

test('a pile of accents is cut to 30', () => {
  const piled = (count) => `e${'\u0301'.repeat(count)}x`;
  expect(withoutAccentPiles(piled(99) + piled(2))).toBe(piled(30) + piled(2));
});
