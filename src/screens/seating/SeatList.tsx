import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, useScreenfulFirst } from '../../components/kit';
import { nameProblems, type Seating } from '../../engine/seating';
import { words } from '../../services/words';
import { useSetUpCollection } from '../../stores/seating';
import { SeatRow } from './SeatRow';
import type { NameEntry } from './useNameEntry';

interface Props {
  seating: Seating;
  entry: NameEntry;
}

const FIRST_SCREENFUL = 9;

/** Every field stays mounted, so Return can always reach the next. Those below the fold are drawn after the rest. */
export function SeatList({ seating, entry: { lastTyped, fields } }: Props): ReactElement {
  const { index } = useSetUpCollection();
  const { seats, mode } = seating;
  const before = useDeferredValue(seating);
  // Another way to deal changes every card, and those under the switch go first.
  const drawn = useScreenfulFirst(seats, FIRST_SCREENFUL).map((row, seat) => {
    const dealt = seat >= FIRST_SCREENFUL && before.mode !== mode ? before : seating;
    const { roleId, seen = false } = dealt.seats[seat] ?? row;
    return { ...row, roleId, seen: dealt.mode === 'noCards' ? seen : undefined };
  });
  const problems = nameProblems(seats, lastTyped).map((problem) => problem && words(problem));
  return (
    <Card style={styles.card}>
      {drawn.map(({ name, photoId, roleId, seen }, seat) => (
        <SeatRow
          key={seat}
          seat={seat}
          name={name}
          photoId={photoId}
          role={roleId === null ? undefined : index.get(roleId)}
          seen={seen}
          last={seat === seats.length - 1}
          problem={problems[seat] ?? null}
          fields={fields}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 5, paddingHorizontal: 10 } });
