import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckRow, IconButton, Pill, Row, SecretCard, Text } from '../../../components/kit';
import type { TallyView } from '../../../engine/view/types';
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
            Hands up
          </Text>
          <Text variant="caption" {...SMALL_PRINT}>
            {board.day?.votesNeeded} of {maxHands} needed
          </Text>
        </View>
        <IconButton
          repeats
          icon="minus"
          label="One hand fewer"
          disabled={hands === 0}
          onPress={() => count(-1)}
        />
        <Text variant="title" role="status" aria-live="polite" center style={styles.count}>
          {hands}
        </Text>
        <IconButton
          repeats
          icon="plus"
          label="One more hand"
          disabled={hands === maxHands}
          onPress={() => count(1)}
        />
        {maxHands >= 2 * HANDFUL && (
          <Pill
            repeats
            label={`+${HANDFUL}`}
            aria-label={`${HANDFUL} more hands`}
            disabled={hands === maxHands}
            onPress={() => count(HANDFUL)}
            style={styles.handful}
          />
        )}
      </Row>
      {watched.length > 0 && (
        <SecretCard compact>
          {watched.map(({ seat, question, raised }) => (
            <CheckRow
              key={seat}
              label={question}
              value={raised}
              onChange={() => act({ type: 'tapSeat', promptId: prompt.id, seat })}
            />
          ))}
          <Text variant="label">
            That makes {votesFor} for and {votesAgainst} against.
          </Text>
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
