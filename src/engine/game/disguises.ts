import type { GameContext } from './context';
import { listeners } from './listeners';
import { playerOf } from './players';
import type { PlayerId } from './record';

/** Disguises stack in this order. The first two fool every wolf check; the rest only the Seer's. */
export const DISGUISE_LAYER = { nature: 0, frame: 1, cloak: 2, inversion: 3, blindness: 4 } as const;

export function looksLikeWolf(
  game: GameContext,
  target: PlayerId,
  lastLayer: number = DISGUISE_LAYER.frame,
): boolean {
  return listeners(game, 'disguise')
    .filter(({ hook }) => hook.layer <= lastLayer)
    .sort((a, b) => a.hook.layer - b.hook.layer)
    .reduce((soFar, { hook, actor }) => hook.looksWolf(actor, target, soFar), playerOf(game, target).wolf);
}
