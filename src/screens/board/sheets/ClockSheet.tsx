import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Sheet } from '../../../components/kit';
import { ClockControls, ClockRing, PresetPicker } from '../../../components/timer';
import { t } from '../../../services/words';
import { closeSheet, openOnly } from '../../../stores/board';
import { useTimer } from '../../../stores/timer';
import { opening } from '../handlers';

export function ClockSheet(): ReactElement {
  const preset = useTimer((timer) => timer.preset);
  return (
    <Sheet
      title={t('timer.title')}
      onClose={closeSheet}
      actions={
        <IconButton
          icon="fullscreen"
          label={t('square.title')}
          {...opening({ kind: 'townSquare' }, openOnly)}
        />
      }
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
