// Simulated games of a deck, and what they add up to.
import { ROLES, type RoleIndex } from '../../data/catalog';
import { drawSpareCard } from '../briefing';
import { rolesOf } from '../deck/cards';
import { openContext } from '../game/context';
import { winnerOf } from '../game/narration/endings';
import type { GameSetup, HouseRules, Winner } from '../game/record';
import { initialState } from '../game/state';
import { sumOf } from '../lists';
import { seededRandom, shuffled, type Random } from '../random';
import { RULEBOOK } from '../rulebook';
import { clockedMs, MINUTE_MS, phasesOf, type PhaseLength } from '../timer/gameLength';
import type { TimerSettings } from '../timer/timer';
import { playStep, seatBots, type BotGame } from './moderator';

export { canJudge } from './cards';

/** A deck that can start. */
export interface SimulatedDeck {
  roleIds: readonly string[];
  index: RoleIndex;
  rules: HouseRules;
}

export interface SimulatedGame {
  winner: Winner;
  phases: PhaseLength[];
}

export interface Simulation {
  /** Those finished so far. */
  readonly games: readonly SimulatedGame[];
  /** Answers one prompt, which is a small piece of work at any table. */
  step(): void;
}

export type WinShares = Record<'village' | 'werewolf', number> & Partial<Record<Winner, number>>;

function deal({ roleIds, index, rules }: SimulatedDeck, random: Random): BotGame {
  const cards = [...roleIds].sort();
  const setup: GameSetup = {
    id: '',
    deckId: null,
    deckName: null,
    mode: 'quick',
    roleIds: cards,
    spareRoleId: drawSpareCard(rolesOf(cards, index), ROLES, random),
    customRoles: [],
    rules,
    seats: shuffled(cards, random).map((roleId) => ({ name: '', roleId, photoId: null, cardCode: null })),
    seed: random(2 ** 31),
    startedAt: '',
  };
  return seatBots(
    openContext({ setup, roles: index, rulebook: RULEBOOK, state: initialState(setup, index) }),
  );
}

/** Plays game after game, as far as it is stepped. The same cards and seed give the same games. */
export function startSimulation(deck: SimulatedDeck, seed = 1): Simulation {
  const random = seededRandom(seed);
  const games: SimulatedGame[] = [];
  let played: BotGame | null = null;
  return {
    games,
    step() {
      played ??= deal(deck, random);
      playStep(played, random);
      const { setup, state, recorded } = played.game;
      // Bots vote somebody out every day, so a game that outlasts this is a stalemate.
      if (state.stage !== 'over' && state.round <= 2 * state.players.length) return;
      games.push({ winner: winnerOf(state.wins) ?? 'nobody', phases: phasesOf({ setup, events: recorded }) });
      played = null;
    },
  };
}

export function simulateGames(deck: SimulatedDeck, count: number, seed?: number): readonly SimulatedGame[] {
  const { games, step } = startSimulation(deck, seed);
  while (games.length < count) step();
  return games;
}

export function winShares(games: readonly SimulatedGame[]): WinShares {
  const shares: WinShares = { village: 0, werewolf: 0 };
  for (const { winner } of games) shares[winner] = (shares[winner] ?? 0) + 1;
  for (const winner of Object.keys(shares) as Winner[]) shares[winner]! /= Math.max(1, games.length);
  return shares;
}

function meanOf(games: readonly SimulatedGame[], measure: (phases: PhaseLength[]) => number): number {
  return sumOf(games, ({ phases }) => measure(phases)) / games.length;
}

export function expectedDays(games: readonly SimulatedGame[]): number {
  return Math.max(
    1,
    Math.round(meanOf(games, (phases) => phases.filter(({ phase }) => phase === 'day').length)),
  );
}

const MINUTES_A_STEP = 5;

/** If every clock runs to zero, rounded up. */
export function expectedMinutes(games: readonly SimulatedGame[], clocks: TimerSettings): number {
  const minutes = meanOf(games, (phases) => clockedMs(phases, clocks)) / MINUTE_MS;
  return Math.ceil(minutes / MINUTES_A_STEP) * MINUTES_A_STEP;
}
