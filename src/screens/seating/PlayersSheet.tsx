import { use, useState, type ReactElement } from 'react';
import { ask, Button, IconButton, Preloaded, Sheet, Tag, Tap } from '../../components/kit';
import { MIN_PLAYERS } from '../../data/catalog';
import type { SeatSetup } from '../../engine';
import { seatName } from '../../engine/names';
import type { Seating } from '../../engine/seating';
import { isTaken, moveSeat } from '../../engine/seating';
import { t } from '../../services/words';
import { useSeating } from '../../stores/seating';
import { colors } from '../../theme';
import { AddPlayerField } from './AddPlayerField';
import { DeckNotices } from './DeckNotices';
import { DropSheet } from './DropSheet';
import { PlayerRow } from './PlayerRow';
import { requestChange } from './questions';
import { SheetList } from './SheetList';
import { TableActions } from './TableActions';

function mayLeave(): Promise<boolean> {
  return ask({
    title: t('seating.leaveTitle'),
    message: t('seating.leaveMessage'),
    confirmLabel: t('seating.leave'),
  });
}

/** A preloaded list stays as it was, or it would be drawn again for every letter of every name. */
function useSeatingOnceOpen(): Seating | null {
  const preloaded = use(Preloaded);
  const [first] = useState(() => useSeating.getState().seating);
  return useSeating((store) => (preloaded ? first : store.seating));
}

/** Adds, drops and reseats players. A move takes two taps, however far it goes. */
export function PlayersSheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const seating = useSeatingOnceOpen();
  const change = useSeating((store) => store.change);
  const [leaver, setLeaver] = useState<number | null>(null);
  const [mover, setMover] = useState<{ seat: number; name: string } | null>(null);
  const [namePending, setNamePending] = useState(false);
  if (!seating) return null;
  const { seats, mode } = seating;
  const atFewest = seats.length <= MIN_PLAYERS;

  function drop(player: SeatSetup, seat: number): void {
    // In a roll call, even an unnamed seat may hold a card that the app doesn't know.
    if (isTaken(player) || mode === 'rollCall') setLeaver(seat);
    else void requestChange({ type: 'drop', seat });
  }

  async function close(): Promise<void> {
    if (!namePending || (await mayLeave())) onClose();
  }

  function move(from: number, to: number): void {
    change((latest) => moveSeat(latest, from, to));
    setMover(null);
  }

  function renderRow(player: SeatSetup, seat: number): ReactElement {
    const name = seatName(player.name, seat);
    return mover ? (
      <Tap
        aria-label={t('seating.moveTo', { name: mover.name, seat: seat + 1 })}
        onPress={() => move(mover.seat, seat)}
      >
        <PlayerRow seat={seat} player={player} lifted={seat === mover.seat}>
          <Tag label={t(seat === mover.seat ? 'seating.stay' : 'seating.sitHere')} color={colors.cream} />
        </PlayerRow>
      </Tap>
    ) : (
      <PlayerRow seat={seat} player={player}>
        <IconButton
          bare
          icon="swap-vertical"
          label={t('seating.move', { name })}
          onPress={() => setMover({ seat, name })}
        />
        <IconButton
          bare
          icon="account-minus"
          label={t('seating.dropPlayer', { name })}
          disabled={atFewest}
          onPress={() => drop(player, seat)}
        />
      </PlayerRow>
    );
  }

  const headcount = t(atFewest ? 'seating.fewestPlayers' : 'common.players', { count: seats.length });
  return (
    <Sheet
      fill
      title={t('seating.players')}
      subtitle={mover ? t('seating.tapNewSeat', { name: mover.name }) : headcount}
      onClose={close}
      footer={
        <>
          <DeckNotices />
          <AddPlayerField seats={seats} onPending={setNamePending} />
          <Button label={t('common.done')} tone="quiet" onPress={close} />
        </>
      }
    >
      <SheetList
        items={seats}
        keyOf={(_, seat) => String(seat)}
        renderRow={renderRow}
        footer={<TableActions />}
      />
      {leaver !== null && <DropSheet seating={seating} seat={leaver} onClose={() => setLeaver(null)} />}
    </Sheet>
  );
}
