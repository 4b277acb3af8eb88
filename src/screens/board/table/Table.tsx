import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../services/words';
import { useBoard } from '../../../stores/board';
import { GUTTER } from '../../../theme';
import { CuedScroll } from '../CuedScroll';
import { useShownBoard } from '../useShownBoard';
import type { TableLayout } from './geometry';
import { TABLE_MARGIN } from './layout';
import { RingHub } from './RingHub';
import { isDimmed, Tile } from './Tile';
import { designTile } from './tileDesign';

export function Table({ layout }: { layout: TableLayout }): ReactElement {
  const { width, height } = layout;
  return (
    <View style={[styles.table, { height: height + 2 * TABLE_MARGIN }]}>
      <CuedScroll more={t('board.morePlayers')} contentStyle={styles.content}>
        <View role="group" aria-label={t('board.players')} style={{ width, height }}>
          <Seats layout={layout} />
        </View>
      </CuedScroll>
    </View>
  );
}

/** With more seats barred than this, the few bright ones say it better than a dot on each. */
const MOST_FLAGGED = 8;

function Seats({ layout }: { layout: TableLayout }): ReactElement {
  const { tiles } = useShownBoard();
  const ring = layout.shape === 'ring';
  const design = useMemo(() => designTile(layout.tile, ring), [layout, ring]);
  const seats = tiles.length;
  const foot = useBoard(({ standingAt }) => (ring ? standingAt % seats : 0));
  const direction = useBoard(({ clockwise }) => (clockwise || !ring ? 1 : -1));
  const fewBarred = tiles.filter(isDimmed).length <= MOST_FLAGGED;
  return (
    <>
      {ring && <RingHub tiles={tiles} foot={foot} direction={direction} layout={layout} />}
      {tiles.map((tile) => (
        <Tile
          key={tile.id}
          tile={tile}
          design={design}
          flagged={fewBarred && isDimmed(tile)}
          place={layout.places[(direction * (tile.seat - 1 - foot) + seats) % seats]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  table: { flexShrink: 1, marginBottom: 'auto', marginHorizontal: -GUTTER },
  content: { alignItems: 'center', paddingVertical: TABLE_MARGIN },
});
