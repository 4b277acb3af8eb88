import { use, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Preload, PreloadBoundary, Preloaded } from './Preload';
import type { SheetSwitch } from './sheetSwitch';

interface Props<Subject> {
  of: SheetSwitch<Subject>;
  children: (subject: Subject) => ReactNode;
}

/** Holds a sheet from when a thumb comes down on its opener. */
export function SheetSlot<Subject>({ of, children }: Props<Subject>): ReactElement | null {
  const shown = useStore(of.store);
  return shown && <Filled {...shown} draw={children} />;
}

function Filled<Subject>({
  subject,
  open,
  draw,
}: {
  subject: Subject;
  open: boolean;
  draw: Props<Subject>['children'];
}): ReactElement {
  const openerPreloaded = use(Preloaded);
  return <PreloadBoundary preloaded={!open || openerPreloaded}>{draw(subject)}</PreloadBoundary>;
}

/** For a sheet that is worth preloading before then. */
export function LikelySheet({
  of,
  ...rest
}: {
  of: SheetSwitch;
  early?: boolean;
  children: ReactNode;
}): ReactElement {
  const shown = useStore(of.store);
  return <Preload open={shown?.open ?? false} coming={shown !== null} {...rest} />;
}
