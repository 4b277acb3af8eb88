import type { ReactElement } from 'react';
import type { Preset } from '../../engine/timer/timer';
import { useTimer } from '../../stores/timer';
import { Button, Row } from '../kit';

const MAIN_LABELS = { idle: 'Start', running: 'Pause', paused: 'Resume', done: 'Start again' };

export function ClockControls({ preset }: { preset: Preset }): ReactElement {
  const status = useTimer((timer) => timer.clocks[preset].status);
  const { start, pause, reset, extend } = useTimer.getState();
  return (
    <>
      <Row gap={10}>
        <Button flex={1} tone="quiet" label="Reset" onPress={() => reset(preset)} />
        <Button
          flex={1}
          tone="quiet"
          label="+30 s"
          aria-label="+30 s, add 30 seconds"
          repeats
          onPress={() => extend(preset)}
        />
      </Row>
      <Button label={MAIN_LABELS[status]} onPress={() => (status === 'running' ? pause : start)(preset)} />
    </>
  );
}
