import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../../components/kit';
import { TEAM_NAMES } from '../../../data/catalog';
import { MAX_TARGET, signed } from '../../../engine/deck';
import { colors, radius, space } from '../../../theme';
import { useRollingNumber } from './useRollingNumber';

const KNOB = 22;

export function BalanceMeter({ balance }: { balance: number }): ReactElement {
  const shown = useRollingNumber(balance);
  const lean = Math.max(-1, Math.min(1, shown / MAX_TARGET));
  return (
    <View accessible role="img" aria-label={`Balance ${signed(balance)}`}>
      <Row style={styles.labels}>
        <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.side}>
          {TEAM_NAMES.werewolf}
        </Text>
        <Text variant="display">{signed(shown)}</Text>
        <Text variant="caption" maxFontSizeMultiplier={1.3} style={[styles.side, styles.right]}>
          {TEAM_NAMES.village}
        </Text>
      </Row>
      <LinearGradient
        colors={[colors.red, colors.line, colors.teal]}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.track}
      />
      <View style={styles.travel}>
        <View style={[styles.knob, { left: `${50 + 50 * lean}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { alignItems: 'baseline', marginTop: -space.xs },
  side: { flex: 1 },
  right: { textAlign: 'right' },
  track: { height: KNOB - 2 * space.xs, marginVertical: space.xs, borderRadius: radius.round },
  travel: { position: 'absolute', bottom: 0, left: 0, right: KNOB },
  knob: {
    width: KNOB,
    height: KNOB,
    borderWidth: 3,
    borderRadius: radius.round,
    borderColor: colors.orange,
    backgroundColor: colors.text,
  },
});
