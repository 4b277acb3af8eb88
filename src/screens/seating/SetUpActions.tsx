import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pill, Row } from '../../components/kit';
import { t } from '../../services/words';
import { discardSetUp } from './discardSetUp';
import { requestChange } from './requestChange';
import { useGameTab } from './useGameTab';

export function SetUpActions({ canShuffle }: { canShuffle: boolean }): ReactElement {
  const show = useGameTab();

  async function discard(): Promise<void> {
    if (await discardSetUp()) show();
  }

  return (
    <Row wrap style={styles.actions}>
      {canShuffle && (
        <Pill
          icon="shuffle-variant"
          label={t('seating.shuffleAgain')}
          onPress={() => requestChange({ type: 'shuffle' })}
        />
      )}
      <Pill icon="trash-can-outline" label={t('seating.discardSetUp')} onPress={discard} />
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'center' } });
