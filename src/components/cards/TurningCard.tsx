import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { CardBack } from './CardBack';

interface Props {
  width: number;
  faceUp: boolean;
  /** Milliseconds, for cards that turn one after another. */
  delay?: number;
  Back?: (props: { width: number }) => ReactElement;
  /** Its face: a card of the same width. */
  children: ReactNode;
}

const HALF_TURN_MS = 150;

const turned = (degrees: number): { transform: [{ perspective: number }, { rotateY: string }] } => ({
  transform: [{ perspective: 1000 }, { rotateY: `${degrees}deg` }],
});

const BACK_LEAVES = css.keyframes({ from: { opacity: 1, ...turned(0) }, to: { opacity: 1, ...turned(90) } });
const FACE_COMES = css.keyframes({ from: turned(-90), to: turned(0) });

/** Turns face up. Face down is at once, and then the face is not drawn at all, so no secret lingers. */
export function TurningCard({ width, faceUp, delay = 0, Back = CardBack, children }: Props): ReactElement {
  const still = useReducedMotion();
  if (!faceUp) return <Back width={width} />;
  if (still) return <>{children}</>;
  const half = { animationDuration: HALF_TURN_MS, animationFillMode: 'backwards' } as const;
  return (
    <View style={{ width }}>
      <Animated.View
        style={{
          ...half,
          animationName: FACE_COMES,
          animationDelay: delay + HALF_TURN_MS,
          animationTimingFunction: 'ease-out',
        }}
      >
        {children}
      </Animated.View>
      <Animated.View
        aria-hidden
        style={[
          styles.back,
          { ...half, animationName: BACK_LEAVES, animationDelay: delay, animationTimingFunction: 'ease-in' },
        ]}
      >
        <Back width={width} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ back: { position: 'absolute', opacity: 0, pointerEvents: 'none' } });
