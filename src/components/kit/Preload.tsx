import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useIdleTurn } from './idleWork';

/** True in a screen or a sheet that is mounted out of sight and has not been opened yet. */
export const Preloaded = createContext(false);

/** True in a sheet that is only likely, and can be drawn at leisure. */
export const Unhurried = createContext(false);

/** Tells its children whether they are preloaded. A crash out of sight leaves them to be mounted when they open. */
export function PreloadBoundary({
  preloaded,
  children,
}: {
  preloaded: boolean;
  children: ReactNode;
}): ReactElement | null {
  const [crashed, setCrashed] = useState(false);
  if (crashed && preloaded) return null;

  function contain({ error }: FallbackProps): null {
    if (!preloaded) throw error;
    return null;
  }

  return (
    <ErrorBoundary onError={() => setCrashed(true)} fallbackRender={contain}>
      <Preloaded value={preloaded}>{children}</Preloaded>
    </ErrorBoundary>
  );
}

interface Props {
  open: boolean;
  /** A thumb is down on its opener, so it can't wait for its turn. */
  coming?: boolean;
  /** Preloads it along with its screen, for one that is too busy once it is open. */
  early?: boolean;
  children: ReactNode;
}

/**
 * Mounts a sheet out of sight while its opener is being read, so that opening it has only to show it.
 * Its state begins then, so give the sheet a `key` of whatever that state begins from. Closing it starts it afresh.
 */
export function Preload({ open, coming, early = false, children }: Props): ReactElement | null {
  const [last, setLast] = useState({ open, closings: 0 });
  if (open !== last.open) setLast({ open, closings: last.closings + Number(!open) });
  const openerPreloaded = use(Preloaded);
  const focused = useIsFocused();
  const due = useIdleTurn(openerPreloaded ? early : focused, last.closings);
  if (!open && !coming && !due) return null;
  return (
    <PreloadBoundary key={last.closings} preloaded={!open || openerPreloaded}>
      <Unhurried value={!open && !coming}>{children}</Unhurried>
    </PreloadBoundary>
  );
}
