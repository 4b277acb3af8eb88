import type { Role } from '../../data/types';
import { copiesIn, rolesOf, unmetNeeds, weightOf } from './cards';
import { copiesToSuggest, isWildCard, type Collection } from './collection';
import { rankedBy } from './ranking';
import { contestProblem } from './startProblem';

/** The roles that could join the `keptIds` cards, best first: the nearest to the target, if it leaves a game. */
export function rankChoices(
  keptIds: readonly string[],
  targetBalance: number,
  { index, offered, box }: Collection,
): Role[] {
  const kept = rolesOf(keptIds, index);
  const choices = offered.filter((role) => copiesIn(kept, role.id) < role.maxCopies);
  return rankedBy(choices, (role) => {
    const cards = [...kept, role];
    return [
      contestProblem(cards) !== null,
      Math.abs(weightOf(cards) - targetBalance),
      copiesIn(cards, role.id) > copiesToSuggest(role, box),
      unmetNeeds(role, cards).length,
      isWildCard(role),
    ];
  });
}
