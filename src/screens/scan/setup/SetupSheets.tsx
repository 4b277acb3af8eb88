import type { ReactElement } from 'react';
import { Sheet } from '../../../components/kit';
import type { Turn } from '../../../engine/scan/turn';
import type { Seating } from '../../../engine/seating/types';
import { useScan } from '../../../stores/scan';
import { PlayersSheet, PullListSheet } from '../../seating';
import { OptionsSheet } from './OptionsSheet';
import { RolesLeft } from './RolesLeft';
import { SeatSheet } from './SeatSheet';

export type OpenSheet =
  | { kind: 'options' | 'players' | 'pullList' }
  | { kind: 'seat'; seat: number }
  | { kind: 'pick'; turn: Turn; cardCode: string | null };

interface Props {
  sheet: OpenSheet;
  seating: Seating;
  hasCamera: boolean;
  onChange: (sheet: OpenSheet | null) => void;
}

export function SetupSheets({ sheet, seating, hasCamera, onChange }: Props): ReactElement {
  const pick = useScan((store) => store.pick);
  const close = (): void => onChange(null);
  switch (sheet.kind) {
    case 'options':
      return <OptionsSheet deckId={seating.deckId} onOpen={(kind) => onChange({ kind })} onClose={close} />;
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
      return (
        <Sheet title="Pick role" subtitle="Keep the screen out of sight." onClose={close}>
          <RolesLeft
            seating={seating}
            onPick={(roleId) => {
              close();
              pick(sheet.turn, { roleId, cardCode: sheet.cardCode });
            }}
          />
        </Sheet>
      );
  }
}
