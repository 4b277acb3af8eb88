import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const STEP_MS = 40;

/** A number that counts its way to each new `value`, in a handful of steps. */
export function useRollingNumber(value: number): number {
  const still = useReducedMotion();
  const [shown, setShown] = useState(value);
  useEffect(() => {
    if (still || shown === value) return;
    const timer = setTimeout(() => setShown(value - Math.trunc((value - shown) * 0.6)), STEP_MS);
    return () => clearTimeout(timer);
  }, [still, shown, value]);
  return still ? value : shown;
}
