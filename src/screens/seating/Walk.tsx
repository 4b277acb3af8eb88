import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HoldToShow, OwnCard } from '../../components/cards';
import { useScreenAwake } from '../../components/display';
import { Button, Row } from '../../components/kit';
import { seatName } from '../../engine/names';
import { EMPTY_SEAT, nextStop, withCardSeen, type Seating } from '../../engine/seating';
import { forTable, t } from '../../services/words';
import { useSeating, useSetUpCollection } from '../../stores/seating';

/** One stop of the walk round the table. The cards on Arrange, which lies underneath, are face down. */
export function Walk({ seating, seat }: { seating: Seating; seat: number }): ReactElement {
  const { index } = useSetUpCollection();
  const { walkTo, change } = useSeating.getState();
  useScreenAwake();

  const { seats } = seating;
  const { name: typed, roleId } = seats[seat] ?? EMPTY_SEAT;
  const name = seatName(typed, seat);
  const role = index.get(roleId ?? '');
  const seen = seats[seat]?.seen;
  const next = nextStop(seating);
  const onward = next === null ? 'common.done' : 'seating.walkNext';
  return (
    <HoldToShow
      title={forTable.playerName(name)}
      hint={t(seen ? 'seating.walkSeatSeen' : 'seating.walkSeat', { seat: seat + 1, count: seats.length })}
      actions={
        <Row style={styles.steps}>
          <Button
            small
            oneLine
            flex={2}
            tone="quiet"
            label={t('seating.walkBack')}
            disabled={seat === 0}
            onPress={() => walkTo(seat - 1)}
          />
          <Button
            small
            flex={3}
            tone={seen ? 'done' : 'quiet'}
            label={t(seen ? onward : 'seating.walkSkip')}
            onPress={() => walkTo(next)}
          />
        </Row>
      }
      onShown={() => change(withCardSeen)}
      onClose={() => walkTo(null)}
    >
      {role && <OwnCard name={name} role={role} />}
    </HoldToShow>
  );
}

const styles = StyleSheet.create({ steps: { alignSelf: 'stretch' } });
