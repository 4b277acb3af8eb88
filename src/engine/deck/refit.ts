import { roleOf, SEER_ID, VILLAGER_ID } from '../../data/catalog';
import { DIFFICULTIES, type Role } from '../../data/types';
import { copiesIn, isPlain, rolesOf, unmetNeeds, weightOf, without, wolvesIn } from './cards';
import { copiesToSuggest, isWildCard, type Collection } from './collection';
import { rankedBy, type Rank } from './ranking';
import { contestProblem } from './startProblem';
import { wolfRange } from './wolves';

export interface Refit {
  roleIds: string[];
  add: string[];
  remove: string[];
}

function rankChange(changed: Role, cards: readonly Role[], balance: number): Rank {
  const { fewest, most } = wolfRange(cards.length);
  const hunters = wolvesIn(cards) || cards.filter((role) => role.team === 'vampire').length;
  return [
    contestProblem(cards) !== null,
    cards.filter((role) => unmetNeeds(role, cards).length > 0).length,
    Math.max(fewest - hunters, hunters - most, 0),
    !isPlain(changed),
    changed.id === SEER_ID,
    Math.abs(weightOf(cards) - balance) + (cards.includes(changed) ? DIFFICULTIES.indexOf(changed.difficulty) : 0),
  ];
}

function spareCards(cards: readonly Role[], { offered, box }: Collection): Role[] {
  const spare = offered.filter(
    (role) => !isWildCard(role) && copiesIn(cards, role.id) < copiesToSuggest(role, box),
  );
  return spare.some((role) => role.id === VILLAGER_ID) ? spare.filter(isPlain) : spare;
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
