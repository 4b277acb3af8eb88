// A deck for a request, or what stands in its way and what would help.
import { ROLES } from '../../../data/catalog';
import type { Role } from '../../../data/types';
import { rankedBy, without } from '../../lists';
import { phrase, type Phrase } from '../../messages/phrase';
import { seededRandom, type Random } from '../../random';
import { isPlain, rolesOf, signed } from '../cards';
import { copiesToSuggest, isWildCard, type Collection } from '../collection';
import { estimatedLean, FAIR_LEAN } from '../fairness';
import {
  MAX_TARGET,
  missOf,
  playerCountProblem,
  targetProblem,
  TOLERANCE,
  type DeckRequest,
} from '../request';
import { requiredProblem } from './required';
import { bestDeck, type BestDeck } from './search';

export type DeckAnswer = (BestDeck & { warning: Phrase | null }) | { error: Phrase };

/** Whether a changed request or collection would get rid of the trouble. */
type Trial = (request: DeckRequest, collection: Collection) => boolean;

/** Each trial is a whole search, so only the likeliest culprits get one. */
const MOST_SUSPECTS = 5;

function trialOf(isGood: (deck: BestDeck, request: DeckRequest, collection: Collection) => boolean): Trial {
  return (request, collection) => {
    const deck = bestDeck(request, collection, seededRandom(0));
    return deck !== null && isGood(deck, request, collection);
  };
}

const hasDeck = trialOf(() => true);
const reachesTarget = trialOf(({ balance }, { targetBalance }) => missOf(balance, targetBalance) === 0);
const isFair = trialOf(
  ({ roleIds, balance }, _, { index }) =>
    missOf(balance, 0) === 0 && Math.abs(estimatedLean(rolesOf(roleIds, index))) <= FAIR_LEAN,
);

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

function requiredRemedy(
  request: DeckRequest,
  collection: Collection,
  helps: Trial,
  lean: number,
): Phrase | null {
  const { requiredRoleIds } = request;
  const helpsWithout = (dropped: readonly string[]): boolean =>
    helps({ ...request, requiredRoleIds: without(requiredRoleIds, dropped) }, collection);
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
    requiredRemedy(request, collection, reachesTarget, lean) ??
    targetRemedy(balance, collection, lean);
  const problem = phrase('decks.targetMissed', {
    tolerance: TOLERANCE,
    target: signed(request.targetBalance),
    balance: signed(balance),
  });
  return phrase('decks.problemAndRemedy', { problem, remedy });
}

/** For a box that has too few cards for the table. */
function shortageError(request: DeckRequest, collection: Collection): Phrase {
  const remedy = boxRemedy(request, collection, hasDeck, 0) ?? phrase('decks.addCoreBox');
  const problem = phrase('decks.tooFewCards', { players: request.playerCount });
  return phrase('decks.problemAndRemedy', { problem, remedy });
}

/** For a deck that was generated to be even, and is only the nearest to it; otherwise null. */
export function fairnessAdvice(
  { roleIds, balance }: BestDeck,
  request: DeckRequest,
  collection: Collection,
): Phrase | null {
  const lean = estimatedLean(rolesOf(roleIds, collection.index));
  if (request.targetBalance !== 0 || missOf(balance, 0) > 0 || Math.abs(lean) <= FAIR_LEAN) return null;
  const remedy =
    boxRemedy(request, collection, isFair, -Math.sign(lean)) ??
    requiredRemedy(request, collection, isFair, -Math.sign(lean)) ??
    phrase(isFair(request, { ...collection, offered: ROLES }) ? 'decks.addSet' : 'decks.changePlayers');
  return phrase('decks.problemAndRemedy', {
    problem: phrase('decks.noFairDeck', { tolerance: TOLERANCE }),
    remedy,
  });
}

/** The best deck for a request, and none of those already `seen` if another is as fair. They come latest last. */
export function generateDeck(
  request: DeckRequest,
  collection: Collection,
  random: Random,
  seen: readonly (readonly string[])[] = [],
): DeckAnswer {
  const error =
    playerCountProblem(request.playerCount) ??
    targetProblem(request.targetBalance) ??
    requiredProblem(request, collection);
  if (error) return { error };
  const deck = bestDeck(request, collection, random, seen);
  if (!deck) return { error: shortageError(request, collection) };
  const { roleIds, balance } = deck;
  const missed = missOf(balance, request.targetBalance) > 0;
  return { roleIds, balance, warning: missed ? missWarning(balance, request, collection) : null };
}

/** What generating would have to say, for a form to show beforehand. */
export function checkRequest(
  request: DeckRequest,
  collection: Collection,
): { error: Phrase | null; warning: Phrase | null } {
  const answer = generateDeck(request, collection, seededRandom(0));
  return 'error' in answer
    ? { error: answer.error, warning: null }
    : { error: null, warning: answer.warning };
}
