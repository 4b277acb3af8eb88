import type { TileView } from '../../../engine';
import { playerName, roleName, t, words } from '../../../services/words';

/** All that a tile shows, in words: "Ann, seat 1, Seer, Protected, picked". */
export function tileLabel(tile: TileView): string {
  const alive = tile.life === 'alive';
  return [
    playerName(tile.name),
    t('board.tile.seat', { seat: tile.seat }),
    tile.role && roleName(tile.role),
    tile.life !== 'alive' && t(`board.tile.${tile.life}`),
    tile.unannounced && t('board.tile.unannounced'),
    ...tile.badges.map(({ label }) => words(label)),
    tile.accused && t('board.tile.accused'),
    alive && tile.accusedToday && !tile.accused && t('board.tile.accusedToday'),
    !!tile.votes && t('board.tile.votes', { count: tile.votes }),
    tile.handUp && t('board.tile.handUp'),
    tile.pointedAt && t('board.tile.pointedAt'),
    tile.awake && t('board.tile.awake'),
    tile.picked && t('board.tile.picked'),
    alive && tile.barred && t('board.tile.barred', { why: tile.barred }),
  ]
    .filter(Boolean)
    .join(', ');
}
