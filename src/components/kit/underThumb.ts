// A thumb rests on a control for about a tenth of a second, which is time enough to draw its result out of sight.

type TakeBack = () => void;

export interface Handlers {
  onPress: () => void;
  /** Gets the press's result ready. The thumb may yet slide off, so it must do nothing that could be noticed. */
  prepare?: () => TakeBack | void;
}

let frame = 0;
let takeBack: TakeBack | void;

export function stopPreparing(): void {
  cancelAnimationFrame(frame);
  takeBack?.();
  takeBack = undefined;
}

/** After the control is drawn pressed. A browser would hold a timer back until the touch was over. */
export function startPreparing(prepare: Handlers['prepare']): void {
  stopPreparing();
  if (prepare) frame = requestAnimationFrame(() => (takeBack = prepare()));
}

/** A phone reports that the thumb has left just before it reports the press. */
export function stopPreparingSoon(): void {
  const leaving = frame;
  setTimeout(() => frame === leaving && stopPreparing());
}
