import type { ReactElement } from 'react';
import { Preload } from '../../../components/kit';
import type { ScanTurn } from '../../../engine/scan';
import type { Seating } from '../../../engine/seating';
import { PlayersSheet, PullListSheet } from '../../seating';
import { OptionsSheet } from './OptionsSheet';
import { PickRoleSheet } from './PickRoleSheet';
import { SeatSheet } from './SeatSheet';

export type OpenSheet =
  | { kind: 'options' | 'players' | 'pullList' }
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
    case 'options':
      return <OptionsSheet onOpen={(kind) => onChange({ kind })} onClose={close} />;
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
  sheet,
  ...rest
}: Omit<Props, 'sheet'> & { sheet: OpenSheet | null }): ReactElement {
  return (
    <>
      {sheet && sheet.kind !== 'options' && <SetupSheet sheet={sheet} {...rest} />}
      <Preload open={sheet?.kind === 'options'}>
        <SetupSheet sheet={{ kind: 'options' }} {...rest} />
      </Preload>
    </>
  );
}
