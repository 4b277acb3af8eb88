import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { colors } from '../../theme';

interface Props {
  /** A Material Community Icons name. */
  name: string;
  size?: number;
  color?: string;
  style?: StyleProp<TextStyle>;
}

const GLYPHS: Record<string, number | string> = MaterialCommunityIcons.glyphMap;

/** Decoration only. The font loads at start-up, so a board of 68 tiles needn't check for it 68 times. */
export function Icon({ name, size = 22, color = colors.text, style }: Props): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, lineHeight: size, color }, style]}
    >
      {String.fromCodePoint(Number(GLYPHS[name] ?? GLYPHS.help))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: 'none' },
});
