import { without } from './cards';
import { roleIdsOf, type Filling } from './frames';
import { rankedBy } from './ranking';

const DRAWS = 8;
/** Once this many cards differ, the better deck wins. */
const REALLY_DIFFERENT = 2;

/** Draws more decks, and gives the one least like those `seen`; failing that, the one seen longest ago. */
export function freshestDeck(
  first: Filling,
  seen: readonly (readonly string[])[],
  draw: (staleWolves?: number) => Filling | null,
): Filling {
  const drawMany = (staleWolves?: number): { deck: Filling; changes: number[] }[] =>
    Array.from({ length: DRAWS }, () => {
      const deck = draw(staleWolves) ?? first;
      const roleIds = roleIdsOf(deck);
      return { deck, changes: seen.map((earlier) => without(roleIds, earlier).length) };
    });

  const rivals = drawMany();
  if (rivals.every(({ changes }) => changes.includes(0))) rivals.push(...drawMany(first.frame.wolves));
  const [best] = rankedBy(rivals, ({ deck, changes }) => [
    -Math.min(REALLY_DIFFERENT, ...changes),
    changes.lastIndexOf(0),
    deck.cost,
  ]);
  return best?.deck ?? first;
}
