import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BoardView, TileView } from '../../../engine';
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

/** Whom the moderator must find in the circle at this step. */
function sought(tiles: readonly TileView[]): TileView[] {
  const pointedAt = tiles.filter((tile) => tile.pointedAt);
  return pointedAt.length > 0 ? pointedAt : tiles.filter(({ awake, unannounced }) => awake || unannounced);
}

export function SeatMap({ plan, height }: { plan: SeatPlan; height: number }): ReactElement {
  const { board, behind } = useTableBoard();
  return (
    <View aria-busy={behind} collapsable={false} style={[styles.table, { height }]}>
      <Seats board={board} plan={plan} />
    </View>
  );
}

const Seats = memo(function Seats({ board, plan }: { board: BoardView; plan: SeatPlan }): ReactElement {
  const { tiles, prompt, graveyard, eyesClosed } = board;
  const ring = plan.shape === 'ring';
  const seats = tiles.length;
  const peeking = useBoard((board) => board.peeking);
  const foot = useBoard(({ standingAt }) => (ring ? standingAt % seats : 0));
  const direction = useBoard(({ clockwise }) => (clockwise || !ring ? 1 : -1));
  const design = useMemo(() => designTile(plan.tile), [plan]);
  const roll = tiles.map(({ name }) => name).join('\n');
  const names = useMemo(
    () => shortNames(roll.split('\n').map(playerName), emsIn(design.name)),
    [roll, design],
  );

  const placeOf = ({ seat }: TileView): Place | undefined =>
    plan.places[(direction * (seat - 1 - foot) + seats) % seats];
  const revealed = new Set(graveyard.filter(({ role }) => role !== null).map(({ id }) => id));
  const tops = sought(tiles).map((tile) => placeOf(tile)?.top ?? 0);
  const bottom = Math.max(...tops) + plan.tile.height + 2 * TABLE_MARGIN;
  return (
    <CuedScroll
      more={t('board.morePlayers')}
      turn={prompt?.id ?? ''}
      wanted={tops.length > 0 ? { top: Math.min(...tops), bottom } : null}
      style={styles.fill}
      contentStyle={styles.content}
    >
      <View role="group" aria-label={t('board.players')} style={{ width: plan.width, height: plan.height }}>
        {ring && <RingMiddle foot={foot} direction={direction} plan={plan} />}
        {tiles.map((tile, chair) => (
          <Tile
            key={tile.id}
            tile={tile}
            design={design}
            place={placeOf(tile)}
            shortName={names[chair] ?? tile.name}
            eyesClosed={eyesClosed}
            peeking={peeking}
            counted={tile.id === prompt?.tally?.target}
            revealed={tile.life !== 'alive' && revealed.has(tile.id)}
          />
        ))}
      </View>
    </CuedScroll>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  table: { flexShrink: 1, marginBottom: 'auto', marginHorizontal: -GUTTER },
  content: { alignItems: 'center', paddingVertical: TABLE_MARGIN, userSelect: 'none' },
});
