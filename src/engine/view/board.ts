import { roleOf } from '../../data/catalog';
import { openPrompt } from '../game/flow';
import { hasDraft, undoableAction, type Game } from '../game/history';
import { amountOf, notices } from '../game/listeners';
import { withNames } from '../game/phrases';
import type { Table } from '../game/powers';
import { living } from '../game/seats';
import { PHASE_OF, seatIn } from '../game/state';
import { openTable } from '../game/table';
import { eliminationsLeft, votesNeeded } from '../game/votes';
import { remembered } from '../memo';
import { endingView } from './ending';
import { promptView } from './prompt';
import { tileViews } from './tiles';
import type { BoardView, DayView, PlayerView } from './types';

function dayView(table: Table): DayView {
  const limit = amountOf(table, 'clockLimitMs', Infinity);
  return {
    votesNeeded: votesNeeded(table),
    eliminations: table.state.today.eliminations,
    eliminationsLeft: eliminationsLeft(table),
    notices: notices(table).map((text) => withNames(table.state, text)),
    clockLimitMs: Number.isFinite(limit) ? limit : null,
  };
}

const boards = new WeakMap<Game, BoardView>();

/** All that the board draws. The same game gives the same object. */
export function boardView(game: Game): BoardView {
  return remembered(boards, game, () => {
    const table = openTable(game);
    const prompt = openPrompt(table);
    const phase = PHASE_OF[game.state.stage];
    return {
      phase,
      round: game.state.round,
      alive: living(table).length,
      tiles: tileViews(game, table, prompt),
      prompt: prompt && promptView(game, table, prompt),
      day: phase === 'day' ? dayView(table) : null,
      ending: phase === 'over' ? endingView(game) : null,
      canUndo: hasDraft(game) || undoableAction(game) !== null,
    };
  });
}

export function playerView(game: Game, seat: number): PlayerView {
  const { dealtRoleId, roleId, gained } = seatIn(game.state, seat);
  const tile = boardView(game).tiles[seat];
  if (!tile) throw new Error(`There is no tile ${seat}`);
  return {
    tile,
    dealtRole: dealtRoleId && dealtRoleId !== roleId ? roleOf(game.roles, dealtRoleId) : null,
    gainedRoles: gained.map((id) => roleOf(game.roles, id)),
  };
}
