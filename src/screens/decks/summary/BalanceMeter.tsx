import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../../components/kit';
import { MAX_TARGET } from '../../../engine/deck';
import { t } from '../../../services/words';
import { colors, maxTextScale, radius, space } from '../../../theme';
import { useRollingNumber } from './useRollingNumber';

const SIDES = ['werewolf', 'village'] as const;
/** In percent of the bar, how far the furthest target moves the seam from the middle. */
const REACH = 30;

/** A tug of war: the favored side takes more of the bar. */
export function BalanceMeter({ balance }: { balance: number }): ReactElement {
  const lean = Math.max(-1.5, Math.min(1.5, useRollingNumber(balance) / MAX_TARGET));
  return (
    <Row aria-hidden style={styles.bar}>
      <View style={[styles.wolves, { right: `${50 + REACH * lean}%` }]} />
      {SIDES.map((side) => (
        <Text key={side} variant="label" color={colors.ink} maxFontSizeMultiplier={maxTextScale.control}>
          {t(`team.${side}`)}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 30,
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.teal,
  },
  wolves: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRightWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.red,
  },
});
