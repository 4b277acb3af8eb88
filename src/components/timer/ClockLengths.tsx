import type { ReactElement } from 'react';
import { MAX_CLOCK_MS, MAX_SHRINK_MS, MIN_CLOCK_MS, PRESETS, SHORTEST_DAY_MS } from '../../engine/timer';
import { t } from '../../services/words';
import { useSettings } from '../../stores/settings';
import { RowsCard, Stepper } from '../kit';
import { formatClock, parseClock } from './clockText';

const AS_TIME = { format: formatClock, keyboardType: 'numeric' } as const;
/** The keypad has no colon, so a bare number must be read as it was meant: above these, as seconds. */
const MOST_MINUTES = { day: 59, night: 14, defense: 9, shrink: 4 };
const STEP_MS = 15_000;

export function ClockLengths(): ReactElement {
  const settings = useSettings();
  return (
    <RowsCard>
      {PRESETS.map((preset) => (
        <Stepper
          key={preset}
          {...AS_TIME}
          label={t(`timer.preset.${preset}`)}
          parse={(text) => parseClock(text, MOST_MINUTES[preset])}
          min={MIN_CLOCK_MS}
          max={MAX_CLOCK_MS}
          step={preset === 'day' ? 2 * STEP_MS : STEP_MS}
          value={settings[`${preset}Ms`]}
          onChange={(ms) => settings.update({ [`${preset}Ms`]: ms })}
        />
      ))}
      <Stepper
        {...AS_TIME}
        label={t('timer.shrink')}
        hint={t('timer.shrinkHint', { time: formatClock(SHORTEST_DAY_MS) })}
        parse={(text) => parseClock(text, MOST_MINUTES.shrink)}
        min={0}
        max={MAX_SHRINK_MS}
        step={STEP_MS}
        value={settings.dayShrinkMs}
        onChange={(dayShrinkMs) => settings.update({ dayShrinkMs })}
      />
    </RowsCard>
  );
}
