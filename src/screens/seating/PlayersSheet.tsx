import { useState, type ReactElement } from 'react';
import { ask, Button, IconButton, Notice, Sheet, Tag, Tap } from '../../components/kit';
import { MIN_PLAYERS } from '../../data/catalog';
import type { SeatSetup } from '../../engine/game/record';
import { seatName } from '../../engine/names';
import { deckChange, dropPlayer } from '../../engine/seating/players';
import { isTaken, moveSeat } from '../../engine/seating/seats';
import { newSeed } from '../../services/entropy';
import { useCollection } from '../../stores/collection';
import { useSeating } from '../../stores/seating';
import { colors } from '../../theme';
import { AddPlayerField } from './AddPlayerField';
import { PlayerRow } from './PlayerRow';
import { SheetList } from './SheetList';
import { TableActions } from './TableActions';

function mayDrop(name: string): Promise<boolean> {
  return ask({
    title: `Drop ${name}?`,
    message: 'Their seat closes, and the deck loses a card.',
    confirmLabel: 'Drop',
    danger: true,
  });
}

function mayLeave(): Promise<boolean> {
  return ask({
    title: 'Leave without the new player?',
    message: 'The name that you typed has no seat until you tap Add.',
    confirmLabel: 'Leave',
  });
}

/** Adds, drops and reseats players. A move takes two taps, however far it goes. */
export function PlayersSheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const { seating, change } = useSeating();
  const collection = useCollection();
  const [mover, setMover] = useState<{ seat: number; name: string } | null>(null);
  const [namePending, setNamePending] = useState(false);
  if (!seating) return null;
  const { seats } = seating;
  const atFewest = seats.length <= MIN_PLAYERS;

  async function drop(player: SeatSetup, seat: number): Promise<void> {
    if (isTaken(player) && !(await mayDrop(seatName(player.name, seat)))) return;
    change((latest) => dropPlayer(latest, seat, collection, newSeed()));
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
      <Tap aria-label={`Move ${mover.name} to seat ${seat + 1}`} onPress={() => move(mover.seat, seat)}>
        <PlayerRow seat={seat} player={player} lifted={seat === mover.seat}>
          <Tag label={seat === mover.seat ? 'Stay' : 'Sit here'} color={colors.cream} />
        </PlayerRow>
      </Tap>
    ) : (
      <PlayerRow seat={seat} player={player}>
        <IconButton
          bare
          icon="swap-vertical"
          label={`Move ${name}`}
          onPress={() => setMover({ seat, name })}
        />
        <IconButton
          bare
          icon="account-minus"
          label={`Drop ${name}`}
          disabled={atFewest}
          onPress={() => drop(player, seat)}
        />
      </PlayerRow>
    );
  }

  const headcount = `${seats.length} players${atFewest ? ', the fewest that can play' : ''}`;
  return (
    <Sheet
      fill
      title="Players"
      subtitle={mover ? `Tap the new seat for ${mover.name}` : headcount}
      onClose={close}
      footer={
        <>
          <Notice tone="warning" text={deckChange(seating, collection.index)} />
          <AddPlayerField seats={seats} onPending={setNamePending} />
          <Button label="Done" tone="quiet" onPress={close} />
        </>
      }
    >
      <SheetList
        items={seats}
        keyOf={(_, seat) => String(seat)}
        renderRow={renderRow}
        footer={<TableActions />}
      />
    </Sheet>
  );
}
