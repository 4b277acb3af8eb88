export { formatClock } from './clockText';
export {
  GAMES_A_PACE,
  pacesFor,
  proposePlan,
  restOf,
  type GameProgress,
  type PaceSample,
  type Proposal,
} from './pacing';
export { PRESETS } from './timer';
