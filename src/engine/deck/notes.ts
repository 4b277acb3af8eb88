import { roleOf, SEER_ID, VILLAGER_ID, type RoleIndex } from '../../data/catalog';
import { SMALLEST_TABLES } from '../../data/decks';
import type { Role, RoleNeed } from '../../data/types';
import { phrase, type Phrase } from '../messages/phrase';
import { copiesIn, countCards, rolesOf, unmetNeeds, vampiresIn, wolfRange, wolvesIn } from './cards';
import { lackingCards, type Collection } from './collection';
import { informs } from './generator/qualities';
import { contestProblem } from './startProblem';

/** A table this much smaller than a role likes is worth a note. */
const TABLE_SLACK = 3;

function needNote(role: Role, { roleId, count }: RoleNeed, index: RoleIndex): Phrase {
  if (roleId === null) return phrase('decks.needsWolves', { role, count });
  if (roleId === role.id) return phrase('decks.needsAnother', { role });
  return phrase('decks.needsRole', { role, needed: roleOf(index, roleId) });
}

function roleNotes(role: Role, cards: readonly Role[], index: RoleIndex): Phrase[] {
  const notes = unmetNeeds(role, cards).map((need) => needNote(role, need, index));
  const players = SMALLEST_TABLES.get(role.id) ?? 0;
  if (cards.length + TABLE_SLACK < players) notes.push(phrase('decks.likesBiggerTable', { role, players }));
  return notes;
}

function packNotes(cards: readonly Role[]): Phrase[] {
  if (contestProblem(cards) || vampiresIn(cards) > 0) return [];
  const wolves = wolvesIn(cards);
  const { fewest, most } = wolfRange(cards.length);
  if (wolves * 2 + 1 >= cards.length) return [phrase('decks.firstKillWins')];
  if (wolves > most) return [phrase('decks.bigPack', { players: cards.length, most })];
  return wolves < fewest ? [phrase('decks.smallPack', { count: wolves, fewest })] : [];
}

function clueNotes(cards: readonly Role[]): Phrase[] {
  if (copiesIn(cards, SEER_ID) > 0 || cards.some(informs)) return [];
  return [phrase('decks.noClues')];
}

function crowdNotes(cards: readonly Role[]): Phrase[] {
  return copiesIn(cards, VILLAGER_ID) === 0 ? [phrase('decks.noVillager')] : [];
}

/** What a veteran would point out about a deck. None of it stops a game from starting. */
export function deckNotes(roleIds: readonly string[], collection: Collection): Phrase[] {
  const cards = rolesOf(roleIds, collection.index);
  return [
    ...lackingCards(roleIds, collection),
    ...countCards(roleIds, collection.index).flatMap(({ role }) => roleNotes(role, cards, collection.index)),
    ...packNotes(cards),
    ...clueNotes(cards),
    ...crowdNotes(cards),
  ];
}
