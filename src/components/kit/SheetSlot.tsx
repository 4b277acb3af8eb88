import type { ReactElement, ReactNode } from 'react';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { Preload, PreloadBoundary } from './Preload';
import type { SheetSwitch } from './sheetSwitch';

interface Props<Subject> {
  of: SheetSwitch<Subject>;
  children: (subject: Subject) => ReactNode;
}

/** Apart from the slot, so that opening a sheet that was coming doesn't draw it again. */
function Contents<Subject>({
  subject,
  children,
}: { subject: Subject } & Omit<Props<Subject>, 'of'>): ReactNode {
  return useMemo(() => children(subject), [children, subject]);
}

/** Mounts a sheet when a thumb comes down on its opener, and shows it when the thumb lifts. */
export function SheetSlot<Subject>({ of, children }: Props<Subject>): ReactElement | null {
  const sheet = useStore(of.store);
  if (!sheet) return null;
  return (
    <PreloadBoundary preloaded={!sheet.open}>
      <Contents subject={sheet.subject}>{children}</Contents>
    </PreloadBoundary>
  );
}

/** The slot for a sheet that has no subject, and so can be preloaded while its opener is being read. */
export function LikelySheet({
  of,
  ...rest
}: {
  of: SheetSwitch;
  early?: boolean;
  children: ReactNode;
}): ReactElement {
  const sheet = useStore(of.store);
  return <Preload open={sheet?.open ?? false} coming={sheet !== null} {...rest} />;
}
