import type { ReactElement, ReactNode } from 'react';
import { LikelySheet, LinkRow, Sheet, useSheetSwitch } from '../../components/kit';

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
  const sheet = useSheetSwitch();
  return (
    <>
      <LinkRow icon={icon} label={label} hint={summary} {...sheet.opening()} />
      <LikelySheet of={sheet}>
        <Sheet title={label} subtitle={subtitle} onClose={sheet.close}>
          {children}
        </Sheet>
      </LikelySheet>
    </>
  );
}
