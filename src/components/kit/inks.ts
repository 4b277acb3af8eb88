import { StyleSheet, type TextStyle } from 'react-native';
import { buttonFaces, colors, tints } from '../../theme';

const printed = [...Object.values(tints), ...Object.values(buttonFaces)].map(({ ink }) => ink);
const inks = StyleSheet.create(
  Object.fromEntries([...Object.values(colors), ...printed].map((color) => [color, { color }])),
);

/** A style that is made once is quicker to apply and to compare than a fresh one. */
export function inkStyle(color: string): TextStyle {
  return inks[color] ?? { color };
}
