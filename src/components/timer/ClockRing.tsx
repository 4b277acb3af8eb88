import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import type { Preset } from '../../engine/timer';
import { forTable, t } from '../../services/words';
import { colors, radius, space } from '../../theme';
import { Text, useSize } from '../kit';
import { useClockFace } from './useClockFace';

/** Below this there is room for the digits alone. */
const ROOMY = 140;

/** Each digit has a cell of its own, as the typeface's differ in width and would jiggle. */
export function Digits({ digits, fontSize }: { digits: string; fontSize: number }): ReactElement {
  return (
    <View style={styles.digits}>
      {[...digits].map((digit, place) => (
        <Text
          key={place}
          variant="display"
          center
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.2, minWidth: digit === ':' ? 0 : fontSize * 0.58 }}
        >
          {digit}
        </Text>
      ))}
    </View>
  );
}

interface Props {
  preset: Preset;
  /** It is turned to the players, and so speaks their language. */
  atTable?: boolean;
}

export function ClockRing({ preset, atTable, size }: Props & { size: number }): ReactElement {
  const { clock, digits, label, urgent } = useClockFace(preset);
  return (
    <View accessible role="timer" aria-label={label} style={[styles.dial, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {/* Left to play, it would count frames on its own. It is redrawn from our clock once a second. */}
        <CountdownCircleTimer
          key={`${digits}/${clock.totalMs}`}
          duration={clock.totalMs / 1000}
          initialRemainingTime={clock.remainingMs / 1000}
          size={size}
          strokeLinecap="butt"
          strokeWidth={Math.max(4, size * 0.052)}
          colors={urgent ? colors.red : colors.orange}
          trailColor={clock.status === 'done' ? colors.red : colors.line}
        />
      </View>
      <Digits digits={digits} fontSize={size * (digits.length > 4 ? 0.26 : 0.32)} />
      {size >= ROOMY && (clock.status === 'paused' || clock.status === 'done') && (
        <Text variant="eyebrow" allowFontScaling={false} style={styles.status}>
          {(atTable ? forTable.t : t)(`timer.status.${clock.status}`)}
        </Text>
      )}
    </View>
  );
}

/** The ring, as large as the room that is left for it. */
export function FittedClockRing({ maxSize, ...ring }: Props & { maxSize: number }): ReactElement {
  const [room, measured] = useSize();
  return (
    <View {...measured} style={styles.room}>
      <View style={styles.centered}>
        {room && <ClockRing {...ring} size={Math.floor(Math.min(room.width, room.height, maxSize))} />}
      </View>
    </View>
  );
}

const center = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  dial: { ...center, borderRadius: radius.round, backgroundColor: colors.well },
  digits: { flexDirection: 'row' },
  status: { position: 'absolute', top: '68%' },
  room: { flexGrow: 1, minHeight: ROOMY, marginHorizontal: space.md },
  centered: { ...center, position: 'absolute', inset: 0 },
});
