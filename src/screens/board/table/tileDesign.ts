import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import type { Size } from '../../../data/types';
import { colors, fonts, textWidth } from '../../../theme';
import { isFullTile, type Place } from './geometry';

/** One line of words, which shrinks before it is cut short. */
export interface TileLine {
  width: number;
  largest: number;
  smallest: number;
}

/** The measures that all the tiles of one table share. Each part has a place of its own, so none covers another. */
export interface TileDesign {
  full: boolean;
  /** The sizes of what is in the middle, of the emblem at the foot and in a corner, and of a badge. */
  middle: number;
  foot: number;
  corner: number;
  badge: number;
  name: TileLine;
  caption: TileLine;
  badgeSpots: Place[];
  styles: Record<'frame' | 'face', ViewStyle> &
    Record<'seat' | 'middle' | 'corner' | 'foot' | 'name' | 'caption' | 'badge', TextStyle>;
}

const BORDER = 1;

function within(least: number, value: number, most: number): number {
  return Math.round(Math.min(most, Math.max(least, value)));
}

const at = (left: number, top: number): Place & { position: 'absolute' } => ({
  position: 'absolute',
  left,
  top,
});

function line(top: number, lineHeight: number): TextStyle {
  return { ...at(0, top), right: 0, lineHeight, textAlign: 'center' };
}

function frameOf(size: Size): ViewStyle & { borderRadius: number } {
  const borderRadius = within(9, Math.min(size.width, size.height) * 0.17, 20);
  return { ...size, position: 'absolute', borderRadius, borderWidth: BORDER };
}

function badgeOf(size: number): TextStyle {
  return { position: 'absolute', width: size, lineHeight: size, textAlign: 'center', overflow: 'hidden' };
}

/** An emblem or a face over a name and a role, with the badges beside it. */
function fullTile(size: Size, { width, height }: Size): TileDesign {
  const nameSize = within(12, Math.min(width * 0.2, height * 0.19), 26);
  const captionSize = within(10, nameSize * 0.76, 18);
  const badge = within(14, Math.min(width, height) * 0.22, 34);
  const words = nameSize + 3 + captionSize + 3;
  const middle = Math.floor(Math.min(width - 2 * badge - 4, (height - words) * 0.84));
  const top = Math.round((height - words - middle) * 0.56);
  const nameTop = top + middle + 1;
  const captionTop = nameTop + nameSize + 3;
  const inset = within(1, (width - middle) / 2 - badge, 4);
  const lower = Math.min(inset + badge + 1, nameTop - badge + 1);
  const foot = captionSize + 2;
  const frame = frameOf(size);
  return {
    full: true,
    middle,
    foot,
    corner: badge,
    badge,
    name: { width: width - 4, largest: nameSize, smallest: 11 },
    caption: { width: width - 2, largest: captionSize, smallest: 9 },
    badgeSpots: [
      { left: width - badge - inset, top: Math.min(inset, lower - badge) },
      { left: width - badge - inset, top: lower },
      { left: inset, top: lower },
    ],
    styles: StyleSheet.create({
      frame,
      seat: {
        ...at(Math.round(frame.borderRadius * 0.36), Math.round(frame.borderRadius * 0.2)),
        fontFamily: fonts.regular,
        fontSize: captionSize,
        lineHeight: captionSize + 3,
        color: colors.soft,
      },
      face: at((width - middle) / 2, top),
      middle: at((width - middle) / 2, top),
      corner: at(inset, lower),
      foot: at((width - foot) / 2, captionTop + 1),
      name: line(nameTop, nameSize + 3),
      caption: line(captionTop, captionSize + 3),
      badge: badgeOf(badge),
    }),
  };
}

/** A number and an emblem over a name, with the badges along its foot. */
function denseTile(size: Size, { width, height }: Size): TileDesign {
  const middle = within(16, Math.min(width, height) * 0.39, 24);
  const nameSize = within(12, Math.min(width, height) * 0.26, 14);
  const badge = 13;
  const top = Math.max(1, Math.round((height - middle - nameSize - 11) / 2));
  const half = Math.round(width / 2);
  const muted = at(half + 2, top + 2);
  return {
    full: false,
    middle,
    foot: middle - 3,
    corner: middle - 3,
    badge,
    name: { width: width - 1, largest: nameSize, smallest: 10 },
    caption: { width: width - 1, largest: 11, smallest: 9 },
    badgeSpots: [0, 1, -1].map((step) => ({
      left: half - badge / 2 + step * (badge + 1),
      top: top + middle + nameSize + 1,
    })),
    styles: StyleSheet.create({
      frame: frameOf(size),
      seat: {
        ...at(0, top),
        width: half - 1,
        textAlign: 'right',
        fontFamily: fonts.heavy,
        fontSize: nameSize + 2,
        lineHeight: middle,
        color: colors.text,
      },
      face: at(half - middle - 1, top),
      middle: at(half + 1, top),
      corner: muted,
      foot: muted,
      name: line(top + middle, nameSize + 2),
      caption: line(top + middle, nameSize + 2),
      badge: badgeOf(badge),
    }),
  };
}

export function designTile(size: Size): TileDesign {
  const inside = { width: size.width - 2 * BORDER, height: size.height - 2 * BORDER };
  return (isFullTile(size) ? fullTile : denseTile)(size, inside);
}

/** How much the line holds at its smallest. */
export function emsIn({ width, smallest }: TileLine): number {
  return width / smallest;
}

export function sizeFor(text: string, { width, largest, smallest }: TileLine): number {
  return Math.max(smallest, Math.min(largest, Math.floor(width / textWidth(text))));
}
