// A thumb rests on a control for about a tenth of a second, which is time enough to draw its result out of sight.

type TakeBack = () => void;

export interface PressHandlers {
  onPress: () => void;
  /**
   * Gets the press's result ready. The thumb may yet slide off, so it must do nothing that could be noticed.
   * A row of a `List` mounts nothing here, as a scroll that began on it would have to wait for its new rows.
   */
  prepare?: () => TakeBack | void;
}

let frame = 0;
let takeBack: TakeBack | void;

export function stopPreparing(): void {
  cancelAnimationFrame(frame);
  takeBack?.();
  takeBack = undefined;
}

/** In a task of its own, so that the press is handled first. A browser would hold a timer back until the touch was over. */
export function startPreparing(prepare: PressHandlers['prepare']): void {
  stopPreparing();
  if (prepare) frame = requestAnimationFrame(() => (takeBack = prepare()));
}
