import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, useScreenfulFirst } from '../../components/kit';
import { nameProblems } from '../../engine/seating/begin';
import type { Seating } from '../../engine/seating/types';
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
export function SeatList({ seating: { seats, mode }, entry: { lastTyped, fields } }: Props): ReactElement {
  const { index } = useSetUpCollection();
  const drawn = useScreenfulFirst(seats, FIRST_SCREENFUL);
  const problems = nameProblems(seats, lastTyped).map((problem) => problem && words(problem));
  return (
    <Card style={styles.card}>
      {drawn.map(({ name, photoId, roleId, seen = false }, seat) => (
        <SeatRow
          key={seat}
          seat={seat}
          name={name}
          photoId={photoId}
          role={roleId === null ? undefined : index.get(roleId)}
          seen={mode === 'noCards' ? seen : undefined}
          last={seat === seats.length - 1}
          problem={problems[seat] ?? null}
          fields={fields}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 5, paddingHorizontal: 10 } });
