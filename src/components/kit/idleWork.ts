// What a later tap will need is done in the pauses, one piece at a time, and never begun under a thumb.
import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

/** A phone's screens slide in, and new views would make that stutter. */
const FIRST_AFTER_MS = Platform.OS === 'web' ? 0 : 350;
/** For what the next tap is unlikely to open, such as what has just been closed. */
const LATE_AFTER_MS = 1500;

const queue = new Set<() => unknown>();
let thumbDown = false;
let working = false;

/** It ends just after an idle moment, so that whatever else waits for one goes first. */
const pause = (): Promise<void> => new Promise((end) => requestIdleCallback(() => setTimeout(end)));

async function workThrough(): Promise<void> {
  if (working || queue.size === 0) return;
  working = true;
  await pause();
  working = false;
  const [piece] = queue;
  if (!piece || thumbDown) return;
  queue.delete(piece);
  void workThrough();
  piece();
}

export function noteThumb(down: boolean): void {
  thumbDown = down;
  if (!down) void workThrough();
}

/** Does `work` in its turn, each time that it comes to be `wanted`. Work that can be `late` waits longer. */
export function useWhenIdle(work: () => unknown, wanted = true, late = false): void {
  const afterMs = late ? LATE_AFTER_MS : FIRST_AFTER_MS;
  const doWork = useEffectEvent(work);
  useEffect(() => {
    if (!wanted) return undefined;
    const piece = (): unknown => doWork();
    const timer = setTimeout(() => {
      queue.add(piece);
      void workThrough();
    }, afterMs);
    return () => {
      clearTimeout(timer);
      queue.delete(piece);
    };
  }, [wanted, afterMs]);
}

/** True from its turn until just after it is last `wanted`, in renders that a tap can interrupt. Each use starts it over. */
export function useIdleTurn(wanted: boolean, uses = 0): boolean {
  const [reached, setReached] = useState<number | null>(null);
  const reach = (): void => startTransition(() => setReached(uses));
  useWhenIdle(reach, wanted && reached !== uses, uses > 0);
  useEffect(() => (wanted ? () => startTransition(() => setReached(null)) : undefined), [wanted]);
  return reached === uses;
}
