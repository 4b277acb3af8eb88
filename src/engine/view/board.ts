import { openContext, type GameContext } from '../game/context';
import type { StepId } from '../game/facts';
import { openPrompt } from '../game/flow';
import { hasPublicAction, hasTaps, undoableAction, type Game } from '../game/history';
import { amountOf, notices } from '../game/listeners';
import { isPublicStep } from '../game/publicKnowledge';
import { accusationsIn, PHASE_OF } from '../game/state';
import { areEyesClosed, ASKED_ALOUD } from '../game/time';
import { eliminationsLeft, isVoteOwed, standingCounts, votesNeeded } from '../game/votes';
import { phrasesFor, type Viewer } from './audience';
import { endingView } from './ending';
import { promptView, stepShownTo, WITHHELD, type ShownStep } from './prompt';
import { graveyardOf, rolesInPlay } from './square';
import { tileViews } from './tiles';
import type { BoardView, DayView } from './types';

function dayView(game: GameContext, viewer: Viewer): DayView {
  const { eliminations, accused, accuser, pointing } = game.state.today;
  const limit = amountOf(game, 'clockLimitMs', Infinity);
  return {
    votesNeeded: game.setup.rules.voting === 'majority' ? votesNeeded(game) : null,
    accuser: accused === null ? null : accuser,
    pointing: pointing && { ...pointing, counts: standingCounts(game) },
    eliminations,
    eliminationsLeft: viewer === 'moderator' ? eliminationsLeft(game) : null,
    voteOwed: isVoteOwed(game),
    accusations: accusationsIn(game.state),
    notices: phrasesFor(game, viewer, notices(game)),
    clockLimitMs: Number.isFinite(limit) ? limit : null,
  };
}

function canUndo(game: Game, viewer: Viewer, step: ShownStep | null): boolean {
  if (step && hasTaps(step.draft)) return true;
  if (viewer === 'moderator' || game.state.stage === 'over') return undoableAction(game) !== null;
  return step !== null && hasPublicAction(game);
}

function keepsEyesClosed(game: Game, step: StepId): boolean {
  return areEyesClosed(game) && !isPublicStep(step) && step.kind !== 'dawn' && step.name !== ASKED_ALOUD;
}

export function boardView(game: Game, viewer: BoardView['viewer']): BoardView {
  const context = openContext(game);
  const prompt = openPrompt(context);
  const step = prompt && stepShownTo(game, viewer, prompt);
  const phase = PHASE_OF[game.state.stage];
  const shown = prompt && (step ? promptView(context, game.events, viewer, step) : WITHHELD);
  const tiles = tileViews(context, viewer, step, shown?.signals ?? []);
  const graveyard = graveyardOf(game);
  return {
    viewer,
    phase,
    round: game.state.round,
    alive: tiles.filter(({ life }) => life === 'alive').length,
    doubleUntil: game.state.doubleUntil,
    tiles,
    prompt: shown,
    eyesClosed: step !== null && keepsEyesClosed(game, step.prompt.step),
    day: phase === 'day' ? dayView(context, viewer) : null,
    ending: phase === 'over' && viewer === 'moderator' ? endingView(game) : null,
    canUndo: canUndo(game, viewer, step),
    graveyard,
    rolesInPlay: rolesInPlay(game, graveyard),
  };
}
