import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TileView } from '../../../engine';
import { playerName, t } from '../../../services/words';
import { useBoard } from '../../../stores/board';
import { GUTTER } from '../../../theme';
import { CuedScroll } from '../CuedScroll';
import type { Place, SeatPlan } from './geometry';
import { TABLE_MARGIN } from './layout';
import { RingMiddle } from './RingMiddle';
import { shortNames } from './shortNames';
import { Tile } from './Tile';
import { designTile, emsIn } from './tileDesign';
import { useTableBoard } from './useTableBoard';

/** The seats as the moderator sees them, from behind the one at the foot. */
interface Table {
  plan: SeatPlan;
  foot: number;
  direction: 1 | -1;
}

function placeOf({ seat }: TileView, { plan: { places }, foot, direction }: Table): Place | undefined {
  return places[(direction * (seat - 1 - foot) + places.length) % places.length];
}

/** Whom the moderator must find in the circle at this step. */
function sought(tiles: readonly TileView[]): TileView[] {
  const pointedAt = tiles.filter((tile) => tile.pointedAt);
  return pointedAt.length > 0 ? pointedAt : tiles.filter(({ awake, unannounced }) => awake || unannounced);
}

export function SeatMap({ plan, height }: { plan: SeatPlan; height: number }): ReactElement {
  const { board, behind } = useTableBoard();
  const seats = board.tiles.length;
  const ring = plan.shape === 'ring';
  const foot = useBoard(({ standingAt }) => (ring ? standingAt % seats : 0));
  const direction = useBoard(({ clockwise }) => (clockwise || !ring ? 1 : -1));
  const table: Table = { plan, foot, direction };
  const tops = sought(board.tiles).map((tile) => placeOf(tile, table)?.top ?? 0);
  const bottom = Math.max(...tops) + plan.tile.height + 2 * TABLE_MARGIN;
  return (
    <View aria-busy={behind} collapsable={false} style={[styles.table, { height }]}>
      <CuedScroll
        more={t('board.morePlayers')}
        turn={board.prompt?.id ?? ''}
        wanted={tops.length > 0 ? { top: Math.min(...tops), bottom } : null}
        style={styles.fill}
        contentStyle={styles.content}
      >
        <Seats plan={plan} foot={foot} direction={direction} />
      </CuedScroll>
    </View>
  );
}

/** It reads the board itself: handed down through the scroll view, a new one would have React search every tile. */
function Seats(table: Table): ReactElement {
  const { plan } = table;
  const { tiles, prompt, graveyard, eyesClosed } = useTableBoard().board;
  const peeking = useBoard((board) => board.peeking);
  const design = useMemo(() => designTile(plan.tile), [plan]);
  const roll = tiles.map(({ name }) => name).join('\n');
  const names = useMemo(
    () => shortNames(roll.split('\n').map(playerName), emsIn(design.name)),
    [roll, design],
  );

  const revealed = new Set(graveyard.filter(({ role }) => role !== null).map(({ id }) => id));
  return (
    <View role="group" aria-label={t('board.players')} style={{ width: plan.width, height: plan.height }}>
      {plan.shape === 'ring' && <RingMiddle {...table} />}
      {tiles.map((tile, chair) => (
        <Tile
          key={tile.id}
          tile={tile}
          design={design}
          place={placeOf(tile, table)}
          shortName={names[chair] ?? tile.name}
          eyesClosed={eyesClosed}
          peeking={peeking}
          counted={tile.id === prompt?.tally?.target}
          revealed={tile.life !== 'alive' && revealed.has(tile.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  table: { flexShrink: 1, marginBottom: 'auto', marginHorizontal: -GUTTER },
  content: { alignItems: 'center', paddingVertical: TABLE_MARGIN, userSelect: 'none' },
});
