import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { seededRandom } from '../../../engine/random';
import { colors } from '../../../theme';

const TINTS = [colors.orange, colors.cream, colors.teal, colors.red, colors.purple, colors.green];
/** Past the foot of the tallest tablet. */
const DROP = 1400;

const FALLS = [-90, -40, 30, 100].map((drift) =>
  css.keyframes({
    from: { transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: '0deg' }] },
    to: { transform: [{ translateX: drift }, { translateY: DROP }, { rotate: `${drift * 14}deg` }] },
  }),
);

const random = seededRandom(1);
const PIECES = Array.from({ length: 60 }, (_, index) => ({
  left: `${random(100)}%` as const,
  height: 8 + random(9),
  backgroundColor: TINTS[index % TINTS.length],
  animationName: FALLS[random(FALLS.length)],
  animationDuration: 2600 + random(1800),
  animationDelay: random(1100),
  animationTimingFunction: 'linear' as const,
}));

/** Falls once, off the JavaScript thread, from above the top of the screen. */
export function Confetti(): ReactElement | null {
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={styles.sky}>
      {PIECES.map((piece, index) => (
        <Animated.View key={index} style={[styles.piece, piece]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: -24, width: 8, borderRadius: 2 },
});
