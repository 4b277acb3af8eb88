import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTimer } from '../../stores/timer';
import { colors, fonts, goldRim, radius, space, TOUCH } from '../../theme';
import { Tap, Text, type PressHandlers } from '../kit';
import { useClockFace } from './useClockFace';

export function ClockPill(handlers: PressHandlers): ReactElement {
  const { clock, digits, label, urgent } = useClockFace(useTimer((timer) => timer.preset));
  return (
    <Tap aria-label={label} {...handlers} style={[styles.pill, clock.status === 'running' && styles.running]}>
      <Text
        variant="strong"
        color={urgent ? colors.red : colors.text}
        maxFontSizeMultiplier={1.2}
        style={styles.digits}
      >
        {digits}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...goldRim,
    minWidth: 60,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  running: { borderColor: colors.orange },
  digits: { fontFamily: fonts.display, fontSize: 17 },
});
