import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pill } from '../../components/kit';
import { t } from '../../services/words';
import { requestChange } from './requestChange';

export function ShuffleButton(): ReactElement {
  return (
    <Pill
      icon="shuffle-variant"
      label={t('seating.shuffleAgain')}
      onPress={() => requestChange({ type: 'shuffle' })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center' } });
