import { afterRead, nameOnCard, NO_READING } from '../nameCard';

it.each([
  ['| Ada _', 'Ada'],
  ['“Mary  Jo”', 'Mary Jo'],
  ["O'Neil-Smith.", "O'Neil-Smith"],
  ['Sam 2', 'Sam 2'],
  ['Alexandrina Victoria', 'Alexandrina Victoria'],
  ['Élodie', 'Élodie'],
  ['美咲', '美咲'],
  ['— . ,', null],
  ['l', null],
  ['1042', null],
  ['ULTIMATE WEREWOLF', null],
  ['A line of twenty-one+ characters', null],
  [null, null],
])('reads %p as %p', (line, name) => {
  expect(nameOnCard(line)).toBe(name);
});

it('offers the first name at once, and another only when it is read twice running', () => {
  const shownAfter = (...lines) => lines.reduce(afterRead, NO_READING).shown;
  expect(shownAfter('Ada')).toBe('Ada');
  expect(shownAfter('Ada', null, 'Ben', null, 'Ben')).toBe('Ada');
  expect(shownAfter('Ada', 'Ben', 'Ben')).toBe('Ben');
});

it('goes on offering a name after its card is taken away', () => {
  expect(['Ada', null, null].reduce(afterRead, NO_READING).shown).toBe('Ada');
});
