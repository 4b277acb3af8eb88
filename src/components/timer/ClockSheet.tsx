import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../services/words';
import { openSheet } from '../../stores/board';
import { useTimer } from '../../stores/timer';
import { IconButton, Sheet } from '../kit';
import { ClockControls } from './ClockControls';
import { ClockRing } from './ClockRing';
import { PresetPicker } from './PresetPicker';

export function ClockSheet({ onClose }: { onClose: () => void }): ReactElement {
  const preset = useTimer((timer) => timer.preset);

  function openSquare(): void {
    onClose();
    openSheet({ kind: 'clock' });
  }

  return (
    <Sheet
      title={t('timer.title')}
      onClose={onClose}
      actions={<IconButton icon="fullscreen" label={t('square.title')} onPress={openSquare} />}
      footer={<ClockControls preset={preset} />}
    >
      <PresetPicker />
      <View style={styles.ring}>
        <ClockRing preset={preset} size={200} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', paddingTop: 8 } });
