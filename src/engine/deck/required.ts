import { MAX_PLAYERS } from '../../data/catalog';
import type { Role } from '../../data/types';
import { counted, listOf } from '../wording';
import { cardsOf, copiesIn, wolvesIn } from './cards';
import { copiesOwned, type Box, type Collection } from './collection';
import { requiredCards, wolfRangeWith, wolvesNeededBy } from './frames';
import type { DeckRequest } from './request';

function copiesProblem(
  role: Role,
  cards: readonly Role[],
  requiredRoleIds: readonly string[],
  box: Box,
): string | null {
  const copies = copiesIn(cards, role.id);
  if (copies > role.maxCopies) return `A deck holds at most ${cardsOf(role, role.maxCopies)}.`;

  const asked = requiredRoleIds.includes(role.id);
  const needer = cards.find((other) => other.needs.some((need) => need.roleId === role.id));
  const demand = `${asked ? 'This deck' : needer?.name} needs ${cardsOf(role, copies)}`;
  const remedy = `Change that, or drop ${asked ? role.name : needer?.name}.`;
  const owned = copiesOwned(role, box);
  if (copies > owned) return `${demand}, and My box has ${owned || 'none'}. ${remedy}`;
  return !asked && box[role.id]?.suggest === false
    ? `${demand}, which My box never suggests. ${remedy}`
    : null;
}

interface Misfit {
  limit: string;
  drop: string;
}

function seatMisfit(cards: readonly Role[], askedCount: number, playerCount: number): Misfit | null {
  const { fewest, most } = wolfRangeWith(cards, playerCount);
  const wolves = wolvesIn(cards);
  const spare = cards.length + fewest - wolves - playerCount;
  const drop = counted(spare, 'role', 'roles');
  if (askedCount > playerCount) {
    return { limit: `${askedCount} required roles are too many for ${playerCount} players.`, drop };
  }
  if (wolves * 2 >= playerCount) {
    return {
      limit: `${wolves} wolves among ${playerCount} players would win at the deal.`,
      drop: counted(wolves - Math.floor((playerCount - 1) / 2), 'wolf', 'wolves'),
    };
  }
  const needer = cards.find((role) => wolvesNeededBy(role) > most);
  if (needer) {
    const limit = `${needer.name} needs ${wolvesNeededBy(needer)} wolves in the deck, too many for ${playerCount} players.`;
    return { limit, drop: needer.name };
  }
  if (spare <= 0) return null;
  const wanted = cards.slice(askedCount).map((role) => cardsOf(role, copiesIn(cards, role.id)));
  if (fewest > wolves) wanted.unshift(counted(fewest, 'wolf', 'wolves'));
  return { limit: `The deck needs ${listOf(wanted)}, and the required roles leave no room.`, drop };
}

function seatProblem(cards: readonly Role[], askedCount: number, playerCount: number): string | null {
  const misfit = seatMisfit(cards, askedCount, playerCount);
  if (!misfit) return null;
  let enough = playerCount + 1;
  while (enough <= MAX_PLAYERS && seatMisfit(cards, askedCount, enough)) enough++;
  return `${misfit.limit} Drop ${misfit.drop}${enough <= MAX_PLAYERS ? `, or play with ${enough}` : ''}.`;
}

/** Why no legal deck can hold the required roles, with the smallest change that helps; or null. */
export function requiredProblem(
  { requiredRoleIds, playerCount }: DeckRequest,
  { index, offered, box }: Collection,
): string | null {
  if (requiredRoleIds.length === 0) return null;
  if (requiredRoleIds.length > MAX_PLAYERS)
    return `${requiredRoleIds.length} required roles are too many for ${playerCount} players.`;
  const missingId = requiredRoleIds.find((id) => !offered.some((role) => role.id === id));
  if (missingId !== undefined) {
    const name = index.get(missingId)?.name;
    return name ? `${name} is not in your card sets.` : `There is no role "${missingId}".`;
  }
  const cards = requiredCards(requiredRoleIds, index);
  const problems = [...new Set(cards)].map((role) => copiesProblem(role, cards, requiredRoleIds, box));
  return problems.find(Boolean) ?? seatProblem(cards, requiredRoleIds.length, playerCount);
}
