import { useLayoutEffect, useState } from 'react';
import { isStillInView, keepInView, type InView, type Sighting } from '../../../engine/scan/sightings';

/** A decoder reports the codes of one frame one after another, well within this time. */
const FRAME_MS = 20;
/** Of several cards in view, one often goes unread for a frame; that doesn't mean that it has left. */
const CROWD_CLEARS_MS = 700;

/** Returns false when there are too many to choose from. They are then offered again. */
export type CodesHandler = (codes: string[]) => boolean;
type Report = (code: string, source: Sighting['source']) => void;

function watchCodes(): { report: Report; handTo: (next: CodesHandler | null) => void } {
  let handler: CodesHandler | null = null;
  let inView: InView = new Map();
  let frame: Sighting[] = [];
  let crowdedUntil = 0;

  function endFrame(): void {
    const at = Date.now();
    const sightings = frame.map((sighting) => ({ ...sighting, at }));
    const codes = [...new Set(frame.map(({ code }) => code))];
    frame = [];
    if (!handler || (at < crowdedUntil && codes.length === 1)) return;
    if (handler(codes)) inView = sightings.reduce(keepInView, inView);
    else crowdedUntil = at + CROWD_CLEARS_MS;
  }

  const report: Report = (code, source) => {
    if (!code) return;
    const sighting = { code, source, at: Date.now() };
    if (isStillInView(inView, sighting)) inView = keepInView(inView, sighting);
    else if (frame.push(sighting) === 1) setTimeout(endFrame, FRAME_MS);
  };

  return { report, handTo: (next) => void (handler = next) };
}

/** Turns a decoder's stream of reports into one call for each time that a card comes into view. */
export function useSightings(onCodes: CodesHandler | null): Report {
  // In a browser the camera keeps the first callback that it was given.
  const [{ report, handTo }] = useState(watchCodes);
  useLayoutEffect(() => {
    handTo(onCodes);
    return () => handTo(null);
  }, [handTo, onCodes]);
  return report;
}
