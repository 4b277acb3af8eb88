import { useLayoutEffect, useState } from 'react';
import {
  isStillInView,
  keepInView,
  type InView,
  type ScannedCode,
  type Sighting,
} from '../../../engine/scan';

/** A decoder reports the codes of one frame one after another, well within this time. */
const FRAME_MS = 20;
/** Of several cards in view, one often goes unread for a frame; that doesn't mean that it has left. */
const CROWD_CLEARS_MS = 700;

/** Returns false when there are too many to choose from. They are then offered again. */
export type CodesHandler = (codes: ScannedCode[]) => boolean;

interface Sightings {
  report: (scanned: ScannedCode, source: Sighting['source']) => void;
  /** The codes that were last handed over count as new, though they have not left the view. */
  lookAgain: () => void;
}

function watchCodes(): Sightings & { handTo: (next: CodesHandler | null) => void } {
  let handler: CodesHandler | null = null;
  let inView: InView = new Map();
  let frame: (Sighting & { scanned: ScannedCode })[] = [];
  let handedOver = new Map<string, ScannedCode>();
  let crowdedUntil = 0;

  function endFrame(): void {
    const at = Date.now();
    const sightings = frame.map((sighting) => ({ ...sighting, at }));
    const codes = new Map(frame.map(({ code, scanned }) => [code, scanned]));
    frame = [];
    if (!handler || (at < crowdedUntil && codes.size === 1)) return;
    handedOver = codes;
    if (handler([...codes.values()])) inView = sightings.reduce(keepInView, inView);
    else crowdedUntil = at + CROWD_CLEARS_MS;
  }

  return {
    report(scanned, source) {
      if (!scanned.text) return;
      const sighting = { code: scanned.text, scanned, source, at: Date.now() };
      if (isStillInView(inView, sighting)) inView = keepInView(inView, sighting);
      else if (frame.push(sighting) === 1) setTimeout(endFrame, FRAME_MS);
    },
    lookAgain() {
      inView = new Map([...inView].filter(([code]) => !handedOver.has(code)));
    },
    handTo: (next) => void (handler = next),
  };
}

/** Turns a decoder's stream of reports into one call for each time that a card comes into view. */
export function useSightings(onCodes: CodesHandler | null): Sightings {
  // In a browser the camera keeps the first callback that it was given.
  const [{ handTo, ...sightings }] = useState(watchCodes);
  useLayoutEffect(() => {
    handTo(onCodes);
    return () => handTo(null);
  }, [handTo, onCodes]);
  return sightings;
}
