import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import skyline from '../../assets/scenery/skyline.json';
import { gradient, skies, type SkyName } from '../../theme';
import { Land } from './Land';

interface Props {
  sky: SkyName;
  height: number;
  /** Stands behind the peaks, centered, in place of the sun. */
  children?: ReactElement;
}

const GROUND_DEPTH = 120;

/** Stands on the bottom edge of its parent, behind what follows it, and spreads to the sides of the screen. */
export function Skyline({ sky, height, children }: Props): ReactElement {
  const width = Math.min(useWindowDimensions().width, (height * skyline.width) / skyline.height);
  const { ground } = skies[sky];
  return (
    <View aria-hidden style={[styles.skyline, { width }]}>
      <Land sky={sky} style={[styles.land, { height }]}>
        {children}
      </Land>
      <View style={[styles.ground, gradient(`${ground} 30%`, `${ground}00`)]} />
    </View>
  );
}

const styles = StyleSheet.create({
  skyline: { position: 'absolute', bottom: -GROUND_DEPTH, alignSelf: 'center', pointerEvents: 'none' },
  land: { alignItems: 'center' },
  // The overlap hides a seam between pixels.
  ground: { height: GROUND_DEPTH + 1, marginTop: -1 },
});
