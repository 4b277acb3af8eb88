// What the town square says in its largest type, after the time.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedText } from '../../../components/cards';
import { Icon, Row } from '../../../components/kit';
import { EMBLEMS } from '../../../data/emblems';
import type { Size } from '../../../data/types';
import type { BoardView } from '../../../engine';
import { forTable } from '../../../services/words';
import { chosenRim, colors, radius, shaded, space, tints } from '../../../theme';

interface Props extends Size {
  board: BoardView;
}

export function Accused({ board: { tiles, day }, width, height }: Props): ReactElement | null {
  const runoff = day?.pointing?.runoff ?? [];
  const names = tiles.filter(({ id, accused }) => accused || runoff.includes(id)).map(({ name }) => name);
  if (names.length === 0) return null;
  const emblem = Math.round(height * 0.6);
  const line = { width: width - emblem - 3 * space.lg, center: false };
  return (
    <Row accessible gap={space.md} style={[styles.accused, { height }]}>
      <Icon name={EMBLEMS.accused} size={emblem} color={colors.orange} />
      <View>
        <FittedText {...line} height={height * 0.26} largest={height} color={colors.cream}>
          {forTable.t(runoff.length > 0 ? 'square.runoff' : 'square.accused')}
        </FittedText>
        <FittedText {...line} bold height={height * 0.66} largest={height}>
          {forTable.t('grammar.text', { text: names })}
        </FittedText>
      </View>
    </Row>
  );
}

export function Counts({ board: { alive, day, graveyard }, width, height }: Props): ReactElement {
  const votes = day?.votesNeeded;
  const counts = [
    ['square.alive', alive] as const,
    votes ? (['square.votes', votes] as const) : (['square.out', graveyard.length] as const),
  ];
  return (
    <Row gap={0} style={styles.counts}>
      {counts.map(([label, count]) => (
        <View key={label} accessible style={styles.count}>
          <FittedText bold width={width / 2} height={height * 0.76} largest={height}>
            {String(count)}
          </FittedText>
          <FittedText
            width={width / 2}
            height={Math.max(20, height * 0.26)}
            largest={height}
            color={colors.soft}
          >
            {forTable.t(label, { count })}
          </FittedText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  accused: {
    ...shaded(tints.secret),
    ...chosenRim,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    borderWidth: 2,
    borderRadius: radius.xl,
  },
  counts: { alignItems: 'flex-start' },
  count: { flex: 1, alignItems: 'center' },
});
