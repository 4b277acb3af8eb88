import { ROLES } from '../../data/catalog';
import type { Role } from '../../data/types';
import { phrase, type Phrase } from '../messages/phrase';
import { seededRandom } from '../random';
import { bestDeck } from './bestDeck';
import { isPlain, rolesOf, signed, without } from './cards';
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
function boxRemedy(request: DeckRequest, collection: Collection, helps: Trial, lean: number): Phrase | null {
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
  if (!culprit) return phrase('decks.liftLimits');
  if (box[culprit.id]?.suggest === false) return phrase('decks.allowRole', { role: culprit });

  const owned = copiesToSuggest(culprit, box);
  const enough = leastThatWorks(owned, Math.min(culprit.maxCopies, request.playerCount), (count) =>
    helpsWith(culprit, count),
  );
  return phrase('decks.ownMore', { role: culprit, owned, enough });
}

function requiredRemedy(request: DeckRequest, collection: Collection, lean: number): Phrase | null {
  const { requiredRoleIds } = request;
  const helpsWithout = (dropped: readonly string[]): boolean =>
    reachesTarget({ ...request, requiredRoleIds: without(requiredRoleIds, dropped) }, collection);
  if (requiredRoleIds.length === 0 || !helpsWithout(requiredRoleIds)) return null;
  const culprit = rankedBy([...new Set(rolesOf(requiredRoleIds, collection.index))], (role) => [
    lean * role.weight,
  ])
    .slice(0, MOST_SUSPECTS)
    .find((role) => helpsWithout([role.id]));
  return culprit ? phrase('decks.dropRequired', { role: culprit }) : phrase('decks.fewerRequired');
}

function targetRemedy(balance: number, { offered }: Collection, lean: number): Phrase {
  const target = balance + lean * TOLERANCE;
  const lacksSets = offered.length < ROLES.length;
  if (Math.abs(target) > MAX_TARGET) return phrase(lacksSets ? 'decks.addSet' : 'decks.changePlayers');
  return phrase(lacksSets ? 'decks.addSetOrAim' : 'decks.changePlayersOrAim', { target: signed(target) });
}

/** For the nearest deck to a target that is out of reach. */
export function missWarning(balance: number, request: DeckRequest, collection: Collection): Phrase {
  const lean = Math.sign(request.targetBalance - balance);
  const remedy =
    boxRemedy(request, collection, reachesTarget, lean) ??
    requiredRemedy(request, collection, lean) ??
    targetRemedy(balance, collection, lean);
  const problem = phrase('decks.targetMissed', {
    tolerance: TOLERANCE,
    target: signed(request.targetBalance),
    balance: signed(balance),
  });
  return phrase('decks.problemAndRemedy', { problem, remedy });
}

/** For a box that has too few cards for the table. */
export function shortageError(request: DeckRequest, collection: Collection): Phrase {
  const remedy = boxRemedy(request, collection, hasDeck, 0) ?? phrase('decks.addCoreBox');
  const problem = phrase('decks.tooFewCards', { players: request.playerCount });
  return phrase('decks.problemAndRemedy', { problem, remedy });
}
