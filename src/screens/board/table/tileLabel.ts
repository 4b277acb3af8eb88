import type { TileView } from '../../../engine/view/types';

export const LIFE_NAMES = { alive: 'Alive', dead: 'Dead', left: 'Gone home' } as const;

/** All that a tile shows, in words: "Ann, seat 1, Seer, Protected, picked". */
export function tileLabel(tile: TileView): string {
  const alive = tile.life === 'alive';
  return [
    tile.name,
    `seat ${tile.seat + 1}`,
    tile.role?.name,
    !alive && LIFE_NAMES[tile.life].toLowerCase(),
    tile.unannounced && 'not yet announced',
    ...tile.badges.map(({ label }) => label),
    tile.accused && 'accused',
    tile.awake && 'awake',
    tile.picked && 'picked',
    alive && tile.barred && `barred: ${tile.barred}`,
  ]
    .filter(Boolean)
    .join(', ');
}
