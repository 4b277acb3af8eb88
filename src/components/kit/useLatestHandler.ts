import { useCallback, useInsertionEffect, useRef } from 'react';

/** One lasting function that calls the newest `handler`, so that a new handler alone redraws nothing. */
export function useLatestHandler<Event>(handler: (event: Event) => void): (event: Event) => void {
  const latest = useRef(handler);
  useInsertionEffect(() => {
    latest.current = handler;
  });
  return useCallback((event) => latest.current(event), []);
}
