import { useEffect, useState, type ReactElement } from 'react';
import { Pill } from '../../components/kit';
import type { SeatSetup } from '../../engine/game/record';
import { isTaken, seatPlayers } from '../../engine/seating/seats';
import { t } from '../../services/words';
import { readLastPlayers } from '../../stores/lastPlayers';
import { useSeating } from '../../stores/seating';

/** For a new deck at the same table: offered while nobody is seated and the last game's players all fit. */
export function LastPlayersButton(): ReactElement | null {
  const freeSeats = useSeating(({ seating }) =>
    seating && !seating.seats.some(isTaken) ? seating.seats.length : 0,
  );
  const [players, setPlayers] = useState<SeatSetup[]>([]);
  const vacant = freeSeats > 0;

  useEffect(() => {
    if (vacant) void readLastPlayers().then(setPlayers);
  }, [vacant]);

  if (players.length > freeSeats || !players.some(isTaken)) return null;
  return (
    <Pill
      label={t('seating.lastPlayers')}
      icon="account-group"
      onPress={() => useSeating.getState().change((seating) => seatPlayers(seating, players))}
    />
  );
}
