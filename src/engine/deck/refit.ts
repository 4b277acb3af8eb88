import { roleOf, SEER_ID, VILLAGER_ID } from '../../data/catalog';
import type { Role } from '../../data/types';
import { copiesIn, isPlain, rolesOf, unmetNeeds, vampiresIn, weightOf, without, wolvesIn } from './cards';
import { copiesToSuggest, isWildCard, type Collection } from './collection';
import { rankedBy, type Rank } from './ranking';
import { contestProblem } from './startProblem';
import { wolfRange } from './wolves';

interface Refit {
  roleIds: string[];
  add: string[];
  remove: string[];
}

/** In points of balance: a special card changes the game more than its weight says. */
const SPECIAL_CARD_PRICE = 2;

function rankChange(changed: Role, cards: readonly Role[], balance: number): Rank {
  const { fewest, most } = wolfRange(cards.length);
  const hunters = wolvesIn(cards) || vampiresIn(cards);
  return [
    contestProblem(cards) !== null,
    cards.filter((role) => unmetNeeds(role, cards).length > 0).length,
    Math.max(fewest - hunters, hunters - most, 0),
    changed.id === SEER_ID,
    Math.abs(weightOf(cards) - balance) + (isPlain(changed) ? 0 : SPECIAL_CARD_PRICE),
  ];
}

function spareCards(cards: readonly Role[], { offered, box }: Collection): Role[] {
  const spare = offered.filter(
    (role) => !isWildCard(role) && copiesIn(cards, role.id) < copiesToSuggest(role, box),
  );
  const simplestFirst = [spare.filter(isPlain), spare.filter((role) => role.difficulty === 'easy')];
  return simplestFirst.find((roles) => roles.some((role) => !role.wolf)) ?? spare;
}

/** Fits a deck to a new number of players: one card in or out for each, plain cards first. */
export function refitDeck(roleIds: readonly string[], playerCount: number, collection: Collection): Refit {
  let cards = rolesOf(roleIds, collection.index);
  const balance = weightOf(cards);
  while (cards.length !== playerCount) {
    const held = cards;
    const growing = held.length < playerCount;
    const after = (role: Role): Role[] => (growing ? [...held, role] : without(held, [role]));
    const choices = growing ? spareCards(held, collection) : [...new Set(held)];
    const [best] = rankedBy(choices, (role) => rankChange(role, after(role), balance));
    // With the box empty, any spare card can stand for a Villager.
    cards = after(best ?? roleOf(collection.index, VILLAGER_ID));
  }
  const fitted = cards.map((role) => role.id);
  return { roleIds: fitted, add: without(fitted, roleIds), remove: without(roleIds, fitted) };
}
