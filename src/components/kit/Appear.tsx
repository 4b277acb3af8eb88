import { use, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { css, useReducedMotion } from 'react-native-reanimated';
import { MovingView } from './MovingView';
import { Preloaded } from './Preload';

/** iOS sends no touches to a view that is wholly clear. */
const FAINT = 0.05;

const MOTIONS = {
  rise: css.keyframes({ from: { opacity: FAINT, transform: [{ translateY: 14 }] } }),
  slide: css.keyframes({ from: { opacity: 0.4, transform: [{ translateY: 56 }] } }),
  pop: css.keyframes({ from: { opacity: FAINT, transform: [{ scale: 0.8 }] } }),
  fade: css.keyframes({ from: { opacity: FAINT } }),
};

interface Props extends ViewProps {
  motion?: keyof typeof MOTIONS;
  /** Its place in a list whose rows enter one after another. */
  order?: number;
}

const STAGGER_MS = 30;
/** Later rows start below the fold, where motion would only cost time. */
const LAST_MOVING_ROW = 9;

/** Plays once as it comes into view, off the JavaScript thread. Change its `key` to play it again. */
export function Appear({ motion = 'rise', order = 0, style, ...rest }: Props): ReactElement {
  const still = useReducedMotion();
  const preloaded = use(Preloaded);
  if (still || order > LAST_MOVING_ROW) return <View style={style} {...rest} />;
  return (
    <MovingView
      style={style}
      motion={{
        animationName: MOTIONS[motion],
        animationDuration: 200,
        animationDelay: order * STAGGER_MS,
        animationTimingFunction: 'ease-out',
        animationFillMode: 'backwards',
        animationPlayState: preloaded ? 'paused' : 'running',
      }}
      {...rest}
    />
  );
}
