import type { ReactElement } from 'react';
import { formatClock, parseClock } from '../../engine/timer/clockText';
import {
  MAX_CLOCK_MS,
  MAX_SHRINK_MS,
  MIN_CLOCK_MS,
  PRESET_NAMES,
  PRESETS,
  SHORTEST_DAY_MS,
} from '../../engine/timer/timer';
import { useSettings } from '../../stores/settings';
import { RowsCard, Stepper } from '../kit';

const AS_TIME = { format: formatClock, parse: parseClock, keyboardType: 'numbers-and-punctuation' } as const;
const STEP_MS = 15_000;

export function ClockLengths(): ReactElement {
  const settings = useSettings();
  return (
    <RowsCard>
      {PRESETS.map((preset) => (
        <Stepper
          key={preset}
          {...AS_TIME}
          label={PRESET_NAMES[preset]}
          min={MIN_CLOCK_MS}
          max={MAX_CLOCK_MS}
          step={preset === 'day' ? 2 * STEP_MS : STEP_MS}
          value={settings[`${preset}Ms`]}
          onChange={(ms) => settings.update({ [`${preset}Ms`]: ms })}
        />
      ))}
      <Stepper
        {...AS_TIME}
        label="Day shrinks by"
        hint={`Down to ${formatClock(SHORTEST_DAY_MS)}`}
        min={0}
        max={MAX_SHRINK_MS}
        step={STEP_MS}
        value={settings.dayShrinkMs}
        onChange={(dayShrinkMs) => settings.update({ dayShrinkMs })}
      />
    </RowsCard>
  );
}
