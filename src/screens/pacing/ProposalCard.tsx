import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Icon, Notice, Row, RowLabel, Text } from '../../components/kit';
import { formatClock } from '../../components/timer/clockText';
import { EMBLEMS } from '../../data/emblems';
import { PRESETS, type Proposal } from '../../engine/timer';
import { t } from '../../services/words';
import { colors, maxTextScale, space } from '../../theme';

const ICONS = { day: EMBLEMS.sun, night: EMBLEMS.moon, defense: EMBLEMS.verdict };

interface Props {
  /** Missing while it is being worked out. */
  proposal: Proposal | undefined;
  minutes: number;
}

function Verdict({ proposal, minutes }: Props): ReactElement {
  if (!proposal) return <Notice tone="info" text={t('pacing.working')} />;
  const { fits, likely, most } = proposal;
  if (fits) return <Notice tone="success" text={t('pacing.fits', { likely, most })} />;
  return <Notice tone="warning" text={t('pacing.nothingFits', { minutes, likely, most })} />;
}

export function ProposalCard({ proposal, minutes }: Props): ReactElement {
  const count = proposal?.doubleUntil ?? null;
  const pace =
    count === null
      ? { label: t('houseRule.doubleUntil.none.summary'), hint: t('pacing.usualPaceHint') }
      : { label: t('houseRule.doubleUntil.some.summary', { count }), hint: t('pacing.quickPaceHint') };
  return (
    <Card style={styles.card}>
      <Row>
        {PRESETS.map((preset) => (
          <View key={preset} accessible style={styles.clock}>
            <Icon name={ICONS[preset]} size={28} color={colors.cream} />
            <Text variant="title" maxFontSizeMultiplier={maxTextScale.title}>
              {proposal ? formatClock(proposal.clocks[`${preset}Ms`]) : '–:––'}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={maxTextScale.title}>
              {t(`timer.preset.${preset}`)}
            </Text>
          </View>
        ))}
      </Row>
      <Divider />
      {proposal && (
        <Row gap={space.md}>
          <Icon name={count === null ? 'walk' : 'run-fast'} color={colors.cream} />
          <RowLabel {...pace} style={styles.pace} />
        </Row>
      )}
      <Verdict proposal={proposal} minutes={minutes} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  clock: { flex: 1, alignItems: 'center' },
  pace: { flex: 1 },
});
