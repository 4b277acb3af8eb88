import type { Command, PromptCommand } from './commands';
import { correct } from './corrections';
import { answer, chooseOption, countHands, tapSeat, unfinished } from './drafting';
import { eventsOf } from './events';
import { advance, openPrompt, promptId } from './flow';
import { before, beginsPhase, hasDraft, undoableAction, type Game } from './history';
import { withNames } from './phrases';
import type { Prompt } from './prompts/prompt';
import { EMPTY_DRAFT, type Draft } from './record';
import { openTable, type OpenTable } from './table';

export interface Played {
  /** The same game as before when the command was refused. */
  game: Game;
  refusal: string | null;
}

/** The next game, or why the command is refused. */
type Outcome = Game | string;

function commit(game: Game, table: OpenTable, at: string, draft = EMPTY_DRAFT): Game {
  advance(table, game.state);
  const events = eventsOf(table, at);
  const checkpoint = events.some(beginsPhase) ? game.state : game.checkpoint;
  return { ...game, events: game.events.concat(events), draft, state: table.state, checkpoint };
}

function redraft(game: Game, draft: Draft | string): Outcome {
  return typeof draft === 'string' ? draft : { ...game, draft };
}

function draftToAnswer(
  prompt: Prompt,
  draft: Draft,
  optionId?: string,
  seats?: readonly number[],
): Draft | string {
  const start = seats ? { ...draft, seats: [] } : draft;
  return (seats ?? []).reduce<Draft | string>(
    (soFar, seat, index) => {
      const next = typeof soFar === 'string' ? soFar : tapSeat(prompt, soFar, seat);
      return typeof next === 'string' || next.seats.length > index ? next : 'That is one pick too many.';
    },
    optionId === undefined ? start : chooseOption(prompt, start, optionId),
  );
}

function respond(game: Game, table: OpenTable, command: PromptCommand, at: string): Outcome {
  const prompt = openPrompt(table);
  if (!prompt || promptId(table, prompt) !== command.promptId) return 'That step has already been answered.';
  switch (command.type) {
    case 'tapSeat':
      return redraft(game, tapSeat(prompt, game.draft, command.seat));
    case 'chooseOption':
      return redraft(game, chooseOption(prompt, game.draft, command.optionId));
    case 'countHands':
      return redraft(game, countHands(table, prompt, game.draft, command.hands));
    case 'answer': {
      const draft = draftToAnswer(prompt, game.draft, command.optionId, command.seats);
      if (typeof draft === 'string') return draft;
      const missing = unfinished(table, prompt, draft);
      if (missing) return missing;
      answer(table, prompt, draft);
      return commit(game, table, at);
    }
  }
}

function undo(game: Game): Outcome {
  if (hasDraft(game)) return redraft(game, EMPTY_DRAFT);
  const actionId = undoableAction(game);
  return actionId === null ? 'There is nothing to undo in this phase.' : before(game, actionId);
}

function decide(game: Game, command: Command, at: string): Outcome {
  if (command.type === 'undo') return undo(game);
  if (command.type === 'rewind') {
    const known = game.events[command.actionId]?.actionId === command.actionId;
    return known ? before(game, command.actionId) : 'That moment is not in this game.';
  }
  if (game.state.stage === 'over') return 'The game is over.';
  const table = openTable(game);
  if ('promptId' in command) return respond(game, table, command, at);
  if (command.type === 'dayClockRanOut') {
    if (game.state.stage !== 'talk' || game.state.today.verdictsAtZero !== null) return game;
    table.record({ kind: 'clock', text: 'The day clock ran out.', open: true });
    return commit(game, table, at, game.draft);
  }
  const keepsDraft = command.type === 'rename' || command.type === 'note';
  return correct(table, command) ?? commit(game, table, at, keepsDraft ? game.draft : EMPTY_DRAFT);
}

/** Applies one command, given at the ISO time `at`. */
export function play(game: Game, command: Command, at: string): Played {
  const outcome = decide(game, command, at);
  return typeof outcome === 'string'
    ? { game, refusal: withNames(game.state, outcome) }
    : { game: outcome, refusal: null };
}
