import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ask, IconButton, Row, Text } from '../../components/kit';
import { redeal } from '../../engine/seating/deal';
import { newSeed } from '../../services/entropy';
import { useSeating } from '../../stores/seating';
import { colors, space, TOUCH } from '../../theme';
import { DealSwitch } from './DealSwitch';

async function shuffleAgain(): Promise<void> {
  const message = 'Cards that you have already stacked or dealt will no longer match.';
  if (!(await ask({ title: 'Shuffle again?', message, confirmLabel: 'Shuffle' }))) return;
  useSeating.getState().change((seating) => redeal(seating, 'quick', newSeed()));
}

/** The way to deal, and what it asks of the moderator. */
export const DealSteps = memo(function DealSteps({ stacked }: { stacked: boolean }): ReactElement {
  return (
    <>
      <DealSwitch />
      <Row style={styles.steps}>
        <Text variant="caption" color={colors.soft} style={styles.words}>
          {stacked
            ? 'Stack the cards in this order, and deal from seat 1. '
            : 'Shuffle and deal; night 1 opens by calling each role. '}
          Type the names, or paste a list.
        </Text>
        {stacked && <IconButton icon="shuffle-variant" label="Shuffle again" onPress={shuffleAgain} />}
      </Row>
    </>
  );
});

const styles = StyleSheet.create({
  steps: { minHeight: TOUCH, paddingLeft: space.xs },
  words: { flex: 1 },
});
