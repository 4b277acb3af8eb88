import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../data/types';
import { forTable, t } from '../../services/words';
import { useTimer } from '../../stores/timer';
import { buttonFaces, colors, radius, space } from '../../theme';
import { IconButton, Pill, Text } from '../kit';
import { Digits } from './ClockRing';
import { useClockFace } from './useClockFace';

/** The running clock's digits, as large as the box, to be read across a room. */
export function GreatClock({ width, height }: Size): ReactElement {
  const { clock, digits, label, urgent } = useClockFace(useTimer((timer) => timer.preset));
  const fontSize = Math.floor(Math.min(height / 1.2, width / (digits.length * 0.58)));
  return (
    <View accessible role="timer" aria-label={label} style={[styles.clock, urgent && styles.urgent]}>
      <Digits digits={digits} fontSize={fontSize} />
      {(clock.status === 'paused' || clock.status === 'done') && (
        <Text variant="button" allowFontScaling={false} style={styles.status}>
          {forTable.t(`timer.status.${clock.status}`)}
        </Text>
      )}
    </View>
  );
}

/** The two controls that a moderator needs in mid-discussion, small enough for a header. */
export function QuickClockControls(): ReactElement {
  const preset = useTimer((timer) => timer.preset);
  const status = useTimer((timer) => timer.clocks[preset].status);
  const { start, pause, extend } = useTimer.getState();
  const running = status === 'running';
  return (
    <>
      <Pill
        repeats
        label={t('timer.extend')}
        aria-label={t('timer.extendSpoken')}
        onPress={() => extend(preset)}
        style={styles.extend}
      />
      <IconButton
        icon={running ? 'pause' : 'play'}
        label={t(`timer.button.${status}`)}
        onPress={() => (running ? pause : start)(preset)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  clock: { alignSelf: 'center', alignItems: 'center', paddingHorizontal: space.lg, borderRadius: radius.xxl },
  urgent: { backgroundColor: buttonFaces.danger.stops[1] },
  status: {
    position: 'absolute',
    bottom: -space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  extend: { paddingHorizontal: space.sm },
});
