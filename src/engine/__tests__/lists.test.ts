import { countOf, distinctBy, groupedBy, inRowsOf, rankedBy, sumOf, without } from '../lists';

const isOdd = (number) => number % 2 === 1;

test('lists are summed, counted and cut into rows', () => {
  expect([sumOf([1, 2, 4], (number) => 2 * number), countOf([1, 2, 1], 1)]).toEqual([14, 2]);
  expect(inRowsOf(2, [1, 2, 3, 4, 5])).toEqual([[1, 2], [3, 4], [5]]);
});

test('taking out, ranking and grouping keep the order of what is left or alike', () => {
  expect(without([1, 2, 1, 3], [1, 9])).toEqual([1, 2, 3]);
  expect(rankedBy([7, 3, 6, 1, 2], (number) => [isOdd(number), number > 5])).toEqual([2, 6, 3, 1, 7]);
  expect(groupedBy([3, 2, 1], isOdd)).toEqual([[3, 1], [2]]);
  expect(distinctBy([3, 2, 1], isOdd)).toEqual([3, 2]);
});
