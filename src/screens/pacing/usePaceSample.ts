import { useStore } from 'zustand';
import { useSimulation } from '../../components/odds/useSimulation';
import type { SimulatedDeck } from '../../engine/bots';
import { GAMES_A_PACE, restOf, type PaceSample, type GameProgress } from '../../engine/timer';

/** A game that is about to begin or under way, as far as the table knows it. */
export interface TimedGame {
  deck: SimulatedDeck;
  progress: GameProgress;
}

/** Null until the bots have played enough games at this pace. With no pace, they play none. */
export function usePaceSample(
  { deck, progress }: TimedGame,
  doubleUntil: number | null | undefined,
): PaceSample | null {
  const paced = doubleUntil === undefined ? null : { ...deck, rules: { ...deck.rules, doubleUntil } };
  const games = useStore(useSimulation(paced, GAMES_A_PACE), (simulated) => simulated.games);
  if (doubleUntil === undefined || games.length < GAMES_A_PACE) return null;
  return { doubleUntil, games: games.slice(0, GAMES_A_PACE).map(({ phases }) => restOf(phases, progress)) };
}
