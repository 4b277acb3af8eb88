import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components/kit';
import { colors, radius, space } from '../../../theme';

interface Props {
  /** The row stays open until this is done. */
  onSwipe: () => Promise<void>;
  /** An open row must take no tap: a mouse that lets go of a swipe also clicks what it began on. */
  children: (open: boolean) => ReactElement;
}

const REACH = 88;
const SLOP = 10;
const SLIDE = { duration: 150 };

/** One pan for a row. Gesture Handler's own Swipeable makes the list a third slower to open. */
export function SwipeToDelete({ onSwipe, children }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const shift = useSharedValue(0);
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  async function letGo(meant: boolean): Promise<void> {
    if (meant) {
      shift.set(withTiming(-REACH, SLIDE));
      await onSwipe();
    }
    shift.set(withTiming(0, SLIDE));
    setTimeout(() => setOpen(false), SLIDE.duration);
  }

  const pan = Gesture.Pan()
    .activeOffsetX(-SLOP)
    .failOffsetY([-2 * SLOP, 2 * SLOP])
    .onStart(() => scheduleOnRN(setOpen, true))
    .onUpdate(({ translationX }) => shift.set(clamp(translationX, -REACH, 0)))
    .onEnd(({ translationX }, finished) => scheduleOnRN(letGo, finished && translationX < -REACH / 2));

  return (
    <View>
      {open && (
        <View aria-hidden style={styles.backdrop}>
          <Icon name="trash-can" size={28} color={colors.red} />
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={shifted}>{children(open)}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: REACH - space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
    backgroundColor: colors.redWash,
  },
});
