// How the board is being looked at. `viewpoints.ts` saves the part that outlasts a restart.
import { create } from 'zustand';
import {
  isOver,
  summarize,
  viewFor,
  type BoardView,
  type Command,
  type Correction,
  type Game,
  type PlayerId,
  type Showing,
} from '../engine';
import { momentsOf } from '../engine/moments';
import { services } from '../services';
import type { Viewpoint } from '../services/storage/types';
import { isLookingBack, moveBy, useLiveGame } from './liveGame';
import { chime } from './sounds';

/** A correction that changes the game, and so is forecast before it is made. */
export type GameCorrection = Exclude<Correction, { type: 'rename' | 'note' }>;

export type BoardSheet =
  | { kind: 'menu' | 'latecomer' | 'log' | 'whosWho' | 'clock' | 'townSquare' | 'endDay' }
  | { kind: 'player' | 'rename' | 'changeRole' | 'swapRoles'; player: PlayerId }
  | { kind: 'note' | 'chairs'; player: PlayerId | null }
  | { kind: 'correction'; correction: GameCorrection }
  | { kind: 'showCard'; showings: readonly Showing[] }
  | { kind: 'reopen'; command: Command }
  | { kind: 'rewind'; actionId: number; title: string; message: string };

interface BoardStore extends Viewpoint {
  peeking: boolean;
  /** The game as it stood when the moderator said that the table's eyes were closed. */
  eyesClosedIn: Game | null;
  /** Why the last tap did nothing. */
  refusal: string | null;
  /** In the order they opened. */
  sheets: readonly BoardSheet[];
  announced: boolean;
}

const NO_SHEETS: readonly BoardSheet[] = [];

export const useBoard = create<BoardStore>(() => ({
  hidden: false,
  peeking: false,
  eyesClosedIn: null,
  refusal: null,
  sheets: NO_SHEETS,
  announced: false,
  standingAt: 0,
  clockwise: true,
}));

export function act(command: Command): void {
  if (isLookingBack(useLiveGame.getState())) return openSheet({ kind: 'reopen', command });
  useBoard.setState({ refusal: useLiveGame.getState().send(command) });
}

/** The game as it will be, if the thumb that is down goes through with its tap. */
export const useComingGame = create<Game | null>(() => null);

/** Works out the move and its board while the thumb is down. Gives the function that takes that back. */
export function prepareMove(command: Command): () => void {
  const live = useLiveGame.getState();
  if (live.game && !isLookingBack(live)) {
    const { game } = moveBy(command, live.game);
    viewFor(game, 'moderator');
    summarize(game);
    if (isOver(game)) momentsOf(game);
    useComingGame.setState(game, true);
  }
  return () => useComingGame.setState(null, true);
}

/** The sheet that will open, if the thumb that is down goes through with its tap. */
export const useComingSheet = create<BoardSheet | null>(() => null);

/** Gives the function that takes it back. */
export function prepareSheet(sheet: BoardSheet): () => void {
  useComingSheet.setState(sheet, true);
  return () => useComingSheet.setState(null, true);
}

export function viewerOf({ hidden, peeking }: BoardStore): BoardView['viewer'] {
  return hidden && !peeking ? 'table' : 'moderator';
}

export function undo(): void {
  act({ type: 'undo', publicOnly: viewerOf(useBoard.getState()) === 'table' });
}

export function hideSecrets(hidden: boolean): void {
  useBoard.setState({ hidden, peeking: false, refusal: null });
}

export function confirmEyesClosed(): void {
  useBoard.setState({ eyesClosedIn: useLiveGame.getState().game });
  hideSecrets(false);
}

export function announceResult(): void {
  useBoard.setState({ announced: true });
  hideSecrets(false);
  chime('fanfare');
  services().haptics.buzz('success');
}

export function openSheet(sheet: BoardSheet): void {
  useBoard.setState(({ sheets }) => ({
    sheets: [...sheets.filter(({ kind }) => kind !== sheet.kind), sheet],
  }));
}

/** Opens a sheet in place of all others. */
export function openOnly(sheet: BoardSheet): void {
  useBoard.setState({ sheets: [sheet] });
}

export function closeSheet(): void {
  useBoard.setState(({ sheets }) => ({ sheets: sheets.slice(0, -1) }));
}

export function closeSheets(): void {
  useBoard.setState({ sheets: NO_SHEETS });
}
