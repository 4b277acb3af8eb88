import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Pill, Row, Text, textRoom, type PressHandlers } from '../../../components/kit';
import type { TallyView } from '../../../engine';
import { t } from '../../../services/words';
import { colors, radius, space } from '../../../theme';
import { sending } from '../handlers';
import { SMALL_PRINT } from '../StoryLine';
import { PIPS } from './cardLayout';

interface Props {
  promptId: string;
  tally: TallyView;
  needed: number | null;
  narrow: boolean;
}

const HANDFUL = 5;
const MOST_PIPS = 20;

/** A pip for each voter: raised, still needed, or to spare. At a large table they run together. */
function Pips({ hands, needed, voters }: Record<'hands' | 'needed' | 'voters', number>): ReactElement {
  const runs = [
    { style: styles.raised, length: hands },
    { style: styles.needed, length: needed - hands },
    { style: styles.spare, length: voters - Math.max(hands, needed) },
  ].filter(({ length }) => length > 0);
  const pips =
    voters > MOST_PIPS ? runs : runs.flatMap((run) => Array.from(run, () => ({ ...run, length: 1 })));
  return (
    <Row aria-hidden gap={3}>
      {pips.map(({ style, length }, index) => (
        <View key={index} style={[styles.pip, style, { flex: length }]} />
      ))}
    </Row>
  );
}

/** The raised hands so far, and a counter for a moderator who would rather not tap each. */
export function Tally({ promptId, tally: { hands, maxHands }, needed, narrow }: Props): ReactElement {
  const counting = (by: number): PressHandlers =>
    sending({ type: 'countHands', promptId, hands: Math.min(maxHands, hands + by) });
  return (
    <>
      <Pips hands={hands} needed={needed ?? 0} voters={maxHands} />
      <Row gap={space.xs}>
        <View style={styles.fill}>
          <Text variant="strong" numberOfLines={1} adjustsFontSizeToFit {...SMALL_PRINT}>
            {needed === null ? t('board.handsUp') : t('board.handsNeeded', { count: needed })}
          </Text>
          {!narrow && textRoom(1) <= 1 && <Text variant="caption">{t('board.tapOrCount')}</Text>}
        </View>
        <IconButton
          repeats
          icon="minus"
          label={t('board.handFewer')}
          disabled={hands === 0}
          {...counting(-1)}
        />
        <Text
          variant="title"
          role="status"
          aria-live="polite"
          center
          maxFontSizeMultiplier={1.2}
          style={styles.count}
        >
          {hands}
        </Text>
        <IconButton
          repeats
          icon="plus"
          label={t('board.handMore')}
          disabled={hands === maxHands}
          {...counting(1)}
        />
        {maxHands >= 2 * HANDFUL && (
          <Pill
            repeats
            label={`+${HANDFUL}`}
            aria-label={t('board.moreHands', { count: HANDFUL })}
            disabled={hands === maxHands}
            {...counting(HANDFUL)}
            style={styles.handful}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  count: { minWidth: 32 },
  handful: { paddingHorizontal: 0 },
  pip: { height: PIPS, borderRadius: radius.round },
  raised: { backgroundColor: colors.cream },
  needed: { borderWidth: 1, borderColor: colors.brass, backgroundColor: colors.well },
  spare: { backgroundColor: colors.well },
});
