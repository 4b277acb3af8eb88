import pLimit from 'p-limit';

type Work = () => Promise<unknown>;

/** A device may refuse a buzz, a sound or a wake lock at any time, and the game goes on without it. */
export function attempt(work: Work): void {
  work().catch(() => {});
}

/** Attempts that must not overtake each other, such as "on" and then "off". */
export function inTurn(): (work: Work) => void {
  const queue = pLimit(1);
  return (work) => attempt(() => queue(work));
}
