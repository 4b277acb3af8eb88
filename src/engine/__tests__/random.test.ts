import { drawOne, seededRandom, shuffled } from '../random';

test('every order of three cards is about as likely, from seeds in a row', () => {
  const counts = {};
  for (let seed = 0; seed < 3000; seed++) {
    const order = shuffled(['a', 'b', 'c'], seededRandom(seed)).join('');
    counts[order] = (counts[order] ?? 0) + 1;
  }
  expect(Object.keys(counts).sort()).toEqual(['abc', 'acb', 'bac', 'bca', 'cab', 'cba']);
  for (const count of Object.values(counts)) expect(Math.abs(count - 500)).toBeLessThan(70);
});

test('a seed repeats its draws, and an empty list has none', () => {
  const cards = Array.from({ length: 1000 }, (_, card) => card);
  expect(drawOne(cards, seededRandom(7))).toBe(cards[seededRandom(7)(1000)]);
  expect(drawOne([], seededRandom(7))).toBeUndefined();
});
