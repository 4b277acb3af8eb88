// A ready-made deck is a few cards that belong together. The rest is fitted to the table and to My box.
import { CARD_SETS, roleOf, SEER_ID } from '../../data/catalog';
import { SMALLEST_TABLES, STARTER_DECKS } from '../../data/decks';
import type { ReadyMadeDeck } from '../../data/readyMadeDecks';
import type { Role } from '../../data/types';
import { without } from '../lists';
import { phrase, type Phrase } from '../messages/phrase';
import { seededRandom } from '../random';
import { countCards, deckBalance, isPlain, requiredCards, rolesOf } from './cards';
import { boxStanding, type Collection } from './collection';
import { estimatedLean, FAIR_LEAN } from './fairness';
import { requiredProblem } from './generator/required';
import { bestDeck } from './generator/search';
import { fitToRequest } from './refit';
import { MAX_TARGET, missOf, type DeckRequest } from './request';

type TableRequest = Pick<DeckRequest, 'playerCount' | 'requiredRoleIds'>;

export interface FittedDeck {
  roleIds: string[];
  targetBalance: number;
  /** The moderator's required cards that found no seat. */
  unpinned: string[];
}

/** Its own cards that My box lacks or never suggests, or that need such a card. */
function cardsLeftOut({ cards }: ReadyMadeDeck, collection: Collection): Role[] {
  const { index } = collection;
  const isBarred = (roleId: string): boolean => {
    const needed = requiredCards(
      cards.filter((id) => id === roleId),
      index,
    ).map(({ id }) => id);
    return countCards(needed, index).some(
      ({ role, count }) => boxStanding(role, count, collection) !== 'available',
    );
  };
  return rolesOf([...new Set(cards)].filter(isBarred), index);
}

/** Why a deck can't be had at this table, or else what it will do without. */
export function readyMadeStanding(
  deck: ReadyMadeDeck,
  playerCount: number,
  collection: Collection,
): { locked: boolean; note: Phrase | null } {
  const lead = roleOf(collection.index, deck.cards[0]);
  const leftOut = cardsLeftOut(deck, collection);
  const lockedBy = (note: Phrase): { locked: boolean; note: Phrase } => ({ locked: true, note });
  if (!collection.offered.includes(lead)) {
    const [set = ''] = CARD_SETS.flatMap(({ id, label }) => (lead.setIds.includes(id) ? phrase(label) : []));
    return lockedBy(phrase('readyMade.needsSet', { set }));
  }
  if (playerCount < deck.fewestPlayers)
    return lockedBy(phrase('readyMade.needsPlayers', { players: deck.fewestPlayers }));
  if (deck.extras && leftOut.includes(lead)) return lockedBy(phrase('readyMade.barredByBox', { role: lead }));
  return { locked: false, note: leftOut.length > 0 ? phrase('readyMade.without', { cards: leftOut }) : null };
}

/** With the deck's own extras if they make it fair, and otherwise with any card that suits the table. */
function builtAround(
  deck: ReadyMadeDeck,
  { playerCount, requiredRoleIds }: TableRequest,
  collection: Collection,
): string[] | null {
  const { index, offered } = collection;
  const leftOut = cardsLeftOut(deck, collection);
  const own = deck.cards.filter((id) => !leftOut.includes(roleOf(index, id)));
  const required = [...requiredRoleIds, ...without(own, requiredRoleIds)];
  const request = {
    ...deck.style,
    playerCount,
    targetBalance: 0,
    wildCards: false,
    requiredRoleIds: required,
  };
  // The moderator's required cards come first.
  while (required.length > requiredRoleIds.length && requiredProblem(request, collection)) required.pop();
  if (requiredProblem(request, collection)) return null;

  const inTheme = [SEER_ID, ...required, ...(deck.extras ?? [])];
  const buildFrom = (suits: (role: Role) => boolean): ReturnType<typeof bestDeck> =>
    bestDeck(request, { ...collection, offered: offered.filter(suits) }, seededRandom(playerCount));
  const first = buildFrom((role) => isPlain(role) || inTheme.includes(role.id));
  const isFair =
    first &&
    missOf(first.balance, 0) === 0 &&
    Math.abs(estimatedLean(rolesOf(first.roleIds, index))) < FAIR_LEAN / 2;
  return (
    (isFair ? first : buildFrom(({ id }) => (SMALLEST_TABLES.get(id) ?? 0) <= playerCount))?.roleIds ?? null
  );
}

/** The same table and box give the same cards. */
export function fitReadyMade(deck: ReadyMadeDeck, table: TableRequest, collection: Collection): FittedDeck {
  const built = deck.extras && builtAround(deck, table, collection);
  const starter = STARTER_DECKS.find(({ length }) => length >= table.playerCount) ?? STARTER_DECKS.at(-1)!;
  const { roleIds, unpinned } = built
    ? { roleIds: built, unpinned: [] }
    : fitToRequest(starter, table, collection);
  const balance = deckBalance(roleIds, collection.index);
  const isEven = built && missOf(balance, 0) === 0;
  return {
    roleIds,
    unpinned,
    targetBalance: isEven ? 0 : Math.max(-MAX_TARGET, Math.min(MAX_TARGET, balance)),
  };
}
