import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 350;

/** True while a tap may be the second half of the double tap that mounted this component. */
export function useJustOpened(): boolean {
  const [justOpened, setJustOpened] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setJustOpened(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, []);
  return justOpened;
}
