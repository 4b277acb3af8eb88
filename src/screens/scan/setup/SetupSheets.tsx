import type { ReactElement } from 'react';
import { SheetSlot, type SheetSwitch } from '../../../components/kit';
import type { ScanTurn } from '../../../engine/scan';
import type { Seating } from '../../../engine/seating';
import { PlayersSheet, PullListSheet } from '../../seating';
import { PickRoleSheet } from './PickRoleSheet';
import { SeatSheet } from './SeatSheet';

export type OpenSheet =
  | { kind: 'players' | 'pullList' }
  | { kind: 'seat'; seat: number }
  | { kind: 'pick'; turn: ScanTurn; cardCode: string | null };

interface Props {
  sheet: OpenSheet;
  seating: Seating;
  hasCamera: boolean;
  onChange: (sheet: OpenSheet | null) => void;
}

function SetupSheet({ sheet, seating, hasCamera, onChange }: Props): ReactElement {
  const close = (): void => onChange(null);
  switch (sheet.kind) {
    case 'players':
      return <PlayersSheet onClose={close} />;
    case 'pullList':
      return <PullListSheet onClose={close} />;
    case 'seat':
      return (
        <SeatSheet
          seat={sheet.seat}
          seating={seating}
          hasCamera={hasCamera}
          onMoved={(seat) => onChange({ kind: 'seat', seat })}
          onPickRole={(turn, cardCode) => onChange({ kind: 'pick', turn, cardCode })}
          onClose={close}
        />
      );
    case 'pick':
      return <PickRoleSheet turn={sheet.turn} cardCode={sheet.cardCode} seating={seating} onClose={close} />;
  }
}

export function SetupSheets({
  of,
  ...table
}: Pick<Props, 'seating' | 'hasCamera'> & { of: SheetSwitch<OpenSheet> }): ReactElement {
  const onChange = (sheet: OpenSheet | null): void => (sheet ? of.open(sheet) : of.close());
  return <SheetSlot of={of}>{(sheet) => <SetupSheet {...{ sheet, onChange }} {...table} />}</SheetSlot>;
}
