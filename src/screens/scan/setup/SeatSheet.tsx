import type { ReactElement } from 'react';
import { ask, Button, LinkRow, Row, RowsCard, Sheet } from '../../../components/kit';
import { Face } from '../../../components/players/Face';
import { seatName } from '../../../engine/names';
import type { Step, Turn } from '../../../engine/scan/turn';
import { isEmptySeat, moveSeat, vacateSeat } from '../../../engine/seating/seats';
import { EMPTY_SEAT, type Seating } from '../../../engine/seating/types';
import { useScan } from '../../../stores/scan';
import { useSeating } from '../../../stores/seating';
import { useTaughtCards } from '../../../stores/taughtCards';
import { colors } from '../../../theme';
import { SeatNameField } from './SeatNameField';

interface Props {
  seat: number;
  seating: Seating;
  hasCamera: boolean;
  onMoved: (seat: number) => void;
  onPickRole: (turn: Turn, cardCode: string | null) => void;
  onClose: () => void;
}

/** The wrong card may simply have been scanned, so a taught one is corrected only on request. */
async function codeToCorrect(cardCode: string | null): Promise<string | null> {
  if (cardCode === null || !useTaughtCards.getState().cards.has(cardCode)) return null;
  const wrong = await ask({
    title: 'Was this card taught wrong?',
    message: 'Then the role that you pick is remembered for it.',
    confirmLabel: 'Correct it',
    cancelLabel: 'No',
  });
  return wrong ? cardCode : null;
}

export function SeatSheet({ seat, seating, hasCamera, onMoved, onPickRole, onClose }: Props): ReactElement {
  const { redo, interrupt } = useScan();
  const change = useSeating((store) => store.change);
  const player = seating.seats[seat] ?? EMPTY_SEAT;
  const name = seatName(player.name, seat);

  function redoStep(step: Step): void {
    redo(seat, step);
    onClose();
  }

  async function changeRole(): Promise<void> {
    const cardCode = await codeToCorrect(player.cardCode);
    onPickRole(redo(seat, 'card'), cardCode);
  }

  function move(to: number): void {
    interrupt();
    change((old) => moveSeat(old, seat, to));
    onMoved(to);
  }

  async function remove(): Promise<void> {
    const message = 'The players after them move up a seat.';
    if (!(await ask({ title: `Remove ${name}?`, message, confirmLabel: 'Remove', danger: true }))) return;
    interrupt();
    change((old) => vacateSeat(old, seat));
    onClose();
  }

  return (
    <Sheet
      title={name}
      subtitle={`Seat ${seat + 1} of ${seating.seats.length}`}
      leading={<Face name={player.name} seat={seat} photoId={player.photoId} size={56} />}
      onClose={onClose}
    >
      <SeatNameField seat={seat} />
      <Row>
        <Button
          small
          tone="quiet"
          flex={1}
          label="Move earlier"
          disabled={seat === 0}
          onPress={() => move(seat - 1)}
        />
        <Button
          small
          tone="quiet"
          flex={1}
          label="Move later"
          disabled={seating.seats.slice(seat + 1).every(isEmptySeat)}
          onPress={() => move(seat + 1)}
        />
      </Row>
      <RowsCard>
        {hasCamera && (
          <LinkRow
            icon="qrcode"
            label={player.roleId ? 'Rescan card' : 'Scan card'}
            onPress={() => redoStep('card')}
          />
        )}
        <LinkRow icon="cards" label="Pick role by hand" onPress={() => void changeRole()} />
        {hasCamera && (
          <LinkRow icon="format-letter-case" label="Read name card" onPress={() => redoStep('name')} />
        )}
        {hasCamera && (
          <LinkRow
            icon="camera"
            label={player.photoId ? 'Retake photo' : 'Add photo'}
            onPress={() => redoStep('face')}
          />
        )}
        <LinkRow
          icon="trash-can"
          label="Remove from the list"
          color={colors.red}
          onPress={() => void remove()}
        />
      </RowsCard>
    </Sheet>
  );
}
