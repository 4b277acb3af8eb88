import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ask, Pill } from '../../components/kit';
import { redeal } from '../../engine/seating/deal';
import { newSeed } from '../../services/entropy';
import { useSeating } from '../../stores/seating';

async function shuffleAgain(): Promise<void> {
  const message = 'Cards that you have already stacked or dealt will no longer match.';
  if (!(await ask({ title: 'Shuffle again?', message, confirmLabel: 'Shuffle' }))) return;
  useSeating.getState().change((seating) => redeal(seating, 'quick', newSeed()));
}

export function ShuffleButton(): ReactElement {
  return <Pill icon="shuffle-variant" label="Shuffle again" onPress={shuffleAgain} style={styles.button} />;
}

const styles = StyleSheet.create({ button: { alignSelf: 'center' } });
