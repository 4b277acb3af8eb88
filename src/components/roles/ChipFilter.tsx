import type { ReactElement } from 'react';
import { ChipStrip, Pill } from '../kit';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Null lets everything through. */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A row of chips of which at most one is on; a second tap turns it off. */
export function ChipFilter<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  return (
    <ChipStrip label={label}>
      {options.map((option) => (
        <Pill
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value === value ? null : option.value)}
        />
      ))}
    </ChipStrip>
  );
}
