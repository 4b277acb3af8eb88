import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../../components/kit';
import { t } from '../../../services/words';

/** Counts a call's few seconds. It has no alarm, which the sleeping table would hear. */
export function Countdown({ seconds }: { seconds: number }): ReactElement {
  const [left, setLeft] = useState<number | null>(null);
  useEffect(() => {
    if (!left) return undefined;
    const tick = setTimeout(() => setLeft(left - 1), 1000);
    return () => clearTimeout(tick);
  }, [left]);
  return (
    <Button
      oneLine
      small
      icon="timer-sand"
      tone="quiet"
      label={left === null ? t('call.countdown', { seconds }) : t('call.secondsLeft', { seconds: left })}
      onPress={() => setLeft(seconds)}
    />
  );
}
