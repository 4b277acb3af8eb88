import { MAX_PLAYERS, MIN_PLAYERS, type RoleIndex } from '../../data/catalog';
import type { Role } from '../../data/types';
import { phrase, type Phrase } from '../messages/phrase';
import { rolesOf, vampiresIn, wolvesIn } from './cards';

/** Why these cards would leave nothing to play for, or null. */
export function contestProblem(cards: readonly Role[]): Phrase | null {
  const wolves = wolvesIn(cards);
  const vampires = vampiresIn(cards);
  if (wolves + vampires === 0) return phrase('decks.noHunters');
  if (vampires === 0 && wolves * 2 >= cards.length) {
    return phrase('decks.wolvesWinAtDeal', { count: wolves, players: cards.length });
  }
  if (wolves === 0 && vampires * 2 >= cards.length) {
    return phrase('decks.vampiresWinAtDeal', { count: vampires, players: cards.length });
  }
  return null;
}

/** Why a deck can't start a game for `playerCount` players, or null. */
export function startProblem(
  roleIds: readonly string[],
  index: RoleIndex,
  playerCount: number = roleIds.length,
): Phrase | null {
  const spare = roleIds.length - playerCount;
  if (spare !== 0) {
    const counts = { players: playerCount, cards: roleIds.length, count: Math.abs(spare) };
    return phrase(spare > 0 ? 'decks.cardsOver' : 'decks.cardsShort', counts);
  }
  if (playerCount < MIN_PLAYERS || playerCount > MAX_PLAYERS) {
    return phrase('decks.playerRange', { min: MIN_PLAYERS, max: MAX_PLAYERS });
  }
  return contestProblem(rolesOf(roleIds, index));
}
