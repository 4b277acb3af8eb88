import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PRESET_NAMES } from '../../engine/timer/timer';
import { useTimer } from '../../stores/timer';
import { MAX_CONTENT_WIDTH, skies } from '../../theme';
import { IconButton, Overlay, Screen } from '../kit';
import { ClockControls } from './ClockControls';
import { FittedClockRing } from './ClockRing';

/** The clock alone, covering every secret, to turn to the table. */
export function TableClock({ onClose }: { onClose: () => void }): ReactElement {
  const preset = useTimer((timer) => timer.preset);
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <View
        role="dialog"
        aria-modal
        aria-label="Full-screen clock"
        style={{ flex: 1, paddingBottom: bottom, backgroundColor: skies.timer[2] }}
      >
        <Screen
          sky="timer"
          title={PRESET_NAMES[preset]}
          scroll={false}
          actions={<IconButton icon="close" label="Close" onPress={onClose} />}
          footer={<ClockControls preset={preset} />}
        >
          <FittedClockRing preset={preset} maxSize={MAX_CONTENT_WIDTH} />
        </Screen>
      </View>
    </Overlay>
  );
}
