import { useState, type ReactElement, type ReactNode } from 'react';
import { LinkRow, Preload, Sheet } from '../../components/kit';

interface Props {
  icon: string;
  label: string;
  /** How the settings inside stand. */
  summary: string;
  subtitle: string;
  children: ReactNode;
}

/** One row for several settings, which open in a sheet. */
export function SheetRow({ icon, label, summary, subtitle, children }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <LinkRow icon={icon} label={label} hint={summary} onPress={() => setOpen(true)} />
      <Preload open={open}>
        <Sheet title={label} subtitle={subtitle} onClose={() => setOpen(false)}>
          {children}
        </Sheet>
      </Preload>
    </>
  );
}
