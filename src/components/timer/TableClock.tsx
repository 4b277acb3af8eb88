import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { forTable, t } from '../../services/words';
import { useTimer } from '../../stores/timer';
import { MAX_CONTENT_WIDTH } from '../../theme';
import { IconButton, Overlay, Screen, useDialogProps } from '../kit';
import { ClockControls } from './ClockControls';
import { FittedClockRing } from './ClockRing';

/** The clock alone, to turn to the table when no game is running. */
export function TableClock({ onClose }: { onClose: () => void }): ReactElement {
  const preset = useTimer((timer) => timer.preset);
  const dialog = useDialogProps(t('timer.fullScreen'));
  return (
    <Overlay onClose={onClose}>
      <View {...dialog} style={StyleSheet.absoluteFill}>
        <Screen
          aboveHomeBar
          sky="timer"
          title={forTable.t(`timer.preset.${preset}`)}
          scroll={false}
          actions={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
          footer={<ClockControls preset={preset} />}
        >
          <FittedClockRing atTable preset={preset} maxSize={MAX_CONTENT_WIDTH} />
        </Screen>
      </View>
    </Overlay>
  );
}
