// The terms that the cards use.
import { roleOf, SEER_ID, VILLAGER_ID, WEREWOLF_ID } from '../../data/catalog';
import type { GameSnapshot, RoleContext } from '../game/context';
import { living, playersWhere } from '../game/players';
import type { PlayerId } from '../game/record';
import type { Player } from '../game/state';
import { now } from '../game/time';

export function wolvesDealt({ game }: RoleContext): number {
  return playersWhere(game, ({ dealtRoleId }) => dealtRoleId !== null && roleOf(game.roles, dealtRoleId).wolf)
    .length;
}

/** A number of picks that grows with the pack, and is never under `least`. */
export function wolvesLess(fewer: number, least = 1): (actor: RoleContext) => number {
  return (actor) => Math.max(least, wolvesDealt(actor) - fewer);
}

export function isVillager({ roleId }: Player): boolean {
  return roleId === VILLAGER_ID;
}

export function isSpecial(player: Player): boolean {
  return !isVillager(player) && player.roleId !== WEREWOLF_ID;
}

export function isVillageSpecial(player: Player): boolean {
  return player.team === 'village' && isSpecial(player);
}

/** A wolf whom the werewolves' allies serve: any but their rivals. */
export function isPackWolf({ wolf, roleId }: Player): boolean {
  return wolf && roleId !== 'red-wolf';
}

export function isSeer({ roleId }: Player): boolean {
  return roleId === SEER_ID;
}

export function livingSeers(game: GameSnapshot): PlayerId[] {
  return living(game, isSeer);
}

export function isLastWolf({ game, self }: RoleContext): boolean {
  return living(game, ({ wolf, id }) => wolf && id !== self).length === 0;
}

/** Whether a wolf has died, at most this many ticks ago. */
export function wolfDied({ game }: RoleContext, ticksAgo = Infinity): boolean {
  return game.state.players.some(
    ({ wolf, death }) => wolf && death !== null && death.tick >= now(game) - ticksAgo,
  );
}
