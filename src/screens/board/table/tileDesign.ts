import type { ViewStyle } from 'react-native';
import type { Size } from './geometry';

/** The measures that all the tiles of one table share. */
export interface TileDesign extends Size {
  round: boolean;
  box: ViewStyle;
  /** Zero when there is no room for one. */
  face: number;
  icon: number;
  inset: number;
  nameSize: number;
  nameLines: number;
  badge: number;
  /** Where each badge goes; the last stands for any that are left over. */
  badgeSpots: { top: number; left: number }[];
}

const SMALLEST_TEXT = 11;
const FACELESS_BELOW = 58;
/** Of the font size, for a typical letter. */
const LETTER_WIDTH = 0.54;

function within(least: number, value: number, most: number): number {
  return Math.round(Math.min(most, Math.max(least, value)));
}

function faceSize({ width, height }: Size, round: boolean): number {
  if (round) return Math.min(width - 10, height - (height > 60 ? 22 : 17));
  return Math.min(width, height) < FACELESS_BELOW
    ? 0
    : Math.round(Math.min(width * 0.6, height * 0.5, height - 36));
}

export function designTile(size: Size, round: boolean): TileDesign {
  const { width, height } = size;
  const least = Math.min(width, height);
  const face = faceSize(size, round);
  const badge = within(16, least * 0.27, 26);
  const foot = round ? face - badge + 3 : height * 0.68 - badge;
  const badgeSpots =
    face === 0
      ? [-4, 10].map((top) => ({ top, left: (width - badge) / 2 }))
      : [
          { top: foot, left: width - badge - 4 },
          { top: foot, left: 2 },
          ...(height > 90 ? [{ top: foot - badge, left: 2 }] : []),
        ];
  return {
    ...size,
    round,
    face,
    badge,
    badgeSpots,
    icon: within(13, least * 0.2, 24),
    inset: round ? 0 : within(3, least * 0.06, 8),
    nameSize: within(round ? SMALLEST_TEXT : 12, least * 0.19, 18),
    nameLines: !round && height >= 100 ? 2 : 1,
    box: {
      width,
      height,
      borderRadius: within(9, least * 0.19, 20),
      justifyContent: face === 0 ? 'flex-end' : 'center',
      gap: round ? 0 : within(1, height * 0.04, 6),
      paddingTop: round ? 1 : 9,
      paddingBottom: face === 0 ? within(4, height - 40, 8) : 0,
      paddingHorizontal: round ? 0 : 1,
    },
  };
}

/** A long name shrinks, then takes a second line where there is one, before it is cut short. */
export function nameFit(
  name: string,
  design: TileDesign,
): { fontSize: number; lineHeight: number; lines: number } {
  const fontSize = within(
    SMALLEST_TEXT,
    Math.floor((design.width - 6) / (name.length * LETTER_WIDTH)),
    design.nameSize,
  );
  return { fontSize, lineHeight: fontSize + 3, lines: design.nameLines };
}
