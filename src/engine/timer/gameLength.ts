// The one reckoning of how long a game takes by its clocks.
import type { GameEvent, GameSetup } from '../game/record';
import { sumOf } from '../lists';
import { dayLengthMs, nightLengthMs, type TimerSettings } from './timer';

export const MINUTE_MS = 60_000;

/** A night or a day, as far as its length goes. */
export interface PhaseLength {
  phase: 'night' | 'day';
  round: number;
  /** As it began. */
  alive: number;
  /** A night's calls, or a day's verdicts. */
  steps: number;
}

interface PlayedGame {
  setup: GameSetup;
  events: readonly Pick<GameEvent, 'fact'>[];
}

/** A day counts only if the game outlasts its morning. */
export function phasesOf({ setup, events }: PlayedGame): PhaseLength[] {
  let alive = setup.seats.length;
  let latest: PhaseLength = { phase: 'night', round: 1, alive, steps: 0 };
  const phases = [latest];
  for (const { fact } of events) {
    if (fact.kind === 'died') alive -= 1;
    if (fact.kind === 'verdict' || (fact.kind === 'answered' && fact.step.kind === 'call')) latest.steps += 1;
    if (fact.kind === 'stage' && (fact.stage === 'calls' || fact.stage === 'talk')) {
      latest = { phase: fact.stage === 'calls' ? 'night' : 'day', round: fact.round, alive, steps: 0 };
      phases.push(latest);
    }
  }
  return phases;
}

function phaseMs({ phase, round, steps }: PhaseLength, clocks: TimerSettings): number {
  if (phase === 'night') return nightLengthMs(steps, clocks);
  return dayLengthMs(round, clocks) + (clocks.clockRunsInDefense ? 0 : steps * clocks.defenseMs);
}

/** How long these take if every clock runs to zero. */
export function clockedMs(phases: readonly PhaseLength[], clocks: TimerSettings): number {
  return sumOf(phases, (phase) => phaseMs(phase, clocks));
}
