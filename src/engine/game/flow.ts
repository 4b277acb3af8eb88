import type { GameContext, GameSnapshot } from './context';
import { callPrompt, nextCall } from './prompts/call';
import { dawnPrompt } from './prompts/dawn';
import { dayPrompt } from './prompts/day';
import { eveningPrompt } from './prompts/evening';
import type { Prompt } from './prompts/prompt';
import { triggerPrompt } from './prompts/trigger';
import { isPublicStep } from './publicKnowledge';
import { settleAttacks } from './resolver';
import { beginDawn, beginNight, enter } from './stages';
import { checkWins } from './winning';

/** What the game waits for; null once it is over. */
export function openPrompt(game: GameContext): Prompt | null {
  const { stage } = game.state;
  if (stage === 'over') return null;
  const trigger = triggerPrompt(game);
  if (trigger) return trigger;
  if (stage === 'calls') return eveningPrompt(game) ?? callPrompt(game);
  return stage === 'dawn' ? dawnPrompt(game) : dayPrompt(game);
}

/** The id of a public prompt is in the table's view, so it counts no secret step. */
export function promptId({ state }: GameSnapshot, { step }: Prompt): string {
  return isPublicStep(step)
    ? `${state.publicAnswers} ${step.kind}`
    : `${state.answers} ${step.kind} ${step.roleId} ${step.name} ${step.chooser}`;
}

/** Nothing is won during the calls: they are all made, and the table opens its eyes first. */
function advanceNight(game: GameContext): void {
  if (!nextCall(game) && !eveningPrompt(game)) {
    beginDawn(game);
    settleAttacks(game);
  }
}

/** Runs everything that needs no answer, up to the next prompt. */
export function advance(game: GameContext): void {
  const { stage } = game.state;
  if (stage === 'over' || !settleAttacks(game) || stage === 'dawn') return;
  if (stage === 'calls') return advanceNight(game);
  if (game.state.tasks.length > 0) return;
  checkWins(game);
  if (game.state.stage === 'morning') enter(game, 'talk');
  if (game.state.stage === 'dusk') beginNight(game);
}
