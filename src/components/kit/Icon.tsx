import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { Emblems } from '../../assets/emblems';
import { colors } from '../../theme';
import { inkStyle } from './inks';

interface Props {
  /** A Material Community Icons name, or an emblem: a role's, or one of `EMBLEMS`. */
  name: string;
  size?: number;
  color?: string;
  style?: StyleProp<TextStyle>;
}

type Glyphs = Record<string, number | string>;
const ICON_GLYPHS: Glyphs = MaterialCommunityIcons.glyphMap;
const EMBLEM_GLYPHS: Glyphs = Emblems.glyphMap;

const LARGEST_USUAL = 48;
const sized = (size: number): TextStyle => ({ fontSize: size, lineHeight: size });
const sizes = StyleSheet.create(
  Object.fromEntries(Array.from({ length: LARGEST_USUAL + 1 }, (_, size) => [size, sized(size)])),
);

/** Decoration only. The fonts load at start-up, so a board of 68 tiles needn't check for them 68 times. */
export function Icon({ name, size = 22, color, style }: Props): ReactElement {
  const emblem = EMBLEM_GLYPHS[name];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        emblem ? styles.emblem : styles.icon,
        sizes[size] ?? sized(size),
        inkStyle(color ?? colors.text),
        style,
      ]}
    >
      {String.fromCodePoint(Number(emblem ?? ICON_GLYPHS[name] ?? ICON_GLYPHS.help))}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: 'none' },
  emblem: { fontFamily: Emblems.getFontFamily(), userSelect: 'none' },
});
