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
import { t } from '../../services/words';
import { useTimer } from '../../stores/timer';

export function TimerScreen(): ReactElement {
  const preset = useTimer((timer) => timer.preset);
  const running = useTimer((timer) => timer.clocks[preset].status === 'running');
  const watched = useIsFocused() && running;
  const [editing, setEditing] = useState(false);

  useEffect(() => (watched ? services().display.keepAwake() : undefined), [watched]);

  return (
    <Screen
      title={t('timer.title')}
      actions={
        <>
          <Pill
            icon="pencil"
            label={t('timer.edit')}
            aria-label={t('timer.editSpoken')}
            onPress={() => setEditing(true)}
          />
          <TableClockButton />
        </>
      }
      footer={<ClockControls preset={preset} />}
    >
      <PresetPicker />
      <FittedClockRing preset={preset} maxSize={480} />
      <Sheet
        open={editing}
        title={t('timer.lengths')}
        subtitle={t('timer.lengthsHint')}
        onClose={() => setEditing(false)}
      >
        <ClockLengths />
      </Sheet>
    </Screen>
  );
}
