import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../services/words';
import { useTimer } from '../../stores/timer';
import { Sheet } from '../kit';
import { ClockControls } from './ClockControls';
import { ClockRing } from './ClockRing';
import { PresetPicker } from './PresetPicker';
import { TableClockButton } from './TableClockButton';

export function ClockSheet({ onClose }: { onClose: () => void }): ReactElement {
  const preset = useTimer((timer) => timer.preset);
  return (
    <Sheet
      title={t('timer.title')}
      onClose={onClose}
      actions={<TableClockButton />}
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
