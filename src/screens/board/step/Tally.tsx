import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckRow, IconButton, Pill, Row, SecretCard, Text } from '../../../components/kit';
import type { TallyView } from '../../../engine/view/types';
import { t, words } from '../../../services/words';
import { act } from '../../../stores/board';
import { space } from '../../../theme';
import { SMALL_PRINT } from '../StoryLine';
import type { StepProps } from './options';

const HANDFUL = 5;

export function Tally({ board, prompt, tally }: StepProps & { tally: TallyView }): ReactElement {
  const { hands, maxHands, watched, votesFor, votesAgainst } = tally;
  const count = (by: number): void =>
    act({ type: 'countHands', promptId: prompt.id, hands: Math.min(maxHands, hands + by) });
  return (
    <>
      <Row gap={space.xs}>
        <View style={styles.fill}>
          <Text variant="strong" {...SMALL_PRINT}>
            {t('board.handsUp')}
          </Text>
          <Text variant="caption" {...SMALL_PRINT}>
            {t('board.handsNeeded', { count: board.day?.votesNeeded ?? 0, maxHands })}
          </Text>
        </View>
        <IconButton
          repeats
          icon="minus"
          label={t('board.handFewer')}
          disabled={hands === 0}
          onPress={() => count(-1)}
        />
        <Text variant="title" role="status" aria-live="polite" center style={styles.count}>
          {hands}
        </Text>
        <IconButton
          repeats
          icon="plus"
          label={t('board.handMore')}
          disabled={hands === maxHands}
          onPress={() => count(1)}
        />
        {maxHands >= 2 * HANDFUL && (
          <Pill
            repeats
            label={`+${HANDFUL}`}
            aria-label={t('board.moreHands', { count: HANDFUL })}
            disabled={hands === maxHands}
            onPress={() => count(HANDFUL)}
            style={styles.handful}
          />
        )}
      </Row>
      {watched.length > 0 && (
        <SecretCard compact>
          {watched.map(({ id, question, raised }) => (
            <CheckRow
              key={id}
              label={words(question)}
              value={raised}
              onChange={() => act({ type: 'tapPlayer', promptId: prompt.id, player: id })}
            />
          ))}
          <Text variant="label">{t('board.weighedVotes', { votesFor, votesAgainst })}</Text>
        </SecretCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  count: { minWidth: 36 },
  handful: { paddingHorizontal: 0 },
});
