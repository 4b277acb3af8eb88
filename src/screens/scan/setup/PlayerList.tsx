import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenfulFirst, type PressHandlers } from '../../../components/kit';
import { roleOf } from '../../../data/catalog';
import { isEmptySeat, nameProblems, type Seating } from '../../../engine/seating';
import { t } from '../../../services/words';
import { useScan } from '../../../stores/scan';
import { useSetUpCollection } from '../../../stores/seating';
import { SeatTile, TILE_MARGIN } from './SeatTile';

interface Props {
  seating: Seating;
  /** The seats to list, when not all. */
  only?: readonly number[];
  currentSeat: number | null;
  tapping: (seat: number) => PressHandlers;
}

export function PlayerList({ seating: { seats }, only, currentSeat, tapping }: Props): ReactElement | null {
  const { index } = useSetUpCollection();
  const rolesShown = useScan((store) => store.showing === 'roles');
  const problems = nameProblems(seats);
  const listed = useScreenfulFirst(
    seats.flatMap((player, seat) =>
      isEmptySeat(player) || only?.includes(seat) === false ? [] : { player, seat },
    ),
  );

  if (listed.length === 0) return null;
  return (
    <View role="group" aria-label={t('scan.players')} style={styles.grid}>
      {listed.map(({ player, seat }) => (
        <SeatTile
          key={seat}
          seat={seat}
          player={player}
          role={rolesShown && player.roleId !== null ? roleOf(index, player.roleId) : null}
          badName={problems[seat] !== null}
          current={seat === currentSeat}
          tapping={tapping}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN } });
