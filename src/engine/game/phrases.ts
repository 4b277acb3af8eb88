import type { Role } from '../../data/types';
import { listOf } from '../wording';
import type { Turn } from './powers';
import type { GameState } from './state';

// A control character, which `cleanText` keeps out of everything that users type.
const FENCE = '\u001f';

/** Stands for a player's name in recorded text, so that a rename reaches the whole log. */
export function who(seat: number): string {
  return `${FENCE}${seat}${FENCE}`;
}

export function whoAll(seats: readonly number[]): string {
  return listOf(seats.map(who));
}

export function mentions(text: string, seat: number): boolean {
  return text.includes(who(seat));
}

export function withNames(state: GameState, text: string): string {
  return text
    .split(FENCE)
    .map((part, index) => (index % 2 === 0 ? part : state.seats[Number(part)]?.name))
    .join('');
}

/** "the Seer", "a Villager" */
export function theRole(role: Role): string {
  if (role.properName) return role.name;
  return `${role.maxCopies > 1 && !role.custom ? 'a' : 'the'} ${bareName(role)}`;
}

/** The name without an article of its own. */
export function bareName(role: Role): string {
  return role.name.replace(/^the /i, '');
}

/** "Ann, the Seer," */
export function actor({ self, role }: Pick<Turn, 'self' | 'role'>): string {
  return `${who(self)}, ${theRole(role)},`;
}
