import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { services } from '../../services';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  /** Ignores presses for a moment, without dimming. */
  locked?: boolean;
}

/** Anything tappable. It dims while pressed and gives the same light buzz everywhere. */
export function Tap({
  onPress,
  style,
  pressedStyle = styles.pressed,
  locked,
  ...rest
}: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => {
        services().haptics.buzz('tap');
        onPress();
      }}
      style={({ pressed }) => [style, pressed && pressedStyle, rest.disabled && styles.disabled]}
      {...rest}
      disabled={rest.disabled || locked}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.42 },
});
