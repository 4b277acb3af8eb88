import { ROLES } from '../../data/catalog';
import type { Role } from '../../data/types';
import { seededRandom } from '../random';
import { bestDeck } from './bestDeck';
import { cardsOf, isPlain, rolesOf, signed, without } from './cards';
import { copiesToSuggest, isWildCard, type Collection } from './collection';
import { rankedBy } from './ranking';
import { MAX_TARGET, missOf, TOLERANCE, type DeckRequest } from './request';

/** Whether a changed request or collection would get rid of the trouble. */
type Trial = (request: DeckRequest, collection: Collection) => boolean;

/** Each trial is a whole search, so only the likeliest culprits get one. */
const MOST_SUSPECTS = 5;

const hasDeck: Trial = (request, collection) => bestDeck(request, collection, seededRandom(0)) !== null;

const reachesTarget: Trial = (request, collection) => {
  const deck = bestDeck(request, collection, seededRandom(0));
  return deck !== null && missOf(deck.balance, request.targetBalance) === 0;
};

/** The least number above `low`, up to `high`, that works, given that `high` does. */
function leastThatWorks(low: number, high: number, works: (count: number) => boolean): number {
  if (high - low <= 1) return high;
  const middle = Math.floor((low + high) / 2);
  return works(middle) ? leastThatWorks(low, middle, works) : leastThatWorks(middle, high, works);
}

/** Names the limit in My box that is to blame. `lean` is the way that the balance has to move. */
function boxRemedy(request: DeckRequest, collection: Collection, helps: Trial, lean: number): string | null {
  const { offered, box } = collection;
  const limited = offered.filter(
    (role) => copiesToSuggest(role, box) < role.maxCopies && (request.wildCards || !isWildCard(role)),
  );
  if (limited.length === 0 || !helps(request, { ...collection, box: {} })) return null;

  const helpsWith = (role: Role, owned: number): boolean =>
    helps(request, { ...collection, box: { ...box, [role.id]: { suggest: true, owned } } });
  const culprit = rankedBy(limited, (role) => [!isPlain(role), -lean * role.weight])
    .slice(0, MOST_SUSPECTS)
    .find((role) => helpsWith(role, role.maxCopies));
  if (!culprit) return 'The limits in My box are the cause: lift some of them.';
  if (box[culprit.id]?.suggest === false)
    return `My box never suggests ${culprit.name}: allowing it would do.`;

  const owned = copiesToSuggest(culprit, box);
  const enough = leastThatWorks(owned, Math.min(culprit.maxCopies, request.playerCount), (count) =>
    helpsWith(culprit, count),
  );
  return `My box has ${cardsOf(culprit, owned)}: ${enough} would do.`;
}

function requiredRemedy(request: DeckRequest, collection: Collection, lean: number): string | null {
  const { requiredRoleIds } = request;
  const helpsWithout = (dropped: readonly string[]): boolean =>
    reachesTarget({ ...request, requiredRoleIds: without(requiredRoleIds, dropped) }, collection);
  if (requiredRoleIds.length === 0 || !helpsWithout(requiredRoleIds)) return null;
  const culprit = rankedBy([...new Set(rolesOf(requiredRoleIds, collection.index))], (role) => [
    lean * role.weight,
  ])
    .slice(0, MOST_SUSPECTS)
    .find((role) => helpsWithout([role.id]));
  return culprit ? `Dropping a required ${culprit.name} would do.` : 'Fewer required roles would do.';
}

function targetRemedy(balance: number, { offered }: Collection, lean: number): string {
  const target = balance + lean * TOLERANCE;
  const wider = offered.length < ROLES.length ? 'Add a card set' : 'Change the number of players';
  return Math.abs(target) <= MAX_TARGET ? `${wider}, or aim for ${signed(target)}.` : `${wider}.`;
}

/** For the nearest deck to a target that is out of reach. */
export function missWarning(balance: number, request: DeckRequest, collection: Collection): string {
  const lean = Math.sign(request.targetBalance - balance);
  const remedy =
    boxRemedy(request, collection, reachesTarget, lean) ??
    requiredRemedy(request, collection, lean) ??
    targetRemedy(balance, collection, lean);
  return `No deck comes within ±${TOLERANCE} of ${signed(request.targetBalance)}; the nearest is ${signed(balance)}. ${remedy}`;
}

/** For a box that has too few cards for the table. */
export function shortageError(request: DeckRequest, collection: Collection): string {
  const remedy = boxRemedy(request, collection, hasDeck, 0) ?? 'Add a core box.';
  return `There are too few cards for ${request.playerCount} players. ${remedy}`;
}
