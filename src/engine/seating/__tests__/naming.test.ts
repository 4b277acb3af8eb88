import { inEnglish } from '../../messages/render';
import { nameProblems } from '../begin';
import { seatForName, suggestNames } from '../naming';
import { EMPTY_SEAT } from '../types';

const seatsFor = (...names: string[]) => names.map((name) => ({ ...EMPTY_SEAT, name }));
const problemsOf = (seats, lastTyped?) =>
  nameProblems(seats, lastTyped).map((problem) => problem && inEnglish(problem));

it('puts a clash beside the name that was typed, and typed last', () => {
  const clash = (name: string) => `${name} is already at the table.`;
  expect(problemsOf(seatsFor('Sam', 'sam ', 'x'.repeat(21)))).toEqual([
    null,
    clash('Sam'),
    'Use 20 characters or fewer.',
  ]);
  expect(problemsOf(seatsFor('Sam', 'sam '), 0)).toEqual([clash('sam'), null]);
  expect(problemsOf(seatsFor('seat 2', ''), 1)).toEqual([clash('Seat 2'), null]);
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
