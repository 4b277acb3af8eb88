import type { CardCount, Role } from '../../data/types';
import { labelTable } from './codeBook';

export interface Label {
  code: string;
  /** Named outside the cut line. */
  role: Role;
}

/** Enough of each role for any deck of up to `players` cards. */
export function enoughFor(roles: readonly Role[], players: number): CardCount[] {
  return roles.map((role) => ({ role, count: Math.min(role.maxCopies, players) }));
}

export function labelsFor(cards: readonly CardCount[]): Label[] {
  const table = labelTable(cards.map(({ role }) => role));
  return cards.flatMap(({ role, count }) =>
    table
      .filter(({ roleId }) => roleId === role.id)
      .slice(0, count)
      .map(({ code }) => ({ code, role })),
  );
}
