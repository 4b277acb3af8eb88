export type { Clock } from './clock';
export { followGame } from './followGame';
export { MINUTE_MS } from './gameLength';
export {
  GAMES_A_PACE,
  lengthsOf,
  minutesLeft,
  pacesFor,
  proposePlan,
  punctualityOf,
  restOf,
  type GameProgress,
  type MinutesLeft,
  type PaceSample,
  type Proposal,
} from './pacing';
export {
  extendClock,
  MAX_CLOCK_MS,
  MAX_SHRINK_MS,
  MIN_CLOCK_MS,
  newTimer,
  pauseClock,
  PRESETS,
  refitClocks,
  resetClock,
  SHORTEST_DAY_MS,
  startClock,
  timerAt,
  type Conditions,
  type GameMoment,
  type Preset,
  type Timer,
  type TimerSettings,
} from './timer';
