import { useEffect, useEffectEvent } from 'react';

/** Does `work` once, at the first idle moment, so that a later tap finds it done. */
export function useWhenIdle(work: () => unknown): void {
  const doWork = useEffectEvent(work);
  useEffect(() => {
    const waiting = requestIdleCallback(() => doWork());
    return () => cancelIdleCallback(waiting);
  }, []);
}
