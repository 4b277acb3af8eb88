import { listeners } from '../game/listeners';
import type { Power, Table } from '../game/powers';
import { seatAt } from '../game/seats';

/** Disguises stack in this order. The first two fool every wolf check; the rest only the Seer's. */
export const DISGUISE_LAYER = { nature: 0, frame: 1, cloak: 2, inversion: 3, blindness: 4 } as const;

export function looksLikeWolf(
  table: Table,
  target: number,
  lastLayer: number = DISGUISE_LAYER.frame,
): boolean {
  return listeners(table, 'disguise')
    .filter(({ hook }) => hook.layer <= lastLayer)
    .sort((a, b) => a.hook.layer - b.hook.layer)
    .reduce((soFar, { hook, turn }) => hook.looksWolf(turn, target, soFar), seatAt(table, target).wolf);
}

export function readsAsWolf(wolf: boolean): Power {
  return {
    innate: true,
    disguise: {
      layer: DISGUISE_LAYER.nature,
      looksWolf: ({ self }, target, soFar) => (target === self ? wolf : soFar),
    },
  };
}
