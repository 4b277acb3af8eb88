import { roleOf, VILLAGER_ID, type RoleIndex } from '../../data/catalog';
import type { Role } from '../../data/types';
import { itemsOf, type Chain } from '../chain';
import type {
  Attack,
  Card,
  Death,
  Fact,
  FactOf,
  Hands,
  Identity,
  Mark,
  Newcomer,
  Stage,
  StepId,
  Task,
  Win,
} from './facts';
import type { GameSetup, Phase, PlayerId, SeatSetup } from './record';

export interface Player extends Identity, Newcomer {
  id: PlayerId;
  /** Null until a roll call has found it. */
  dealtRoleId: string | null;
  life: 'alive' | 'dead' | 'left';
  death: Death | null;
}

/** A vote in which everyone points, while it is counted. */
export interface Pointing {
  /** The tied players; empty in the first round. */
  runoff: readonly PlayerId[];
  counts: readonly Hands[];
}

interface Today {
  accused: PlayerId | null;
  accuser: PlayerId | null;
  pointing: Pointing | null;
  accusations: Chain<PlayerId>;
  verdicts: number;
  eliminations: number;
  /** How many verdicts had been given when the clock ran out. */
  verdictsAtZero: number | null;
}

export interface GameState {
  /** Events so far, which is also the next free id. */
  count: number;
  answers: number;
  /** Those to prompts that the table may see. */
  publicAnswers: number;
  stage: Stage;
  round: number;
  /** By id. */
  players: readonly Player[];
  /** Who sits where, clockwise. */
  chairs: readonly PlayerId[];
  /** Every role that is or has been in the game. */
  cast: readonly string[];
  /** The cards that the table takes to have been dealt. A latecomer's is not among them. */
  deck: readonly string[];
  marks: readonly Mark[];
  attacks: readonly Attack[];
  /** Deaths that have yet to set off what follows from them. */
  pendingDeaths: readonly PlayerId[];
  tasks: readonly Task[];
  /** The prompts answered in this stage of the night. A day's are not kept, as they have no limit. */
  answered: readonly FactOf<'answered'>[];
  /** Those answered in the last night whose calls are over. */
  answeredLastNight: readonly FactOf<'answered'>[];
  /** What has happened since the last card that carried news. It is worded only when such a card is drawn. */
  unheard: readonly (Fact & { seq: number })[];
  /** Tonight's calls before this one are over. */
  heldCall: StepId | null;
  today: Today;
  /** The house rule, or what the moderator has since made of it. */
  doubleUntil: number | null;
  /** How things stood as this night or day began, at the event `seq`. A death that was taken back doesn't count. */
  phaseStart: {
    seq: number;
    alive: number;
    doubleUntil: number | null;
    /** How many the moderator has since put back, less how many they have taken out. */
    putBack: number;
  };
  clocksRunOut: number;
  banked: readonly Win[];
  /** Null while the game runs, and when it was ended early. */
  wins: readonly Win[] | null;
}

export const NEW_DAY: Today = {
  accused: null,
  accuser: null,
  pointing: null,
  accusations: null,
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

export function cardOf(role: Role): Card {
  return { roleId: role.id, team: role.team, wolf: role.wolf };
}

export function identityOf({ roleId, team, wolf, gained }: Identity): Identity {
  return { roleId, team, wolf, gained };
}

export function newPlayer(id: PlayerId, seat: SeatSetup, { roleId, team, wolf }: Card): Player {
  const { name, photoId, cardCode, personId = null, roleId: dealtRoleId } = seat;
  return {
    id,
    name,
    photoId,
    cardCode,
    personId,
    dealtRoleId,
    roleId,
    team,
    wolf,
    gained: [],
    life: 'alive',
    death: null,
  };
}

export function castOf({ roleIds, spareRoleId, seats }: GameSetup): string[] {
  return [...new Set([...roleIds, spareRoleId, ...seats.map((seat) => seat.roleId)])].filter(
    (id) => id !== null,
  );
}

export function initialState(setup: GameSetup, roles: RoleIndex): GameState {
  const { doubleUntil } = setup.rules;
  return {
    count: 0,
    answers: 0,
    publicAnswers: 0,
    stage: 'calls',
    round: 1,
    players: setup.seats.map((seat, id) =>
      newPlayer(id, seat, cardOf(roleOf(roles, seat.roleId ?? VILLAGER_ID))),
    ),
    chairs: setup.seats.map((_, id) => id),
    cast: castOf(setup),
    deck: setup.roleIds,
    marks: [],
    attacks: [],
    pendingDeaths: [],
    tasks: [],
    answered: [],
    answeredLastNight: [],
    unheard: [],
    heldCall: null,
    today: NEW_DAY,
    doubleUntil,
    phaseStart: { seq: 0, alive: setup.seats.length, doubleUntil, putBack: 0 },
    clocksRunOut: 0,
    banked: [],
    wins: null,
  };
}

export function playerIn(state: Pick<GameState, 'players'>, id: PlayerId): Player {
  const found = state.players[id];
  if (!found) throw new Error(`There is no player ${id}`);
  return found;
}

/** The player of each of today's accusations, in order. A vote with no accusation before it counts as one. */
export function accusationsIn({ today }: GameState): PlayerId[] {
  return itemsOf(today.accusations);
}
