import { roleOf, SEER_ID, VILLAGER_ID, WEREWOLF_ID } from '../../data/catalog';
import type { Role } from '../../data/types';
import { rankedBy, without } from '../lists';
import {
  copiesIn,
  deckBalance,
  isPlain,
  requiredCards,
  rolesOf,
  unmetNeeds,
  vampiresIn,
  weightOf,
  wolfRange,
  wolvesIn,
} from './cards';
import { boxStanding, isWildCard, type Collection } from './collection';
import type { DeckRequest } from './request';
import { contestProblem } from './startProblem';

/** `keep` and `pinned` stay whatever My box says, unless the deck could not start. They hold an id for each copy. */
interface Wishes {
  /** Cards that are already dealt. They go last of all. */
  keep?: readonly string[];
  pinned?: readonly string[];
  /** What to stay near; by default, the deck's own. */
  balance?: number;
}

export interface Refit {
  roleIds: string[];
  add: string[];
  remove: string[];
  /** The cards of `keep` that had to go. */
  lost: string[];
  /** The cards of `pinned` that had to go. */
  unpinned: string[];
  /** The cards that went because My box lacks them, or never suggests them. */
  barred: string[];
}

interface Goal {
  balance: number;
  keep: readonly Role[];
  /** With the cards that they need. */
  pinned: readonly Role[];
  collection: Collection;
}

/** In points of balance: a special card changes the game more than its weight says. */
const SPECIAL_CARD_PRICE = 2;

export function offPackSize(cards: readonly Role[]): number {
  const { fewest, most } = wolfRange(cards.length);
  const hunters = wolvesIn(cards) || vampiresIn(cards);
  return Math.max(fewest - hunters, hunters - most, 0);
}

export function inNeed(cards: readonly Role[]): Role[] {
  return cards.filter((role) => unmetNeeds(role, cards).length > 0);
}

function drift(changed: Role, cards: readonly Role[], { balance }: Goal): number {
  return Math.abs(weightOf(cards) - balance) + (isPlain(changed) ? 0 : SPECIAL_CARD_PRICE);
}

function lessOne(held: readonly Role[], goal: Goal): Role[] {
  const leaving = rankedBy([...new Set(held)], (role) => {
    const cards = without(held, [role]);
    const left = copiesIn(cards, role.id);
    return [
      contestProblem(cards) !== null,
      left < copiesIn(goal.keep, role.id),
      left < copiesIn(goal.pinned, role.id),
      inNeed(cards).length,
      offPackSize(cards),
      role.id === SEER_ID,
      drift(role, cards, goal),
    ];
  });
  return without(held, leaving.slice(0, 1));
}

/** Adds a plain card while the box has a `fallback` to spare, then the nearest in weight, and the `fallback` when none will do. */
function plusOne(held: readonly Role[], goal: Goal, fallback: Role): Role[] {
  const { collection } = goal;
  const isSpare = (role: Role): boolean =>
    boxStanding(role, copiesIn(held, role.id) + 1, collection) === 'available';
  const spare = collection.offered.filter((role) => !isWildCard(role) && isSpare(role));
  const plainFirst = isSpare(fallback);
  const joining = rankedBy([...spare, fallback], (role) => {
    const cards = [...held, role];
    return [
      contestProblem(cards) !== null,
      role.wolf && wolvesIn(cards) > wolfRange(cards.length).most,
      !isSpare(role),
      inNeed(cards).length,
      offPackSize(cards),
      plainFirst && !isPlain(role),
      role.difficulty !== 'easy',
      drift(role, cards, goal),
    ];
  });
  return [...held, ...joining.slice(0, 1)];
}

/** Swaps out each card that My box lacks or never suggests, and then any that needed one of those. */
function withinBox(held: readonly Role[], goal: Goal): Role[] {
  const free = without(held, [...goal.keep, ...without(goal.pinned, goal.keep)]);
  const needyBefore = inNeed(held);
  const faults = [
    (role: Role, cards: readonly Role[]): boolean =>
      boxStanding(role, copiesIn(cards, role.id), goal.collection) !== 'available',
    (role: Role, cards: readonly Role[]): boolean =>
      unmetNeeds(role, cards).length > 0 && !needyBefore.includes(role),
  ];
  let cards = [...held];
  for (const hasFault of faults) {
    for (const role of free) {
      if (cards.includes(role) && hasFault(role, cards)) cards = plusOne(without(cards, [role]), goal, role);
    }
  }
  return cards;
}

/**
 * Fits a deck to a number of players and to My box, with few changes and near its old balance. A box that
 * is too small leaves cards in it that `lackingCards` names.
 */
export function refitDeck(
  roleIds: readonly string[],
  playerCount: number,
  collection: Collection,
  { keep = [], pinned = [], balance }: Wishes = {},
): Refit {
  const { index } = collection;
  let cards = rolesOf(roleIds, index);
  const goal = {
    balance: balance ?? weightOf(cards),
    keep: rolesOf(keep, index),
    pinned: requiredCards(pinned, index),
    collection,
  };
  while (cards.length > playerCount) cards = lessOne(cards, goal);
  while (cards.length < playerCount) cards = plusOne(cards, goal, roleOf(index, VILLAGER_ID));
  const resized = cards.map((role) => role.id);
  const fitted = withinBox(cards, goal).map((role) => role.id);
  return {
    roleIds: fitted,
    add: without(fitted, roleIds),
    remove: without(roleIds, fitted),
    lost: cardsLost(keep, roleIds, fitted),
    unpinned: cardsLost(pinned, roleIds, fitted),
    barred: without(resized, fitted).filter(
      (id) => boxStanding(roleOf(index, id), copiesIn(cards, id), collection) !== 'available',
    ),
  };
}

/** Those of the `wanted` cards that a deck held `before`, and no longer does. */
export function cardsLost(
  wanted: readonly string[],
  before: readonly string[],
  after: readonly string[],
): string[] {
  return without(without(wanted, after), without(wanted, before));
}

/** Works the required roles into a deck, and fits it to the players and to My box. */
export function fitToRequest(
  roleIds: readonly string[],
  { playerCount, requiredRoleIds }: Pick<DeckRequest, 'playerCount' | 'requiredRoleIds'>,
  collection: Collection,
): Refit {
  const { index } = collection;
  const joining = without(requiredCards(requiredRoleIds, index), rolesOf(roleIds, index));
  const grown = [...roleIds, ...joining.map((role) => role.id)];
  // Aiming here makes each take a plain card's place on its own side, so the pack keeps its size.
  const plain = joining.map((role) => (role.wolf ? WEREWOLF_ID : VILLAGER_ID));
  const balance = deckBalance(grown, index) - deckBalance(plain, index);
  const refit = refitDeck(grown, playerCount, collection, { pinned: requiredRoleIds, balance });
  return { ...refit, add: without(refit.roleIds, roleIds), remove: without(roleIds, refit.roleIds) };
}
