/** For each code that has been dealt with, the time until which it counts as still in view. */
export type InView = ReadonlyMap<string, number>;

export interface Sighting {
  code: string;
  at: number;
  source: keyof typeof PATIENCE_MS;
}

/** A decoder never says that a card has gone: it just stops reporting it. Stills come further apart. */
const PATIENCE_MS = { live: 1200, still: 3000 };

export function isStillInView(inView: InView, { code, at }: Sighting): boolean {
  return at <= (inView.get(code) ?? -Infinity);
}

export function keepInView(inView: InView, { code, at, source }: Sighting): InView {
  return new Map([...inView].filter(([, until]) => until >= at)).set(code, at + PATIENCE_MS[source]);
}
