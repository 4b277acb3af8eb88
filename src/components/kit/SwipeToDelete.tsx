import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { t } from '../../services/words';
import { chosenRim, colors, radius, space } from '../../theme';
import { cardStyle } from './Card';
import { Icon } from './Icon';
import { Tap } from './Tap';

interface Props {
  /** All that a screen reader says of the row. */
  label: string;
  selected?: boolean;
  onOpen: () => void;
  /** The row stays open until this is done. */
  onDelete: () => Promise<void>;
  /** Laid out side by side. */
  children: ReactNode;
}

const REACH = 88;
const SLOP = 10;
const SLIDE = { duration: 150 };

/** A saved thing's row: a tap opens it, and a swipe asks to delete it. Gesture Handler's own Swipeable makes the list a third slower to open. */
export function SwipeToDelete({ label, selected, onOpen, onDelete, children }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const shift = useSharedValue(0);
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  async function letGo(meant: boolean): Promise<void> {
    if (meant) {
      shift.set(withTiming(-REACH, SLIDE));
      await onDelete();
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
        <Animated.View style={shifted}>
          <Tap
            aria-label={label}
            // A screen reader takes swipes for itself, and offers this action in their place.
            accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
            onAccessibilityAction={onDelete}
            // A mouse that lets go of a swipe also clicks what it began on.
            locked={open}
            onPress={onOpen}
            style={[cardStyle, styles.row, selected && chosenRim]}
          >
            {children}
          </Tap>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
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
