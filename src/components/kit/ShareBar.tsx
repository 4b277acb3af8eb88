import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius } from '../../theme';

interface Props {
  /** From 0 to 1. */
  share: number;
  color: string;
  style?: StyleProp<ViewStyle>;
}

export function ShareBar({ share, color, style }: Props): ReactElement {
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${share * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.night },
  fill: { height: 8, borderRadius: radius.round },
});
