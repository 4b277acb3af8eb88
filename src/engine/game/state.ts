import { roleOf, VILLAGER_ID, type RoleIndex } from '../../data/catalog';
import type { Role } from '../../data/types';
import type { Attack, Death, Identity, Line, Mark, Stage, Task, Win } from './facts';
import type { GameSetup, Phase } from './record';

export interface Seat extends Identity {
  life: 'alive' | 'dead' | 'left';
  death: Death | null;
}

interface Today {
  accused: number | null;
  /** How often each seat has been accused. */
  accusations: readonly number[];
  verdicts: number;
  eliminations: number;
  /** How many verdicts had been given when the clock ran out. */
  verdictsAtZero: number | null;
}

export interface GameState {
  /** Events so far, which is also the next free id. */
  count: number;
  answers: number;
  stage: Stage;
  round: number;
  seats: readonly Seat[];
  /** Every role that is or has been in the game. */
  cast: readonly string[];
  marks: readonly Mark[];
  attacks: readonly Attack[];
  /** Deaths that have yet to set off what follows from them. */
  fallen: readonly number[];
  tasks: readonly Task[];
  /** The steps answered in this stage, and who opened their eyes for them. */
  steps: readonly string[];
  woken: readonly number[];
  news: readonly string[];
  asides: readonly Line[];
  today: Today;
  clocksRunOut: number;
  banked: readonly Win[];
  /** Null while the game runs, and when it was ended early. */
  wins: readonly Win[] | null;
}

export const NEW_DAY: Today = {
  accused: null,
  accusations: [],
  verdicts: 0,
  eliminations: 0,
  verdictsAtZero: null,
};

export const PHASE_OF: Record<Stage, Phase> = {
  calls: 'night',
  dawn: 'dawn',
  morning: 'day',
  talk: 'day',
  dusk: 'day',
  over: 'over',
};

export type Card = Pick<Identity, 'roleId' | 'team' | 'wolf'>;

export function cardOf(role: Role): Card {
  return { roleId: role.id, team: role.team, wolf: role.wolf };
}

export function initialState(setup: GameSetup, roles: RoleIndex): GameState {
  const cards = [...setup.roleIds, setup.spareRoleId, ...setup.seats.map((seat) => seat.roleId)];
  return {
    count: 0,
    answers: 0,
    stage: 'calls',
    round: 1,
    seats: setup.seats.map(({ name, roleId }) => ({
      name,
      dealtRoleId: roleId,
      ...cardOf(roleOf(roles, roleId ?? VILLAGER_ID)),
      gained: [],
      life: 'alive',
      death: null,
    })),
    cast: [...new Set(cards.flatMap((id) => (id === null ? [] : roleOf(roles, id).id)))],
    marks: [],
    attacks: [],
    fallen: [],
    tasks: [],
    steps: [],
    woken: [],
    news: [],
    asides: [],
    today: NEW_DAY,
    clocksRunOut: 0,
    banked: [],
    wins: null,
  };
}

export function seatIn(state: GameState, seat: number): Seat {
  const found = state.seats[seat];
  if (!found) throw new Error(`There is no seat ${seat}`);
  return found;
}

/** Names one holder of one role. */
export function holderKey(roleId: string, seat: number): string {
  return `${roleId}@${seat}`;
}
