// What a saved game is made of, for the schemas and migrations that read one.
export { openContext, type GameContext } from './game/context';
export { rolesAsDealt } from './game/deal';
export { evolve } from './game/evolve';
export {
  ATTACK_KINDS,
  NO_CARD,
  PROMPT_KINDS,
  STAGES,
  type AttackKind,
  type Card,
  type CardCause,
  type Death,
  type Fact,
  type FactOf,
  type Harm,
  type Identity,
  type Mark,
  type StepId,
  type Task,
  type Win,
} from './game/facts';
export { openPrompt } from './game/flow';
export { callNamed, holdersOf, tonightsCalls, wakersOf, type RoleCall } from './game/night';
export { nextCall } from './game/prompts/call';
export type { Use } from './game/powers';
export { OPENING_CARDS } from './game/prompts/opening';
export { questionOf } from './game/prompts/trigger';
export { resultsOf } from './game/results';
export type { AnswerTopic, PointingTopic, Signal } from './game/signals';
export { castOf, initialState } from './game/state';
export { ASKED_ALOUD, now } from './game/time';
export { ARGUMENT_KINDS, type LogKey, type LogMessage, type Speech } from './messages/message';
export { RULEBOOK } from './rulebook';
