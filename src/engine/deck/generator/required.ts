import { MAX_PLAYERS } from '../../../data/catalog';
import type { Role } from '../../../data/types';
import { phrase, type Phrase } from '../../messages/phrase';
import { copiesIn, requiredCards, wolvesIn } from '../cards';
import { boxStanding, copiesOwned, type Collection } from '../collection';
import { wolfRangeWith, wolvesNeededBy } from './outlines';
import type { DeckRequest } from '../request';

function copiesProblem(
  role: Role,
  cards: readonly Role[],
  requiredRoleIds: readonly string[],
  collection: Collection,
): Phrase | null {
  const count = copiesIn(cards, role.id);
  if (count > role.maxCopies) return phrase('decks.tooManyCopies', { role, count: role.maxCopies });

  const needer = requiredRoleIds.includes(role.id)
    ? undefined
    : cards.find((other) => other.needs.some((need) => need.roleId === role.id));
  const owned = copiesOwned(role, collection.box);
  if (count > owned) {
    return needer
      ? phrase('decks.neededLacking', { needer, role, count, owned })
      : phrase('decks.requiredLacking', { role, count, owned });
  }
  return needer && boxStanding(role, count, collection) === 'unwanted'
    ? phrase('decks.neededUnwanted', { needer, role, count })
    : null;
}

interface Misfit {
  problem: Phrase;
  /** `players` is the smallest table that would seat them all, or 0 when none would. */
  remedy: (players: number) => Phrase;
}

function seatMisfit(cards: readonly Role[], askedCount: number, playerCount: number): Misfit | null {
  const { fewest, most } = wolfRangeWith(cards, playerCount);
  const wolves = wolvesIn(cards);
  const spare = cards.length + fewest - wolves - playerCount;
  const remedy = (players: number): Phrase => phrase('decks.dropRoles', { count: spare, players });
  if (askedCount > playerCount) {
    return { problem: phrase('decks.tooManyRequired', { count: askedCount, players: playerCount }), remedy };
  }
  if (wolves * 2 >= playerCount) {
    const count = wolves - Math.floor((playerCount - 1) / 2);
    return {
      problem: phrase('decks.requiredWolvesWin', { wolves, players: playerCount }),
      remedy: (players) => phrase('decks.dropWolves', { count, players }),
    };
  }
  const role = cards.find((card) => wolvesNeededBy(card) > most);
  if (role) {
    return {
      problem: phrase('decks.needsTooManyWolves', {
        role,
        wolves: wolvesNeededBy(role),
        players: playerCount,
      }),
      remedy: (players) => phrase('decks.dropRole', { role, players }),
    };
  }
  if (spare <= 0) return null;
  const wanted = cards
    .slice(askedCount)
    .map((card) => phrase('decks.cardCount', { role: card, count: copiesIn(cards, card.id) }));
  if (fewest > wolves) wanted.unshift(phrase('decks.wolfCount', { count: fewest }));
  return { problem: phrase('decks.noRoom', { cards: wanted }), remedy };
}

function seatProblem(cards: readonly Role[], askedCount: number, playerCount: number): Phrase | null {
  const misfit = seatMisfit(cards, askedCount, playerCount);
  if (!misfit) return null;
  let enough = playerCount + 1;
  while (enough <= MAX_PLAYERS && seatMisfit(cards, askedCount, enough)) enough++;
  const remedy = misfit.remedy(enough <= MAX_PLAYERS ? enough : 0);
  return phrase('decks.problemAndRemedy', { problem: misfit.problem, remedy });
}

/** Why no legal deck can hold the required roles, with the smallest change that helps; or null. */
export function requiredProblem(
  { requiredRoleIds, playerCount }: DeckRequest,
  collection: Collection,
): Phrase | null {
  const { index, offered } = collection;
  if (requiredRoleIds.length === 0) return null;
  if (requiredRoleIds.length > MAX_PLAYERS)
    return phrase('decks.tooManyRequired', { count: requiredRoleIds.length, players: playerCount });
  const id = requiredRoleIds.find((required) => !offered.some((role) => role.id === required));
  if (id !== undefined) {
    const role = index.get(id);
    return role ? phrase('decks.notInSets', { role }) : phrase('decks.noSuchRole', { id });
  }
  const cards = requiredCards(requiredRoleIds, index);
  const problems = [...new Set(cards)].map((role) => copiesProblem(role, cards, requiredRoleIds, collection));
  return problems.find(Boolean) ?? seatProblem(cards, requiredRoleIds.length, playerCount);
}
