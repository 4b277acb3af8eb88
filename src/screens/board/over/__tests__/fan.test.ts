import { NAMED_FROM } from '../../../../components/cards/measures';
import { fanOut } from '../fan';

test.each([
  [292, 12],
  [362, 15],
  [612, 27],
])('a fan %i wide holds any number of winners, and names up to %i', (width, named) => {
  for (let count = 1; count <= 68; count++) {
    const { places, cardWidth } = fanOut(count, width);
    expect(new Set(places.map(({ x, y }) => `${x}/${y}`)).size).toBe(count);
    expect(Math.max(...places.map(({ x }) => Math.abs(x))) + cardWidth / 2).toBeLessThan(width / 2);
    expect(cardWidth >= NAMED_FROM).toBe(count <= named);
  }
});
