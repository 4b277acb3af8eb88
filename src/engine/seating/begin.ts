import { indexRoles } from '../../data/catalog';
import type { Deck } from '../../data/types';
import { startProblem } from '../deck';
import { pinsIn, sameCards } from '../deck/cards';
import type { GameSetup, SeatSetup } from '../game/record';
import { phrase, type Phrase } from '../messages/phrase';
import { cleanText, nameKey, nameProblem, seatName } from '../names';
import { spareCardOf } from './ownDeck';
import type { Seating } from './types';
import { unseenSeats } from './walk';

/** What is wrong with each seat's name, or null. Of two that clash, the one typed last is at fault. */
export function nameProblems(
  seats: readonly SeatSetup[],
  lastTyped: number | null = null,
): (Phrase | null)[] {
  const claims = seats.map(({ name }, seat) => {
    const typedTurn = seat === lastTyped ? 2 : 1;
    return { seat, name: seatName(name, seat), turn: cleanText(name) === '' ? 0 : typedTurn };
  });
  const problems: (Phrase | null)[] = seats.map(() => null);
  const taken = new Map<string, string[]>();
  for (const { seat, name } of claims.sort((a, b) => a.turn - b.turn || a.seat - b.seat)) {
    const key = nameKey(name);
    problems[seat] = nameProblem(name, taken.get(key) ?? []);
    if (!taken.has(key)) taken.set(key, [name]);
  }
  return problems;
}

/** What the moderator must put right before the cards are shown or the game begins, or null. */
export function beginProblem({ roleIds, customRoles, mode, seats }: Seating): Phrase | null {
  const count = mode === 'rollCall' ? 0 : seats.filter((seat) => seat.roleId === null).length;
  if (count > 0) return phrase('seating.needCards', { count });
  const seat = nameProblems(seats).findIndex((problem) => problem !== null) + 1;
  return (
    startProblem(roleIds, indexRoles(customRoles)) ??
    (seat > 0 ? phrase('seating.checkName', { seat }) : null)
  );
}

export function isReady(seating: Seating): boolean {
  return beginProblem(seating) === null && unseenSeats(seating).length === 0;
}

/** The saved deck with the set-up's cards. Null when they are the same, or the set-up began with other cards. */
export function deckFollowing(seating: Seating, saved: Deck): Deck | null {
  const { roleIds, firstRoleIds } = seating;
  if (sameCards(saved.roleIds, roleIds) || !sameCards(saved.roleIds, firstRoleIds)) return null;
  const requiredRoleIds = pinsIn({ roleIds, requiredRoleIds: saved.requiredRoleIds });
  return { ...saved, roleIds, requiredRoleIds, playerCount: roleIds.length };
}

export function setupOf(
  seating: Seating,
  start: Pick<GameSetup, 'id' | 'seed' | 'startedAt' | 'rules'>,
): GameSetup {
  const { deckId, deckName, mode, roleIds, timing } = seating;
  return {
    ...start,
    ...(timing && { plan: timing.plan, rules: { ...start.rules, doubleUntil: timing.doubleUntil } }),
    deckId,
    deckName,
    mode,
    roleIds,
    spareRoleId: spareCardOf(seating)?.card.id ?? null,
    customRoles: seating.customRoles.filter(({ id }) => roleIds.includes(id)),
    seats: seating.seats.map(({ name, roleId, photoId, cardCode }, at) => ({
      name: seatName(name, at),
      roleId,
      photoId,
      cardCode,
    })),
  };
}
