import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Pill, Screen, Sheet } from '../../components/kit';
import {
  ClockControls,
  ClockLengths,
  FittedClockRing,
  PresetPicker,
  TableClockButton,
} from '../../components/timer';
import { services } from '../../services';
import { useTimer } from '../../stores/timer';

export function TimerScreen(): ReactElement {
  const preset = useTimer((timer) => timer.preset);
  const running = useTimer((timer) => timer.clocks[preset].status === 'running');
  const watched = useIsFocused() && running;
  const [editing, setEditing] = useState(false);

  useEffect(() => (watched ? services().display.keepAwake() : undefined), [watched]);

  return (
    <Screen
      title="Timer"
      actions={
        <>
          <Pill icon="pencil" label="Edit" aria-label="Edit lengths" onPress={() => setEditing(true)} />
          <TableClockButton />
        </>
      }
      footer={<ClockControls preset={preset} />}
    >
      <PresetPicker />
      <FittedClockRing preset={preset} maxSize={480} />
      <Sheet
        open={editing}
        title="Timer lengths"
        subtitle="Minutes and seconds"
        onClose={() => setEditing(false)}
      >
        <ClockLengths />
      </Sheet>
    </Screen>
  );
}
