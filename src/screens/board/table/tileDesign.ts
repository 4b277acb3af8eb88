import type { ViewStyle } from 'react-native';
import type { Size } from '../../../data/types';
import type { Place } from './geometry';

/** The measures that all the tiles of one table share. */
export interface TileDesign extends Size {
  round: boolean;
  box: ViewStyle;
  target: ViewStyle;
  /** Zero when there is no room for one. */
  face: number;
  icon: number;
  inset: number;
  nameSize: number;
  nameLines: number;
  nameHeight: number;
  badge: number;
  /** Where each badge goes; the last stands for any that are left over. */
  badgeSpots: Place[];
}

const SMALLEST_TEXT = 11;
const FACELESS_BELOW = 54;
/** Of the font size, for a typical letter. */
const LETTER_WIDTH = 0.54;

function within(least: number, value: number, most: number): number {
  return Math.round(Math.min(most, Math.max(least, value)));
}

function faceSize({ width, height }: Size, round: boolean): number {
  if (round) return Math.min(width - 10, Math.round(height * 0.72) - 2);
  if (Math.min(width, height) < FACELESS_BELOW) return 0;
  return Math.round(Math.min(width * 0.62, height * 0.5, width - 24));
}

/** On either side of the face's chin; with no face, along the top edge. */
function badgeSpotsFor(width: number, face: number, chin: number, badge: number): Place[] {
  const middle = (width - badge) / 2;
  if (face === 0) return [middle, middle - badge].map((left) => ({ top: -1, left }));
  const reach = Math.min(middle - 2, face / 2);
  return [middle + reach, middle - reach].map((left) => ({ top: chin - badge + 3, left }));
}

export function designTile(size: Size, round: boolean): TileDesign {
  const { width, height } = size;
  const least = Math.min(width, height);
  const face = faceSize(size, round);
  const badge = within(15, least * 0.27, 28);
  const nameSize = within(round ? SMALLEST_TEXT : 12, least * 0.19, 18);
  const nameLines = !round && height >= 100 ? 2 : 1;
  const nameHeight = round ? nameSize + 3 : within(16, height * 0.28, 44);
  const top = round ? 1 : Math.round((height - face - nameHeight) * 0.72) - 2;
  const borderRadius = within(9, least * 0.19, 20);
  return {
    ...size,
    round,
    face,
    badge,
    badgeSpots: badgeSpotsFor(width, face, top + face, badge),
    icon: within(round ? 11 : 13, least * 0.22, 26),
    inset: round ? 0 : within(2, least * 0.055, 8),
    nameSize,
    nameLines,
    nameHeight,
    box: { width, height, borderRadius, paddingTop: top },
    target: {
      width,
      height,
      borderRadius,
      paddingTop: face === 0 ? Math.round(height / 2) + 1 : top + face + 1,
    },
  };
}

interface NameFit {
  fontSize: number;
  lineHeight: number;
  lines: number;
}

/** A long name shrinks, then takes a second line where there is one, before it is cut short. */
export function nameFit(name: string, { width, nameSize, nameLines, nameHeight }: TileDesign): NameFit {
  const onOneLine = Math.floor((width - 6) / (name.length * LETTER_WIDTH));
  const lines = onOneLine < SMALLEST_TEXT ? nameLines : 1;
  const fontSize = lines > 1 ? nameSize - 4 : within(SMALLEST_TEXT, onOneLine, nameSize);
  return { fontSize, lineHeight: nameHeight / lines, lines };
}
