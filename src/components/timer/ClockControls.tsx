import type { ReactElement } from 'react';
import type { Preset } from '../../engine/timer';
import { t } from '../../services/words';
import { useTimer } from '../../stores/timer';
import { Button, Row } from '../kit';

export function ClockControls({ preset }: { preset: Preset }): ReactElement {
  const status = useTimer((timer) => timer.clocks[preset].status);
  const { start, pause, reset, extend } = useTimer.getState();
  return (
    <>
      <Row gap={10}>
        <Button flex={1} tone="quiet" label={t('timer.reset')} onPress={() => reset(preset)} />
        <Button
          flex={1}
          tone="quiet"
          label={t('timer.extend')}
          aria-label={t('timer.extendSpoken')}
          repeats
          onPress={() => extend(preset)}
        />
      </Row>
      <Button
        label={t(`timer.button.${status}`)}
        onPress={() => (status === 'running' ? pause : start)(preset)}
      />
    </>
  );
}
