// The terms that the cards use.
import { roleOf, SEER_ID, VILLAGER_ID, WEREWOLF_ID } from '../../data/catalog';
import type { Table, Turn } from '../game/powers';
import { living, seatsWhere } from '../game/seats';
import type { Seat } from '../game/state';
import { now } from '../game/time';

export function wolvesDealt({ table }: Turn): number {
  return seatsWhere(table, ({ dealtRoleId }) => dealtRoleId !== null && roleOf(table.roles, dealtRoleId).wolf)
    .length;
}

/** A number of picks that grows with the pack, and is never under `least`. */
export function wolvesLess(fewer: number, least = 1): (turn: Turn) => number {
  return (turn) => Math.max(least, wolvesDealt(turn) - fewer);
}

export function isVillager({ roleId }: Seat): boolean {
  return roleId === VILLAGER_ID;
}

export function isSpecial(player: Seat): boolean {
  return !isVillager(player) && player.roleId !== WEREWOLF_ID;
}

export function isVillageSpecial(player: Seat): boolean {
  return player.team === 'village' && isSpecial(player);
}

export function isSeer({ roleId }: Seat): boolean {
  return roleId === SEER_ID;
}

export function livingSeers(table: Table): number[] {
  return living(table, isSeer);
}

export function isLastWolf({ table, self }: Turn): boolean {
  return living(table, (player, seat) => player.wolf && seat !== self).length === 0;
}

/** Whether a wolf has died, at most this many ticks ago. */
export function wolfDied({ table }: Turn, ticksAgo = Infinity): boolean {
  return table.state.seats.some(
    ({ wolf, death }) => wolf && death !== null && death.tick >= now(table) - ticksAgo,
  );
}
