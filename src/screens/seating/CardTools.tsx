import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChipStrip } from '../../components/chips/ChipStrip';
import { ask, Pill, toast } from '../../components/kit';
import type { DealMode } from '../../engine/game/record';
import { isDealtByApp } from '../../engine/seating/deal';
import { t } from '../../services/words';
import { space } from '../../theme';
import { beginSwap } from './cardSwap';
import { PullListSheet } from './PullListSheet';
import { requestChange } from './requestChange';

function mayTurnFaceUp(): Promise<boolean> {
  return ask({
    title: t('seating.faceUpTitle'),
    message: t('seating.faceUpMessage'),
    confirmLabel: t('seating.faceUp'),
  });
}

/** What can be done with the cards before the deal. */
export const CardTools = memo(function CardTools({ mode }: { mode: DealMode }): ReactElement {
  const [pulling, setPulling] = useState(false);
  const faceDown = mode === 'noCards';

  async function shuffle(): Promise<void> {
    if ((await requestChange({ type: 'shuffle' })) && faceDown) toast.success(t('seating.shuffled'));
  }

  async function swap(): Promise<void> {
    if (!faceDown || (await mayTurnFaceUp())) beginSwap();
  }

  return (
    <ChipStrip label={t('seating.cardTools')}>
      {!faceDown && (
        <Pill
          icon="format-list-checks"
          label={t('seating.pullList')}
          onPress={() => setPulling(true)}
          style={styles.tool}
        />
      )}
      {isDealtByApp(mode) && (
        <>
          <Pill
            icon="shuffle-variant"
            label={t('seating.shuffleAgain')}
            onPress={shuffle}
            style={styles.tool}
          />
          <Pill icon="swap-vertical" label={t('seating.swapCards')} onPress={swap} style={styles.tool} />
        </>
      )}
      {pulling && <PullListSheet onClose={() => setPulling(false)} />}
    </ChipStrip>
  );
});

const styles = StyleSheet.create({ tool: { gap: space.xs, paddingHorizontal: space.md } });
