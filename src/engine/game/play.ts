import type { Message } from '../messages/message';
import { phrase, type Phrase } from '../messages/phrase';
import { isMending, type Command, type PromptCommand } from './commands';
import { openContext, type GameContext } from './context';
import { correct } from './corrections';
import {
  answer,
  chooseOption,
  chosenOffer,
  countHands,
  draftAtOnce,
  isRefusal,
  tapPlayer,
  unfinished,
} from './drafting';
import { eventsOf } from './events';
import { advance, openPrompt, promptId } from './flow';
import { before, beginsPhase, hasTaps, isPublicAction, undoableAction, type Game } from './history';
import { phraseOf } from './naming';
import { setPace } from './pace';
import { voters } from './players';
import { nextCall } from './prompts/call';
import type { Prompt } from './prompts/prompt';
import { isPublicStep } from './publicKnowledge';
import { EMPTY_DRAFT, type Draft } from './record';
import { changeSeating } from './seatingChanges';
import { nameAccuser } from './votes';

export interface Played {
  /** The same game as before when the command was refused. */
  game: Game;
  refusal: Phrase | null;
}

/** The next game, or why the command is refused. */
type Outcome = Game | Phrase;

function commit(game: Game, context: GameContext, at: string, draft = EMPTY_DRAFT): Game {
  advance(context);
  const events = eventsOf(context, at);
  const checkpoint = events.some(beginsPhase) ? game.state : game.checkpoint;
  return { ...game, events: game.events.concat(events), draft, state: context.state, checkpoint };
}

/** The same taps again, less those that the prompt no longer takes. */
function tapsThatHold(prompt: Prompt, { optionId, players, hands }: Draft): Draft {
  const unlessRefused = (draft: Draft, next: Draft | Message): Draft => (isRefusal(next) ? draft : next);
  const chosen = chooseOption(prompt, EMPTY_DRAFT, optionId);
  if (isRefusal(chosen)) return EMPTY_DRAFT;
  const tapped = players.reduce((draft, id) => unlessRefused(draft, tapPlayer(prompt, draft, id)), chosen);
  const most = chosenOffer(prompt, tapped)?.countsHands?.most ?? 0;
  return { ...tapped, hands: Math.max(0, Math.min(most, hands - players.length + tapped.players.length)) };
}

/** Commits a change to the table, and leaves the open call open, with its taps. */
function carryOn(game: Game, context: GameContext, at: string): Game {
  if (context.recorded.length === 0) return game;
  const open = openPrompt(openContext(game))?.step;
  const calling = open?.kind === 'call' || game.state.answered.some(({ step }) => step.kind === 'call');
  const held = calling && nextCall(openContext(game));
  if (held) {
    const step = { kind: 'call', roleId: held.role.id, name: held.call.name ?? null, chooser: null } as const;
    if (context.state.stage === 'calls') context.record({ kind: 'callHeld', step });
  }
  const next = commit(game, context, at);
  const prompt = openPrompt(openContext(next));
  const same = prompt && prompt.step.kind === open?.kind && prompt.step.roleId === open.roleId;
  return same ? { ...next, draft: tapsThatHold(prompt, game.draft) } : next;
}

function redraft(game: Game, draft: Draft | Message): Outcome {
  return isRefusal(draft) ? phraseOf(game, draft) : { ...game, draft };
}

function respond(game: Game, context: GameContext, command: PromptCommand, at: string): Outcome {
  const prompt = openPrompt(context);
  if (!prompt || promptId(game, prompt) !== command.promptId) return phrase('refusal.stale');
  switch (command.type) {
    case 'tapPlayer':
      return redraft(game, tapPlayer(prompt, game.draft, command.player));
    case 'chooseOption':
      return redraft(game, chooseOption(prompt, game.draft, command.optionId));
    case 'countHands':
      return redraft(game, countHands(prompt, game.draft, command.hands));
    case 'answer': {
      const draft = draftAtOnce(prompt, game.draft, command);
      if (isRefusal(draft)) return phraseOf(game, draft);
      const problem = unfinished(context, prompt, draft);
      if (problem) return phraseOf(game, problem);
      answer(context, prompt, draft);
      return commit(game, context, at);
    }
  }
}

function undo(game: Game, publicOnly = false): Outcome {
  const unseen = publicOnly && game.state.stage !== 'over';
  const prompt = unseen && openPrompt(openContext(game));
  if (prompt && !isPublicStep(prompt.step)) return phrase('refusal.secretUndo');
  if (hasTaps(game.draft)) return redraft(game, EMPTY_DRAFT);
  const action = undoableAction(game);
  if (!action) return phrase('refusal.noUndo');
  return unseen && !isPublicAction(action.fact)
    ? phrase('refusal.secretUndo')
    : before(game, action.actionId);
}

function decide(game: Game, command: Command, at: string): Outcome {
  if (command.type === 'undo') return undo(game, command.publicOnly);
  if (command.type === 'rewind') {
    const known = game.events[command.actionId]?.actionId === command.actionId;
    return known ? before(game, command.actionId) : phrase('refusal.noSuchMoment');
  }
  if (game.state.stage === 'over' && !isMending(command)) return phrase('refusal.over');
  const context = openContext(game);
  if ('promptId' in command) return respond(game, context, command, at);
  switch (command.type) {
    case 'dayClockRanOut':
      if (game.state.stage !== 'talk' || game.state.today.verdictsAtZero !== null) return game;
      context.record({ kind: 'clock' });
      return commit(game, context, at, game.draft);
    case 'nameAccuser':
      return nameAccuser(context, command.player) ?? commit(game, context, at, game.draft);
    case 'setPace':
      return setPace(context, command.doubleUntil) ?? commit(game, context, at, game.draft);
    case 'join':
    case 'changeChairs':
      return changeSeating(context, command) ?? carryOn(game, context, at);
    case 'rename':
    case 'note':
      return correct(context, game.events, command) ?? commit(game, context, at, game.draft);
    default:
      return correct(context, game.events, command) ?? carryOn(game, context, at);
  }
}

/** Applies one command, given at the ISO time `at`. */
export function play(game: Game, command: Command, at: string): Played {
  const outcome = decide(game, command, at);
  return 'key' in outcome ? { game, refusal: outcome } : { game: outcome, refusal: null };
}

/** Drops stored taps that the open prompt would not take. */
export function withLegalDraft(game: Game): Game {
  const { draft } = game;
  const prompt = openPrompt(openContext(game));
  const legal =
    prompt && draft.hands <= voters(game).length && !isRefusal(draftAtOnce(prompt, EMPTY_DRAFT, draft));
  return legal ? game : { ...game, draft: EMPTY_DRAFT };
}
