import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice, Pill, Row, Section, Tag } from '../../../components/kit';
import { roleOf } from '../../../data/catalog';
import { countCards } from '../../../engine/deck';
import { scannedCount } from '../../../engine/scan/turn';
import { unscannedRoles } from '../../../engine/scan/verdict';
import { nameProblems } from '../../../engine/seating/begin';
import { isEmptySeat } from '../../../engine/seating/seats';
import type { Seating } from '../../../engine/seating/types';
import { services } from '../../../services';
import { useRoleIndex } from '../../../stores/customRoles';
import { useScan } from '../../../stores/scan';
import { colors } from '../../../theme';
import { SpareCardNote } from '../../seating';
import { cardsLabel } from './cardsLabel';
import { SeatTile, TILE_MARGIN } from './SeatTile';

interface Props {
  seating: Seating;
  currentSeat: number | null;
  onOpen: (seat: number) => void;
}

export function PlayerList({ seating, currentSeat, onOpen }: Props): ReactElement {
  const index = useRoleIndex();
  const showing = useScan((store) => store.showing);
  const started = scannedCount(seating) > 0;
  const problems = nameProblems(seating.seats);
  const listed = seating.seats
    .map((player, seat) => ({ player, seat }))
    .filter(({ player }) => !isEmptySeat(player));

  useEffect(() => (showing ? services().display.hideFromAppSwitcher() : undefined), [showing]);

  return (
    <>
      {started && <Reveals unscanned={unscannedRoles(seating).length} />}
      {showing === 'unscanned' && <RedMarks seating={seating} />}
      {showing === 'roles' && <SpareCardNote roleIds={seating.roleIds} seed={seating.seed} />}
      {listed.length > 0 && (
        <View role="group" aria-label="Players" style={styles.grid}>
          {listed.map(({ player, seat }) => (
            <SeatTile
              key={seat}
              seat={seat}
              player={player}
              role={showing === 'roles' && player.roleId !== null ? roleOf(index, player.roleId) : null}
              badName={problems[seat] !== null}
              current={seat === currentSeat}
              onOpen={onOpen}
            />
          ))}
        </View>
      )}
      {!started && (
        <Section title="Not scanned yet">
          <RedMarks seating={seating} />
        </Section>
      )}
    </>
  );
}

/** Both fold again at each scan: a mark that cleared in sight would give the role away. */
function Reveals({ unscanned }: { unscanned: number }): ReactElement {
  const { showing, show } = useScan();
  const rolesShown = showing === 'roles';
  return (
    <Row wrap style={styles.reveals}>
      {unscanned === 0 ? (
        <Notice tone="success" text="Everyone has a role" />
      ) : (
        <Pill
          label={`${unscanned} not scanned`}
          icon="alert-circle"
          iconColor={colors.red}
          aria-expanded={showing === 'unscanned'}
          onPress={() => show(showing === 'unscanned' ? null : 'unscanned')}
          style={styles.count}
        />
      )}
      <Pill
        label={rolesShown ? 'Hide roles' : 'Show roles'}
        icon={rolesShown ? 'eye-off' : 'eye'}
        onPress={() => show(rolesShown ? null : 'roles')}
      />
    </Row>
  );
}

function RedMarks({ seating }: { seating: Seating }): ReactElement {
  const index = useRoleIndex();
  return (
    <Row wrap gap={6} role="group" aria-label="Not scanned yet">
      {countCards(unscannedRoles(seating), index).map((cards) => (
        <Tag key={cards.role.id} label={cardsLabel(cards)} icon="alert-circle" color={colors.red} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
  reveals: { justifyContent: 'space-between' },
  count: { backgroundColor: colors.redWash },
});
