import { create } from 'zustand';
import { requestChange } from './questions';

interface CardSwap {
  /** Taps on cards choose two to swap, and every card lies face up. */
  open: boolean;
  /** The seat whose card was tapped first. */
  first: number | null;
}

/** Outside the screen's state, so that a tap redraws one card and no name field. */
export const useCardSwap = create<CardSwap>(() => ({ open: false, first: null }));

export function beginSwap(): void {
  useCardSwap.setState({ open: true, first: null });
}

export function endSwap(): void {
  useCardSwap.setState({ open: false, first: null });
}

export async function chooseToSwap(seat: number): Promise<void> {
  const { first } = useCardSwap.getState();
  if (first === null || first === seat) useCardSwap.setState({ first: first === null ? seat : null });
  else if (await requestChange({ type: 'swap', seat: first, other: seat })) endSwap();
}
