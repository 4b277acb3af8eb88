import { useMemo, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useSeating } from '../../stores/seating';
import type { NameFields } from './SeatRow';

export interface NameEntry {
  /** The seat whose field had the cursor last, until its name is done. */
  current: number | null;
  lastTyped: number | null;
  /** The same object for good, so that a keystroke redraws one row. */
  fields: NameFields;
  /** Names a seat without typing, and takes the cursor along if the keyboard is up. */
  fill: (seat: number, name: string) => void;
}

export function useNameEntry(): NameEntry {
  const inputs = useRef<(TextInput | null)[]>([]);
  const [current, setCurrent] = useState<number | null>(null);
  const [lastTyped, setLastTyped] = useState<number | null>(null);

  const fields = useMemo<NameFields>(
    () => ({
      attach(seat, field) {
        inputs.current[seat] = field;
      },
      enter: setCurrent,
      type(seat, name) {
        useSeating.getState().updateSeat(seat, { name });
        setLastTyped(seat);
      },
      moveOn(seat) {
        setCurrent(null);
        const next = inputs.current[seat + 1];
        if (next) next.focus();
        else Keyboard.dismiss();
      },
    }),
    [],
  );

  function fill(seat: number, name: string): void {
    useSeating.getState().updateSeat(seat, { name });
    if (Keyboard.isVisible()) return fields.moveOn(seat);
    setCurrent(null);
    // A field can keep the cursor with no keyboard, and would then not report the next touch.
    Keyboard.dismiss();
  }

  return { current, lastTyped, fields, fill };
}
