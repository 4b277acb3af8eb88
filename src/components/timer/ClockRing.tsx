import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import { colors, fonts, radius } from '../../theme';
import type { Preset } from '../../engine/timer/timer';
import { Text, useSize } from '../kit';
import { useClockFace } from './useClockFace';

/** Below this there is room for the digits alone. */
const ROOMY = 140;
const STATUS_WORDS = { idle: '', running: '', paused: 'Paused', done: 'Time’s up' };

export function ClockRing({ preset, size }: { preset: Preset; size: number }): ReactElement {
  const { clock, digits, label, urgent } = useClockFace(preset);
  const fontSize = size * (digits.length > 4 ? 0.25 : 0.3);
  return (
    <View accessible role="timer" aria-label={label} style={[styles.dial, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {/* Left to play, it would count frames on its own. It is redrawn from our clock once a second. */}
        <CountdownCircleTimer
          key={`${digits}/${clock.totalMs}`}
          duration={clock.totalMs / 1000}
          initialRemainingTime={clock.remainingMs / 1000}
          size={size}
          strokeWidth={Math.max(4, size * 0.052)}
          colors={urgent ? colors.red : colors.orange}
          trailColor={clock.status === 'done' ? colors.red : colors.line}
        />
      </View>
      <Text
        allowFontScaling={false}
        color={colors.text}
        style={[styles.digits, { fontSize, lineHeight: fontSize * 1.2 }]}
      >
        {digits}
      </Text>
      {size >= ROOMY && (
        <Text variant="eyebrow" allowFontScaling={false} style={styles.status}>
          {STATUS_WORDS[clock.status]}
        </Text>
      )}
    </View>
  );
}

/** The ring, as large as the room that is left for it. */
export function FittedClockRing({ preset, maxSize }: { preset: Preset; maxSize: number }): ReactElement {
  const [room, onLayout] = useSize();
  return (
    <View onLayout={onLayout} style={styles.room}>
      <View style={styles.centered}>
        {room && <ClockRing preset={preset} size={Math.floor(Math.min(room.width, room.height, maxSize))} />}
      </View>
    </View>
  );
}

const center = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  dial: { ...center, borderRadius: radius.round, backgroundColor: colors.well },
  digits: { fontFamily: fonts.display, fontVariant: ['tabular-nums'] },
  status: { position: 'absolute', top: '68%' },
  room: { flexGrow: 1, minHeight: ROOMY },
  centered: { ...center, position: 'absolute', inset: 0 },
});
