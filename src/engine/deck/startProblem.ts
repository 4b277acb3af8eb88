import { MAX_PLAYERS, MIN_PLAYERS, type RoleIndex } from '../../data/catalog';
import type { Role } from '../../data/types';
import { rolesOf, vampiresIn, wolvesIn } from './cards';

/** Why these cards would leave nothing to play for, or null. */
export function contestProblem(cards: readonly Role[]): string | null {
  const wolves = wolvesIn(cards);
  const vampires = vampiresIn(cards);
  if (wolves + vampires === 0) return 'There is no wolf or vampire to find. Swap one in.';
  if (vampires === 0 && wolves * 2 >= cards.length) {
    return `With ${wolves} wolves among ${cards.length} players, the wolves win at the deal. Swap a wolf out.`;
  }
  if (wolves === 0 && vampires * 2 >= cards.length) {
    return `With ${vampires} vampires among ${cards.length} players, the vampires win at the deal. Swap a vampire out.`;
  }
  return null;
}

/** Why a deck can't start a game for `playerCount` players, or null. */
export function startProblem(
  roleIds: readonly string[],
  index: RoleIndex,
  playerCount: number = roleIds.length,
): string | null {
  const spare = roleIds.length - playerCount;
  if (spare !== 0) {
    const remedy = spare > 0 ? `Take out ${spare}` : `Add ${-spare}`;
    return `${playerCount} players need ${playerCount} cards, and this deck has ${roleIds.length}. ${remedy}.`;
  }
  if (playerCount < MIN_PLAYERS || playerCount > MAX_PLAYERS) {
    return `A game needs ${MIN_PLAYERS} to ${MAX_PLAYERS} players.`;
  }
  return contestProblem(rolesOf(roleIds, index));
}
