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
  of: SheetSwitch<OpenSheet>;
}

function SetupSheet({ sheet, seating, hasCamera, of: { open, close } }: Props): ReactElement {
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
          onMoved={(seat) => open({ kind: 'seat', seat })}
          onPickRole={(turn, cardCode) => open({ kind: 'pick', turn, cardCode })}
          onClose={close}
        />
      );
    case 'pick':
      return <PickRoleSheet turn={sheet.turn} cardCode={sheet.cardCode} seating={seating} onClose={close} />;
  }
}

export function SetupSheets(props: Omit<Props, 'sheet'>): ReactElement {
  return <SheetSlot of={props.of}>{(sheet) => <SetupSheet sheet={sheet} {...props} />}</SheetSlot>;
}
