import { cardShape, NAMED_FROM } from '../../../components/cards/measures';

/** From the middle of the fan's top edge to the middle of the card's, and its lean in degrees. */
export interface FanPlace {
  x: number;
  y: number;
  angle: number;
}

export interface Fan {
  cardWidth: number;
  height: number;
  places: FanPlace[];
}

/** The widest card in a fan of one, of two, and of more, on a phone. */
const WIDEST = [156, 138, 124];
const PHONE_WIDTH = 400;
const MOST_ROWS = 3;
const CROWD_CARD = 50;
const GAP = 4;
/** Kept clear at each side for the corner of a leaning card. */
const MARGIN = 8;

/** Up to three arcs of cards. They bear names while those fit; a greater crowd overlaps, and shows emblems. */
export function fanOut(count: number, width: number): Fan {
  const room = width - 2 * MARGIN;
  const mostNamed = Math.floor((room + GAP) / (NAMED_FROM + GAP));
  const rows = count <= WIDEST.length ? 1 : Math.min(MOST_ROWS, Math.ceil(count / mostNamed));
  const perRow = Math.ceil(count / rows);
  // A large card has a margin that its neighbor can cover.
  const gap = count <= WIDEST.length ? -14 : GAP;
  const scale = Math.max(1, width / PHONE_WIDTH);
  const widest = scale * (rows > 1 ? 92 : Math.min(...WIDEST.slice(0, count)));
  const crowded = rows > 1 && perRow > mostNamed;
  const cardWidth = crowded ? CROWD_CARD : Math.floor(Math.min(widest, (room + gap) / perRow - gap));
  const step = Math.min(cardWidth + gap, (room - cardWidth) / Math.max(1, perRow - 1));
  const cardHeight = cardShape(cardWidth).height;
  const radius = count <= WIDEST.length ? 680 * scale : room * 3.2;

  const places = Array.from({ length: rows }).flatMap((_, row) => {
    const length = Math.ceil(((row + 1) * count) / rows) - Math.ceil((row * count) / rows);
    return Array.from({ length }, (__, place) => {
      const x = (place - (length - 1) / 2) * step;
      return {
        x,
        y: row * (cardHeight + GAP) + (x * x) / (2 * radius),
        angle: (x / radius) * (180 / Math.PI),
      };
    });
  });
  return { cardWidth, places, height: Math.ceil(Math.max(...places.map(({ y }) => y)) + cardHeight) };
}
