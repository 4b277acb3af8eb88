import type { ReactElement } from 'react';
import { ask, Button, LinkRow, Row, RowsCard, Sheet } from '../../../components/kit';
import { Face } from '../../../components/players/Face';
import { seatName } from '../../../engine/names';
import { CARDS_ONLY, turnAt, type ScanStep, type ScanTurn } from '../../../engine/scan';
import { EMPTY_SEAT, isEmptySeat, moveSeat, type Seating } from '../../../engine/seating';
import { playerName, t } from '../../../services/words';
import { useScan } from '../../../stores/scan';
import { useSeating } from '../../../stores/seating';
import { useSettings } from '../../../stores/settings';
import { useTaughtCards } from '../../../stores/taughtCards';
import { colors } from '../../../theme';
import { SeatNameField } from './SeatNameField';

interface Props {
  seat: number;
  seating: Seating;
  hasCamera: boolean;
  onMoved: (seat: number) => void;
  onPickRole: (turn: ScanTurn, cardCode: string | null) => void;
  onClose: () => void;
}

/** The wrong card may simply have been scanned, so a taught one is corrected only on request. */
async function codeToCorrect(cardCode: string | null): Promise<string | null> {
  if (cardCode === null || !useTaughtCards.getState().cards.has(cardCode)) return null;
  const wrong = await ask({
    title: t('scan.taughtWrong.question'),
    message: t('scan.taughtWrong.detail'),
    confirmLabel: t('scan.taughtWrong.yes'),
    cancelLabel: t('scan.taughtWrong.no'),
  });
  return wrong ? cardCode : null;
}

export function SeatSheet({ seat, seating, hasCamera, onMoved, onPickRole, onClose }: Props): ReactElement {
  const { startTurn, clear } = useScan();
  const change = useSeating((store) => store.change);
  const player = seating.seats[seat] ?? EMPTY_SEAT;
  const name = seatName(player.name, seat);
  const turnFor = (step: ScanStep): ScanTurn =>
    turnAt(seating, seat, step, hasCamera ? useSettings.getState() : CARDS_ONLY);

  function redoStep(step: ScanStep): void {
    startTurn(turnFor(step));
    onClose();
  }

  async function changeRole(): Promise<void> {
    const cardCode = await codeToCorrect(player.cardCode);
    onPickRole(turnFor('card'), cardCode);
  }

  function move(to: number): void {
    clear();
    change((old) => moveSeat(old, seat, to));
    onMoved(to);
  }

  async function remove(): Promise<void> {
    const confirmed = await ask({
      title: t('scan.remove.question', { player: name }),
      message: t('scan.remove.detail'),
      confirmLabel: t('scan.remove.confirm'),
      danger: true,
    });
    if (!confirmed) return;
    useScan.getState().remove(seat);
    onClose();
  }

  return (
    <Sheet
      title={playerName(name)}
      subtitle={t('scan.seat', { seat: seat + 1, seats: seating.seats.length })}
      leading={<Face name={player.name} seat={seat} photoId={player.photoId} size={56} />}
      onClose={onClose}
    >
      <SeatNameField seat={seat} />
      <Row>
        <Button
          small
          tone="quiet"
          flex={1}
          label={t('scan.seat.moveEarlier')}
          disabled={seat === 0}
          onPress={() => move(seat - 1)}
        />
        <Button
          small
          tone="quiet"
          flex={1}
          label={t('scan.seat.moveLater')}
          disabled={seating.seats.slice(seat + 1).every(isEmptySeat)}
          onPress={() => move(seat + 1)}
        />
      </Row>
      <RowsCard>
        {hasCamera && (
          <LinkRow
            icon="qrcode"
            label={player.roleId ? t('scan.seat.rescan') : t('scan.seat.scan')}
            onPress={() => redoStep('card')}
          />
        )}
        <LinkRow icon="cards" label={t('scan.seat.pick')} onPress={() => void changeRole()} />
        {hasCamera && (
          <LinkRow
            icon="format-letter-case"
            label={t('scan.seat.readName')}
            onPress={() => redoStep('name')}
          />
        )}
        {hasCamera && (
          <LinkRow
            icon="camera"
            label={player.photoId ? t('scan.seat.retakePhoto') : t('scan.seat.addPhoto')}
            onPress={() => redoStep('face')}
          />
        )}
        <LinkRow
          icon="trash-can"
          label={t('scan.seat.remove')}
          color={colors.red}
          onPress={() => void remove()}
        />
      </RowsCard>
    </Sheet>
  );
}
