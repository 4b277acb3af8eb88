import { useEffect, type ReactElement } from 'react';
import { Pill } from '../../components/kit';
import { isTaken, seatPlayers } from '../../engine/seating';
import { t } from '../../services/words';
import { countLastPlayers, readLastPlayers, useLastTableSize } from '../../stores/lastPlayers';
import { useSeating } from '../../stores/seating';

/** For a new deck at the same table: offered while nobody is seated and the last game's players all fit. */
export function LastPlayersButton(): ReactElement | null {
  const freeSeats = useSeating(({ seating }) =>
    seating && !seating.seats.some(isTaken) ? seating.seats.length : 0,
  );
  const needed = useLastTableSize();
  const vacant = freeSeats > 0;

  useEffect(() => {
    if (vacant) void countLastPlayers();
  }, [vacant]);

  async function seatThem(): Promise<void> {
    const players = await readLastPlayers();
    useSeating
      .getState()
      .change((seating) =>
        seating.seats.some(isTaken) || players.length > seating.seats.length
          ? seating
          : seatPlayers(seating, players),
      );
  }

  if (needed === 0 || needed > freeSeats) return null;
  return <Pill label={t('seating.lastPlayers')} icon="account-group" onPress={seatThem} />;
}
