import { spreadIn } from '../cards';
import { textRoom } from '../kit';

const LEAST_WIDTH = 80;
const MOST_COLUMNS = 5;

/** A card's words are sized by the card, so cards grow with the phone's text size, and on a tablet. */
export function readableSpread(room: number): ReturnType<typeof spreadIn> {
  return spreadIn(room, Math.max(textRoom(LEAST_WIDTH), room / (MOST_COLUMNS + 1)));
}
