import type { Role } from '../../data/types';
import { copiesIn, rolesOf, unmetNeeds, weightOf } from './cards';
import { BOX_STANDINGS, boxStanding, isWildCard, type Collection } from './collection';
import { rankedBy } from './ranking';
import { contestProblem } from './startProblem';

/** The roles that could join the `keptIds` cards, best first: in My box, leaving a game, and nearest to the target. */
export function rankChoices(
  keptIds: readonly string[],
  targetBalance: number,
  collection: Collection,
): Role[] {
  const kept = rolesOf(keptIds, collection.index);
  const choices = collection.offered.filter((role) => copiesIn(kept, role.id) < role.maxCopies);
  return rankedBy(choices, (role) => {
    const cards = [...kept, role];
    return [
      BOX_STANDINGS.indexOf(boxStanding(role, copiesIn(cards, role.id), collection)),
      contestProblem(cards) !== null,
      Math.abs(weightOf(cards) - targetBalance),
      unmetNeeds(role, cards).length,
      isWildCard(role),
    ];
  });
}
