import { TOUCH } from '../../../theme';
import { isFullTile } from '../table/geometry';
import { layOutTable, type TableLayout } from '../table/layout';
import { MOST_IN_RING } from '../table/ring';

// What is left between the banner and the big button.
const SMALL = { width: 292, height: 428 };
const PHONE = { width: 362, height: 724 };
const NOTCHED = { width: 362, height: 643 };
const TABLET = { width: 612, height: 1016 };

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

function scrolls(shape: 'grid' | 'ring', seats: number, stage: typeof PHONE) {
  const { height, cardHeight } = layOutTable(shape, seats, stage);
  return height + cardHeight > stage.height;
}

test('every table fits a phone, notch and all', () => {
  expect(from(5, 68).filter((seats) => scrolls('grid', seats, NOTCHED))).toEqual([]);
  expect(from(5, 34).filter((seats) => scrolls('ring', seats, NOTCHED))).toEqual([]);
});

test('up to 36 tiles have room for a role’s name', () => {
  expect(from(5, 36).filter((seats) => !isFullTile(layOutTable('grid', seats, NOTCHED).tile))).toEqual([]);
});

test('so have up to 10 on a small phone', () => {
  expect(from(5, 10).filter((seats) => !isFullTile(layOutTable('grid', seats, SMALL).tile))).toEqual([]);
});

test('the largest table scrolls on a small phone', () => {
  expect(scrolls('grid', 68, SMALL)).toBe(true);
});

test('a table too large for a ring gets a grid', () => {
  expect(layOutTable('ring', MOST_IN_RING + 1, PHONE).shape).toBe('grid');
});

test.each(['grid', 'ring'] as const)('a %s is still laid out on a stage squeezed to nothing', (shape) => {
  expect(layOutTable(shape, 12, { width: 90, height: 0 }).places).toHaveLength(12);
});
