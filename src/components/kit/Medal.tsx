import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, goldRim, radius } from '../../theme';
import { Icon } from './Icon';

interface Props {
  icon: string;
  /** As #rrggbb. */
  color?: string;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** An icon on a gold-rimmed disc that glows in its color. */
export function Medal({ icon, color = colors.cream, size, style }: Props): ReactElement {
  return (
    <View
      style={[styles.disc, { width: size, height: size, boxShadow: `0 0 ${size / 3}px ${color}44` }, style]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    ...goldRim,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.well,
  },
});
