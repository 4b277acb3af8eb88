import { useMemo, type ReactElement } from 'react';
import { Pill } from '../../components/kit';
import { summarize } from '../../engine';
import { playersOf } from '../../engine/seating/deal';
import { isTaken, seatPlayers } from '../../engine/seating/seats';
import { useLiveGame } from '../../stores/liveGame';
import { useSeating } from '../../stores/seating';

/** For a new deck at the same table: offered while nobody is seated and the last game's players all fit. */
export function LastPlayersButton(): ReactElement | null {
  const game = useLiveGame((store) => store.game);
  const { seating, change } = useSeating();
  const players = useMemo(() => (game ? playersOf(game.setup, summarize(game)) : []), [game]);
  if (!seating || seating.seats.some(isTaken)) return null;
  if (players.length > seating.seats.length || !players.some(isTaken)) return null;
  return (
    <Pill
      label="Seat last game’s players"
      icon="account-group"
      onPress={() => change((latest) => seatPlayers(latest, players))}
    />
  );
}
