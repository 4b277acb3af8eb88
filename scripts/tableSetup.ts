import { DEFAULT_HOUSE_RULES, type GameSetup } from '../src/engine/game/record';

/** The time of every command in a game played without a screen. */
export const PLAYED_AT = '2027-01-01T20:00:00.000Z';

/** A game whose seats hold these cards, in this order. */
export function tableSetup(
  roleIds: string[],
  changes: Partial<GameSetup> = {},
  names: readonly string[] = [],
): GameSetup {
  return {
    id: 'game',
    deckId: null,
    deckName: null,
    mode: 'quick',
    roleIds,
    spareRoleId: null,
    customRoles: [],
    rules: DEFAULT_HOUSE_RULES,
    seats: roleIds.map((roleId, seat) => ({
      name: names[seat] ?? `Seat ${seat + 1}`,
      roleId: changes.mode === 'rollCall' ? null : roleId,
      photoId: null,
      cardCode: null,
    })),
    seed: 1,
    startedAt: PLAYED_AT,
    ...changes,
  };
}
