// Clocks and a pace that fit the time that a table has, judged by simulated games of its deck.
import { QUICK_PACES } from '../../data/houseRules';
import type { TimePlan } from '../game/record';
import { clockedMs, MINUTE_MS, type PhaseLength } from './gameLength';
import { nightLengthMs, SHORTEST_CALL_MS, type TimerSettings } from './timer';

/** A plan must fit them all. One more game then fits 30 times in 31. */
export const GAMES_A_PACE = 30;

const LEAST_DAY_MS = 120_000;
const LEAST_DEFENSE_MS = 20_000;
/** A quicker pace is better than a day shorter than this. */
const ROOMY_DAY_MS = 180_000;
/** Bots eliminate whoever they accuse, but a real table often spares someone first. */
const DEFENSES_A_VOTE = 2;
/** The steps from the usual clocks down to the shortest. */
const NOTCHES = 24;

export type PlannedClocks = Omit<TimePlan, 'minutes'>;

export interface PaceSample {
  doubleUntil: number | null;
  /** What is left of each simulated game. */
  games: readonly (readonly PhaseLength[])[];
}

/** How far a game has come. It holds only what the table knows, as a new pace is announced to it. */
export type GameProgress = Pick<PhaseLength, 'phase' | 'alive'>;

export interface MinutesLeft {
  likely: number;
  most: number;
}

export interface Proposal extends MinutesLeft {
  clocks: PlannedClocks;
  doubleUntil: number | null;
  fits: boolean;
  /** It fits, and no quicker pace would be preferred. */
  roomy: boolean;
}

/** The pace in force; then, where they are quicker, one that lasts for half the table, and the quickest. */
export function pacesFor(alive: number, inForce: number | null): (number | null)[] {
  const quicker = QUICK_PACES.filter((pace) => pace < Math.min(alive, inForce ?? alive));
  const tried = [inForce, quicker.findLast((pace) => pace <= alive / 2), quicker[0]];
  return [...new Set(tried)].filter((pace) => pace !== undefined);
}

/** What a plan puts in the place of the settings, on a night with this many calls. */
export function lengthsOf(clocks: PlannedClocks, calls = 0): Omit<TimerSettings, 'clockRunsInDefense'> {
  const { dayMs, defenseMs } = clocks;
  return { dayMs, defenseMs, nightMs: nightLengthMs(calls, clocks), dayShrinkMs: 0 };
}

/** A simulated game from where it stood nearest to this one, and no further on. */
export function restOf(
  phases: readonly PhaseLength[],
  { phase, alive }: GameProgress,
): readonly PhaseLength[] {
  const passed = phases.filter((other) => other.phase === phase && other.alive >= alive);
  const nearest = passed.find((other) => other.alive === alive) ?? passed.at(-1);
  return nearest ? phases.slice(phases.indexOf(nearest)) : phases;
}

export function minutesLeft({ games }: PaceSample, clocks: TimerSettings): MinutesLeft {
  const minutes = games
    .map((phases) => Math.ceil(clockedMs(phases, clocks) / MINUTE_MS))
    .sort((a, b) => a - b);
  return { likely: minutes[Math.floor(minutes.length / 2)] ?? 0, most: minutes.at(-1) ?? 0 };
}

function clocksAt(notch: number, usual: TimerSettings, nightlyCalls: number): PlannedClocks {
  const between = (least: number, longest: number, step: number): number =>
    notch === 0
      ? Math.max(least, longest)
      : least + Math.floor((Math.max(0, longest - least) * (NOTCHES - notch)) / NOTCHES / step) * step;
  return {
    dayMs: between(LEAST_DAY_MS, usual.dayMs, 15_000),
    nightMs: between(nightlyCalls * SHORTEST_CALL_MS, usual.nightMs, 15_000),
    defenseMs: between(LEAST_DEFENSE_MS, usual.defenseMs, 5000),
  };
}

/** The longest clocks that fit at this pace with room to spare players, or else the shortest that there are. */
function proposalAt(sample: PaceSample, minutes: number, usual: TimerSettings): Proposal {
  const laterNights = sample.games.flatMap(
    (phases) => phases.find(({ phase, round }) => phase === 'night' && round > 1) ?? [],
  );
  const nightlyCalls = Math.max(1, ...laterNights.map(({ steps }) => steps));
  for (let notch = 0; ; notch++) {
    const clocks = clocksAt(notch, usual, nightlyCalls);
    const lengths = { ...usual, ...lengthsOf(clocks) };
    const withSparing = minutesLeft(sample, { ...lengths, defenseMs: DEFENSES_A_VOTE * clocks.defenseMs });
    if (withSparing.most > minutes && notch < NOTCHES) continue;
    const left = minutesLeft(sample, lengths);
    const fits = left.most <= minutes;
    const roomy = fits && clocks.dayMs >= Math.min(ROOMY_DAY_MS, usual.dayMs);
    return { ...left, clocks, doubleUntil: sample.doubleUntil, fits, roomy };
  }
}

/** The gentlest pace that leaves room to talk; or else the longest day that fits; or else the quickest game. */
export function proposePlan(
  samples: readonly PaceSample[],
  minutes: number,
  usual: TimerSettings,
): Proposal | undefined {
  const proposals = samples.map((sample) => proposalAt(sample, minutes, usual));
  return (
    proposals.find(({ roomy }) => roomy) ??
    proposals.filter(({ fits }) => fits).sort((a, b) => b.clocks.dayMs - a.clocks.dayMs)[0] ??
    proposals.sort((a, b) => a.most - b.most)[0]
  );
}

export function punctualityOf({ likely, most }: MinutesLeft, minutes: number): 'onTime' | 'tight' | 'late' {
  if (most <= minutes) return 'onTime';
  return likely <= minutes ? 'tight' : 'late';
}
