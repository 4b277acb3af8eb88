import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ask, Pill, Row, toast } from '../../components/kit';
import { t } from '../../services/words';
import { beginSwap } from './cardSwap';
import { requestChange } from './questions';

function mayTurnFaceUp(): Promise<boolean> {
  return ask({
    title: t('seating.faceUpTitle'),
    message: t('seating.faceUpMessage'),
    confirmLabel: t('seating.faceUp'),
  });
}

/** Second thoughts about a deal that the app made. */
export const CardTools = memo(function CardTools({ faceDown }: { faceDown: boolean }): ReactElement {
  async function shuffle(): Promise<void> {
    if ((await requestChange({ type: 'shuffle' })) && faceDown) toast.success(t('seating.shuffled'));
  }

  async function swap(): Promise<void> {
    if (!faceDown || (await mayTurnFaceUp())) beginSwap();
  }

  return (
    <Row wrap role="group" aria-label={t('seating.cardTools')}>
      <Pill icon="shuffle-variant" label={t('seating.shuffleAgain')} onPress={shuffle} style={styles.tool} />
      <Pill icon="swap-vertical" label={t('seating.swapCards')} onPress={swap} style={styles.tool} />
    </Row>
  );
});

const styles = StyleSheet.create({ tool: { flexGrow: 1 } });
