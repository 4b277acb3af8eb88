import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { MOONLIGHT, shaded, skies, type SkyName } from '../../theme';

const RISE = {
  animationName: css.keyframes({ from: { opacity: 0.4, transform: [{ translateY: 44 }] } }),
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
  sun: { position: 'absolute', right: '16%', height: '29%', aspectRatio: 1, borderRadius: '50%' },
});
