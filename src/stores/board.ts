// How the board is being looked at. None of it is saved.
import { create } from 'zustand';
import { boardView, type Command, type Correction } from '../engine';
import { useLiveGame } from './liveGame';
import { useSettings } from './settings';

/** A correction that changes the game, and so is forecast before it is made. */
export type Ruling = Exclude<Correction, { type: 'rename' | 'note' }>;

export type BoardSheet =
  | { kind: 'menu' | 'log' | 'whosWho' | 'clock' | 'endDay' }
  | { kind: 'player' | 'rename' | 'changeRole' | 'swapRoles'; seat: number }
  | { kind: 'note'; seat: number | null }
  | { kind: 'ruling'; ruling: Ruling }
  | { kind: 'rewind'; actionId: number; title: string; message: string };

interface BoardStore {
  hidden: boolean;
  peeking: boolean;
  /** Why the last tap did nothing. */
  refusal: string | null;
  /** In the order they opened. */
  sheets: readonly BoardSheet[];
  announced: boolean;
  /** The seat at the foot of the ring, where the moderator stands. */
  standingAt: number;
  clockwise: boolean;
}

const NO_SHEETS: readonly BoardSheet[] = [];

export const useBoard = create<BoardStore>(() => ({
  hidden: false,
  peeking: false,
  refusal: null,
  sheets: NO_SHEETS,
  announced: false,
  standingAt: 0,
  clockwise: true,
}));

export function act(command: Command): void {
  useBoard.setState({ refusal: useLiveGame.getState().send(command) });
}

export function isVeiled({ hidden, peeking }: BoardStore): boolean {
  return hidden && !peeking;
}

export function hideSecrets(hidden: boolean): void {
  useBoard.setState({ hidden, peeking: false, refusal: null });
}

export function openSheet(sheet: BoardSheet): void {
  useBoard.setState(({ sheets }) => ({
    sheets: [...sheets.filter(({ kind }) => kind !== sheet.kind), sheet],
  }));
}

export function closeSheet(): void {
  useBoard.setState(({ sheets }) => ({ sheets: sheets.slice(0, -1) }));
}

export function closeSheets(): void {
  useBoard.setState({ sheets: NO_SHEETS });
}

useLiveGame.subscribe(({ game }, { game: before }) => {
  if (!game) return closeSheets();
  const { phase, prompt } = boardView(game);
  const { hideAtDaybreak } = useSettings.getState();
  if (game.setup.id !== before?.setup.id) {
    useBoard.setState({ announced: phase === 'over', sheets: NO_SHEETS });
    hideSecrets(hideAtDaybreak && phase === 'day');
  } else if (phase !== boardView(before).phase) {
    useBoard.setState({ announced: false });
    if (hideAtDaybreak && phase !== 'over') hideSecrets(phase === 'day');
  } else if (hideAtDaybreak && phase === 'day' && boardView(before).prompt?.role && !prompt?.role) {
    // They were shown for a role's question, which has now been answered.
    hideSecrets(true);
  }
});
