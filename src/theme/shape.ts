import type { ViewStyle } from 'react-native';
import { colors, type Tint } from './colors';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 48 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, round: 999 } as const;

/** The least that a thumb can hit. */
export const TOUCH = 44;
/** From the edge of the screen to its content. */
export const GUTTER = 14;
/** On a tablet, content stops growing here. */
export const MAX_CONTENT_WIDTH = 640;

export const goldRim = { borderWidth: 1.5, borderColor: colors.rim } as const;
export const chosenRim = { borderColor: colors.orange, boxShadow: '0 0 12px rgba(255,140,0,0.5)' } as const;
/** For whoever wakes, or must be pointed at. */
export const litRim = {
  borderColor: colors.text,
  boxShadow: '0 0 0 1.5px #ffffff, 0 0 14px rgba(255,255,255,0.55)',
} as const;
export const contentColumn = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;

/** From top to bottom, at the cost of no view. Phones and browsers know the style by different names. */
export function gradient(...stops: string[]): ViewStyle & { backgroundImage: string } {
  const image = `linear-gradient(${stops.join(', ')})`;
  return { backgroundImage: image, experimental_backgroundImage: image };
}

export function shaded({ top, bottom }: Pick<Tint, 'top' | 'bottom'>): ViewStyle {
  return { backgroundColor: bottom, ...gradient(top, bottom) };
}
