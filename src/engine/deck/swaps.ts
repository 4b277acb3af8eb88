import type { Role } from '../../data/types';
import { copiesIn, rolesOf, unmetNeeds, weightOf, without } from './cards';
import { copiesToSuggest, isWildCard, type Collection } from './collection';
import { rankedBy } from './ranking';
import { contestProblem } from './startProblem';

export interface CardChoice {
  role: Role;
  /** The deck's balance with this card in it. */
  balance: number;
}

/** The cards that could join a deck, in place of one `leavingId` card or of none: best first. */
export function rankChoices(
  roleIds: readonly string[],
  leavingId: string | null,
  targetBalance: number,
  { index, offered, box }: Collection,
): CardChoice[] {
  const kept = rolesOf(leavingId === null ? roleIds : without(roleIds, [leavingId]), index);
  const keptBalance = weightOf(kept);
  const choices = offered
    .filter((role) => role.id !== leavingId && copiesIn(kept, role.id) < role.maxCopies)
    .map((role) => ({ role, balance: keptBalance + role.weight }));
  return rankedBy(choices, ({ role, balance }) => {
    const cards = [...kept, role];
    return [
      contestProblem(cards) !== null,
      Math.abs(balance - targetBalance),
      copiesIn(cards, role.id) > copiesToSuggest(role, box),
      unmetNeeds(role, cards).length,
      isWildCard(role),
    ];
  });
}
