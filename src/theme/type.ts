import type { TextStyle } from 'react-native';
import { colors } from './colors';

export const fonts = {
  display: 'Fredoka_600SemiBold',
  speech: 'Fredoka_500Medium',
  regular: 'Outfit_400Regular',
  strong: 'Outfit_600SemiBold',
  heavy: 'Outfit_800ExtraBold',
} as const;

const capitals = { fontFamily: fonts.heavy, textTransform: 'uppercase', letterSpacing: 1.1 } as const;

export const textStyles = {
  display: { fontFamily: fonts.display, fontSize: 36, lineHeight: 42, color: colors.text },
  title: { fontFamily: fonts.display, fontSize: 26, lineHeight: 31, color: colors.text },
  heading: { fontFamily: fonts.display, fontSize: 20, lineHeight: 25, color: colors.text },
  speech: { fontFamily: fonts.speech, fontSize: 23, lineHeight: 29, color: colors.text },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 21, color: colors.text },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22, color: colors.soft },
  label: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 18, color: colors.text },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17, color: colors.muted },
  tiny: { fontFamily: fonts.strong, fontSize: 11, lineHeight: 14, color: colors.muted },
  eyebrow: { ...capitals, fontSize: 13, lineHeight: 17, color: colors.cream },
  button: { ...capitals, fontSize: 17, lineHeight: 21, color: colors.text },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;

/** How far text follows the system's size where it can't scroll away or take another line. */
export const maxTextScale = { title: 1.2, control: 1.4, large: 1.5 } as const;
