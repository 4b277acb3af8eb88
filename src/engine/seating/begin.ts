import { roleOf, type RoleIndex } from '../../data/catalog';
import type { Role } from '../../data/types';
import { drawSpareCard } from '../briefing';
import { startProblem, type Collection } from '../deck';
import { copiesIn, rolesOf } from '../deck/cards';
import { copiesToSuggest } from '../deck/collection';
import type { GameSetup, SeatSetup } from '../game/record';
import { inEnglish } from '../messages/render';
import { cleanText, nameKey, nameProblem, seatName } from '../names';
import { seededRandom } from '../random';
import { counted } from '../wording';
import type { Seating } from './types';

/** What is wrong with each seat's name, or null. Of two that clash, the one typed last is at fault. */
export function nameProblems(
  seats: readonly SeatSetup[],
  lastTyped: number | null = null,
): (string | null)[] {
  const claims = seats.map(({ name }, seat) => {
    const typedTurn = seat === lastTyped ? 2 : 1;
    return { seat, name: seatName(name, seat), turn: cleanText(name) === '' ? 0 : typedTurn };
  });
  const problems: (string | null)[] = seats.map(() => null);
  const taken = new Map<string, string[]>();
  for (const { seat, name } of claims.sort((a, b) => a.turn - b.turn || a.seat - b.seat)) {
    const key = nameKey(name);
    problems[seat] = nameProblem(name, taken.get(key) ?? []);
    if (!taken.has(key)) taken.set(key, [name]);
  }
  return problems;
}

/** Why the game can't begin yet, or null. */
export function beginProblem({ roleIds, mode, seats }: Seating, index: RoleIndex): string | null {
  const cardless = mode === 'rollCall' ? 0 : seats.filter((seat) => seat.roleId === null).length;
  if (cardless > 0) return `${counted(cardless, 'player still needs', 'players still need')} a card.`;
  const badName = nameProblems(seats).findIndex((problem) => problem !== null);
  const problem = startProblem(roleIds, index);
  if (problem) return inEnglish(problem);
  return badName < 0 ? null : `Check the name in seat ${badName + 1}.`;
}

interface SpareCard {
  card: Role;
  /** The role whose true card it is. */
  heldFor: Role;
}

/** An owned card from outside the deck, when the deck needs one set aside. */
export function spareCardOf(
  { roleIds, seed }: Pick<Seating, 'roleIds' | 'seed'>,
  { index, offered, box }: Collection,
): SpareCard | null {
  const deck = rolesOf(roleIds, index);
  const inBox = offered.filter((role) => copiesIn(deck, role.id) < copiesToSuggest(role, box));
  const random = seededRandom(seed);
  const id = drawSpareCard(deck, inBox, random);
  if (id === null) return null;
  const heldFor = deck.find((role) => drawSpareCard([role], offered, random) !== null);
  return heldFor ? { card: roleOf(index, id), heldFor } : null;
}

export function setupOf(
  seating: Seating,
  collection: Collection,
  start: Pick<GameSetup, 'id' | 'seed' | 'startedAt' | 'rules'>,
): GameSetup {
  const { deckId, deckName, mode, roleIds } = seating;
  return {
    ...start,
    deckId,
    deckName,
    mode,
    roleIds,
    spareRoleId: spareCardOf(seating, collection)?.card.id ?? null,
    customRoles: rolesOf([...new Set(roleIds)], collection.index).filter((role) => role.custom),
    seats: seating.seats.map((seat, at) => ({ ...seat, name: seatName(seat.name, at) })),
  };
}

export function typedNames(seats: readonly SeatSetup[]): string[] {
  return seats.flatMap((seat) => cleanText(seat.name) || []);
}
