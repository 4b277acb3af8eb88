import type { GameContext, GameSnapshot } from './context';
import { undealt } from './players';
import { callPrompt, nextCall } from './prompts/call';
import { dawnPrompt } from './prompts/dawn';
import { dayPrompt } from './prompts/day';
import { eveningPrompt } from './prompts/evening';
import type { Prompt } from './prompts/prompt';
import { triggerPrompt } from './prompts/trigger';
import { isPublicStep } from './publicKnowledge';
import { settleAttacks } from './resolver';
import { beginDawn, beginNight, enter } from './stages';
import type { GameState } from './state';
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

/** At night a correction is judged at once; a change of side waits for any attack in the air. */
function callsForWinCheck(before: GameState, after: GameState): boolean {
  if (before.players === after.players) return false;
  return after.players.some(({ id, life, dealtRoleId, team, wolf }) => {
    const was = before.players[id];
    return (
      life !== was?.life ||
      dealtRoleId !== was.dealtRoleId ||
      (after.attacks.length === 0 && (team !== was.team || wolf !== was.wolf))
    );
  });
}

function advanceNight(game: GameContext, before: GameState): void {
  if (callsForWinCheck(before, game.state) && game.state.tasks.length === 0 && undealt(game).length === 0)
    checkWins(game);
  if (game.state.stage === 'calls' && !nextCall(game) && !eveningPrompt(game)) {
    beginDawn(game);
    settleAttacks(game);
  }
}

/** Runs everything that needs no answer, from the command given at `before` up to the next prompt. */
export function advance(game: GameContext, before: GameState): void {
  const { stage } = game.state;
  if (stage === 'over' || !settleAttacks(game) || stage === 'dawn') return;
  if (stage === 'calls') return advanceNight(game, before);
  if (game.state.tasks.length > 0) return;
  checkWins(game);
  if (game.state.stage === 'morning') enter(game, 'talk');
  if (game.state.stage === 'dusk') beginNight(game);
}
