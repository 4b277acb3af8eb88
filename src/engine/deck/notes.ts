import { roleOf, SEER_ID, VILLAGER_ID } from '../../data/catalog';
import { SMALLEST_TABLES } from '../../data/decks';
import type { Role, RoleNeed } from '../../data/types';
import { counted } from '../wording';
import {
  cardsOf,
  copiesIn,
  countCards,
  rolesOf,
  unmetNeeds,
  vampiresIn,
  wolvesIn,
  type CardCount,
} from './cards';
import { copiesOwned, type Collection } from './collection';
import { contestProblem } from './startProblem';
import { informs } from './taste';
import { wolfRange } from './wolves';

/** A table this much smaller than a role likes is worth a note. */
const TABLE_SLACK = 3;

function needNote(role: Role, { roleId, count }: RoleNeed, { index }: Collection): string {
  if (roleId === null) return `${role.name} needs at least ${count} wolves in the deck.`;
  if (roleId === role.id) return `A lone ${role.name} has nobody to meet. Add another.`;
  return `${role.name} needs a ${roleOf(index, roleId).name}, and this deck has none.`;
}

function roleNotes({ role, count }: CardCount, cards: readonly Role[], collection: Collection): string[] {
  const notes = unmetNeeds(role, cards).map((need) => needNote(role, need, collection));
  const owned = copiesOwned(role, collection.box);
  const smallestTable = SMALLEST_TABLES.get(role.id) ?? 0;
  if (!role.custom && !collection.offered.includes(role))
    notes.push(`${role.name} is not in your card sets.`);
  if (count > owned)
    notes.push(`This deck takes ${cardsOf(role, count)}, and My box has ${owned || 'none'}.`);
  if (cards.length + TABLE_SLACK < smallestTable)
    notes.push(`${role.name} plays best with ${smallestTable} or more.`);
  return notes;
}

function packNotes(cards: readonly Role[]): string[] {
  if (contestProblem(cards) || vampiresIn(cards) > 0) return [];
  const wolves = wolvesIn(cards);
  const { fewest, most } = wolfRange(cards.length);
  if (wolves * 2 + 1 >= cards.length) return ['The wolves win with their first kill. Swap a wolf out.'];
  if (wolves > most) return [`That is a big pack for ${cards.length} players. ${most} would be plenty.`];
  return wolves < fewest
    ? [`With ${counted(wolves, 'wolf', 'wolves')} the game may drag. Try ${fewest}.`]
    : [];
}

function clueNotes(cards: readonly Role[]): string[] {
  if (copiesIn(cards, SEER_ID) > 0 || cards.some(informs)) return [];
  return ['With no Seer, the village has only talk to go on.'];
}

function crowdNotes(cards: readonly Role[]): string[] {
  return copiesIn(cards, VILLAGER_ID) === 0
    ? ['With no plain Villager, the wolves have no safe role to claim.']
    : [];
}

/** What a veteran would point out about a deck. None of it stops a game from starting. */
export function deckNotes(roleIds: readonly string[], collection: Collection): string[] {
  const cards = rolesOf(roleIds, collection.index);
  return [
    ...countCards(roleIds, collection.index).flatMap((held) => roleNotes(held, cards, collection)),
    ...packNotes(cards),
    ...clueNotes(cards),
    ...crowdNotes(cards),
  ];
}
