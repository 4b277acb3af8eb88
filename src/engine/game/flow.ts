import { settleAttacks } from './attacks';
import type { Table } from './powers';
import { callPrompt, nextStep } from './prompts/call';
import { dawnPrompt } from './prompts/dawn';
import { dayPrompt } from './prompts/day';
import { eveningPrompt } from './prompts/evening';
import type { Prompt } from './prompts/prompt';
import { triggerPrompt } from './prompts/trigger';
import { undealt } from './seats';
import { beginDawn, beginNight, enter } from './stages';
import { seatIn, type GameState } from './state';
import { checkWins } from './winning';

/** What the game waits for; null once it is over. */
export function openPrompt(table: Table): Prompt | null {
  const { stage } = table.state;
  if (stage === 'over') return null;
  const trigger = triggerPrompt(table);
  if (trigger) return trigger;
  if (stage === 'calls') return eveningPrompt(table) ?? callPrompt(table);
  return stage === 'dawn' ? dawnPrompt(table) : dayPrompt(table);
}

export function promptId({ state }: Table, prompt: Prompt): string {
  return [state.answers, prompt.kind, ...prompt.steps].join(' ');
}

/** At night a correction is judged at once; a change of side waits for any attack in the air. */
function callsForWinCheck(before: GameState, after: GameState): boolean {
  return before.seats.some(({ life, dealtRoleId, team, wolf }, seat) => {
    const now = seatIn(after, seat);
    return (
      life !== now.life ||
      dealtRoleId !== now.dealtRoleId ||
      (after.attacks.length === 0 && (team !== now.team || wolf !== now.wolf))
    );
  });
}

function advanceNight(table: Table, before: GameState): void {
  const settled = table.state.tasks.length === 0 && undealt(table).length === 0;
  if (settled && callsForWinCheck(before, table.state)) checkWins(table);
  if (table.state.stage === 'calls' && !nextStep(table) && !eveningPrompt(table)) {
    beginDawn(table);
    settleAttacks(table);
  }
}

/** Runs everything that needs no answer, from the command given at `before` up to the next prompt. */
export function advance(table: Table, before: GameState): void {
  const { stage } = table.state;
  if (stage === 'over' || !settleAttacks(table) || stage === 'dawn') return;
  if (stage === 'calls') return advanceNight(table, before);
  if (table.state.tasks.length > 0) return;
  checkWins(table);
  if (table.state.stage === 'morning') enter(table, 'talk');
  if (table.state.stage === 'dusk') beginNight(table);
}
