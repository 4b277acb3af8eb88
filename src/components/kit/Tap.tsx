import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { services } from '../../services';
import { admitPress, spendTouch } from './TapGuard';
import { startPreparing, stopPreparing, type PressHandlers } from './underThumb';
import { useLatestHandler } from './useLatestHandler';

export interface TapProps
  extends PressHandlers, Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'onLongPress'> {
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  /** Ignores presses for a moment, without dimming. */
  locked?: boolean;
  /** Counts every tap, however quick, as a counter's plus must. */
  repeats?: boolean;
  /** For a button that takes over part of another's place: a slow second tap on that one doesn't press it. */
  cautious?: boolean;
}

/** A browser's Pressable, timed like a phone's: it looks pressed at once, and until its result is drawn. */
const PRESS_DELAYS = Platform.select({ web: { delayPressIn: 0, delayPressOut: 50 } });

/** Anything tappable. It dims while pressed, gives the same light buzz everywhere, and acts once for a double tap. */
export function Tap({
  onPress,
  prepare,
  onPressOut,
  onLongPress,
  style,
  pressedStyle,
  disabled,
  locked,
  repeats,
  cautious,
  ...rest
}: TapProps): ReactElement {
  const press = useLatestHandler((event: GestureResponderEvent) => {
    if (!admitPress(event, { repeats, cautious })) return;
    services().haptics.buzz('tap');
    onPress();
    stopPreparing();
  });
  const land = useLatestHandler(() => startPreparing(prepare));
  return (
    <Pressable
      role="button"
      {...PRESS_DELAYS}
      onPressIn={land}
      onPressOut={(event) => {
        stopPreparing();
        onPressOut?.(event);
      }}
      onPress={press}
      onLongPress={
        onLongPress &&
        (() => {
          spendTouch();
          onLongPress();
        })
      }
      style={({ pressed }) => [
        style,
        pressed && (pressedStyle ?? styles.pressed),
        disabled && styles.disabled,
      ]}
      {...rest}
      disabled={disabled || locked}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.42 },
});
