import { TOUCH } from '../../../theme';
import type { TableLayout } from '../table/geometry';
import { cardRoom, layOutTable } from '../table/layout';
import { MOST_IN_RING } from '../table/ring';

// What is left between the banner and the big button.
const SMALL = { width: 292, height: 376 };
const PHONE = { width: 362, height: 652 };
const NOTCHED = { width: 362, height: 571 };
const TABLET = { width: 612, height: 988 };

const from = (first: number, last: number) => Array.from({ length: last - first + 1 }, (_, at) => first + at);

function faultsOf({ places, tile, width, height }: TableLayout) {
  const hair = 0.01;
  return places.flatMap(({ left, top }, seat) => [
    ...(Math.min(tile.width, tile.height) < TOUCH ? [`${seat} is too small`] : []),
    ...(Math.min(left, top, width - left - tile.width, height - top - tile.height) < -hair
      ? [`${seat} is outside`]
      : []),
    ...places
      .slice(0, seat)
      .filter(
        (other) =>
          Math.abs(other.left - left) < tile.width - hair && Math.abs(other.top - top) < tile.height - hair,
      )
      .map(() => `${seat} overlaps`),
  ]);
}

describe.each([SMALL, PHONE, NOTCHED, TABLET])('on a stage of $width × $height', (stage) => {
  test.each([
    ['grid', 68],
    ['ring', MOST_IN_RING],
  ] as const)('a %s gives every seat a place of its own that a thumb can hit', (shape, most) => {
    for (const seats of from(5, most)) {
      const layout = layOutTable(shape, seats, stage);
      expect({ shape: layout.shape, seats: layout.places.length, faults: faultsOf(layout) }).toEqual({
        shape,
        seats,
        faults: [],
      });
    }
  });
});

const scrolls = (kind: string, shape: 'grid' | 'ring', seats: number, stage: typeof PHONE) =>
  cardRoom({ kind } as never, layOutTable(shape, seats, stage), stage).fixed;

test('every table fits a phone by day, notch and all', () => {
  expect(from(5, 68).filter((seats) => scrolls('day', 'grid', seats, NOTCHED))).toEqual([]);
});

test('a ring of 30 fits a phone at night', () => {
  expect(scrolls('call', 'ring', 30, PHONE)).toBe(false);
});

test('the largest table scrolls on a small phone', () => {
  expect(scrolls('day', 'grid', 68, SMALL)).toBe(true);
});

test('a table too large for a ring gets a grid', () => {
  expect(layOutTable('ring', MOST_IN_RING + 1, PHONE).shape).toBe('grid');
});

test.each(['grid', 'ring'] as const)('a %s is still laid out on a stage squeezed to nothing', (shape) => {
  expect(layOutTable(shape, 12, { width: 90, height: 0 }).places).toHaveLength(12);
});
