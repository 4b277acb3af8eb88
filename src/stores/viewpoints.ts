import { create } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';
import { isOver, viewFor, type BoardView, type Game } from '../engine';
import { saveChange } from '../services/storage/saveQueue';
import type { Viewpoint } from '../services/storage/types';
import { closeSheets, hideSecrets, useBoard } from './board';
import { useLiveGame } from './liveGame';
import { useSettings } from './settings';

/** How the board of each unfinished game was last looked at, by the game's id. */
export const useViewpoints = create<{ saved: ReadonlyMap<string, Viewpoint> }>(() => ({ saved: new Map() }));

function viewpointOf({ hidden, standingAt, clockwise }: Viewpoint): Viewpoint {
  return { hidden, standingAt, clockwise };
}

export function forgetViewpoint(gameId: string): void {
  const saved = new Map(useViewpoints.getState().saved);
  if (!saved.delete(gameId)) return;
  useViewpoints.setState({ saved });
  saveChange({ place: 'viewpoints', key: gameId, value: null }, { isDelete: false });
}

export function saveViewpoint(): void {
  const { game } = useLiveGame.getState();
  if (!game) return;
  const key = game.setup.id;
  if (isOver(game)) return forgetViewpoint(key);
  const { saved } = useViewpoints.getState();
  const value = viewpointOf(useBoard.getState());
  if (shallow(value, saved.get(key) ?? viewpointOf(useBoard.getInitialState()))) return;
  useViewpoints.setState({ saved: new Map(saved).set(key, value) });
  saveChange({ place: 'viewpoints', key, value });
}

/** From daybreak until "close your eyes" has been read. */
function isDaylight({ phase, round, prompt }: BoardView): boolean {
  return phase === 'day' || (prompt?.kind === 'nightfall' && round > 1);
}

function showAnotherGame(game: Game): void {
  const board = viewFor(game, 'moderator');
  const saved = useViewpoints.getState().saved.get(game.setup.id);
  const hidden = saved?.hidden || (useSettings.getState().hideAtDaybreak && isDaylight(board));
  const announced = board.phase === 'over';
  useBoard.setState({ ...saved, hidden, announced, peeking: false, refusal: null, sheets: [] });
}

function followMove(board: BoardView, before: BoardView): void {
  if (board.phase !== before.phase) useBoard.setState({ announced: false });
  if (!useSettings.getState().hideAtDaybreak || board.phase === 'over') return;
  const daylight = isDaylight(board);
  // They were shown for a role's question, which has now been answered.
  const answered = daylight && before.prompt?.role && !board.prompt?.role;
  if (answered || daylight !== isDaylight(before)) hideSecrets(daylight);
}

export function followGameOnBoard(game: Game | null, before: Game | null): void {
  if (!game) return closeSheets();
  if (game.setup.id === before?.setup.id)
    followMove(viewFor(game, 'moderator'), viewFor(before, 'moderator'));
  else showAnotherGame(game);
  saveViewpoint();
}
