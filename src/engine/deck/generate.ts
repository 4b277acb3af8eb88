import type { Phrase } from '../messages/phrase';
import { seededRandom, type Random } from '../random';
import { bestDeck } from './bestDeck';
import type { Collection } from './collection';
import { roleIdsOf } from './frames';
import { missWarning, shortageError } from './remedy';
import { missOf, playerCountProblem, targetProblem, type DeckRequest } from './request';
import { requiredProblem } from './required';
import { freshestDeck } from './variety';

export interface GeneratedDeck {
  roleIds: string[];
  balance: number;
  warning: Phrase | null;
}

export type DeckAnswer = GeneratedDeck | { error: Phrase };

/**
 * The best deck for a request. Given the decks already `seen`, latest last, it draws several that are
 * equally good and gives the one least like them.
 */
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
  const first = bestDeck(request, collection, random);
  if (!first) return { error: shortageError(request, collection) };

  const deck =
    seen.length > 0
      ? freshestDeck(first, seen, (wolves) => bestDeck(request, collection, random, wolves))
      : first;
  const missed = missOf(deck.balance, request.targetBalance) > 0;
  return {
    roleIds: roleIdsOf(deck),
    balance: deck.balance,
    warning: missed ? missWarning(deck.balance, request, collection) : null,
  };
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
