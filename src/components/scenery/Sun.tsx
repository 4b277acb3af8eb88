import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { MOONLIGHT, shaded, skies, type SkyName } from '../../theme';

/** From the middle of the village to the gap in the peaks, in its own widths. */
const OVER_THE_PASS = { translateX: '180%' } as const;

const RISE = {
  animationName: css.keyframes({ from: { opacity: 0.4, transform: [OVER_THE_PASS, { translateY: '65%' }] } }),
  animationDuration: 1400,
  animationTimingFunction: 'ease-out',
} as const;

/** Rises once, off the JavaScript thread: to the peaks at dawn, and clear of them by day. */
export function Sun({ sky }: { sky: SkyName }): ReactElement {
  const still = useReducedMotion();
  const [top, bottom] = skies[sky].orb ?? MOONLIGHT;
  return (
    <Animated.View
      style={[
        styles.sun,
        shaded({ top, bottom }),
        { top: sky === 'dawn' ? '29%' : '12%', boxShadow: `0 0 0 9px ${top}26, 0 0 44px 18px ${bottom}73` },
        !still && RISE,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  sun: {
    position: 'absolute',
    alignSelf: 'center',
    height: '29%',
    aspectRatio: 1,
    borderRadius: '50%',
    transform: [OVER_THE_PASS, { translateY: '0%' }],
  },
});
