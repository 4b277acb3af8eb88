import { randomInt } from 'node:crypto';
import * as v from 'valibot';
import { BUNDLED_ROLES, CARD_SETS } from '../../src/data/catalog';
import { DIFFICULTIES, GAME_LENGTHS, INFORMATION_LEVELS } from '../../src/data/types';
import { offeredRoles } from '../../src/engine/catalog';
import { fairnessAdvice, generateDeck, setsProblem, type Collection } from '../../src/engine/deck';
import { inEnglish } from '../../src/engine/messages/render';
import { seededRandom } from '../../src/engine/random';
import { lineReader } from '../commandLine';

const Request = v.object({
  playerCount: v.number(),
  targetBalance: v.number(),
  length: v.picklist(GAME_LENGTHS),
  difficulty: v.picklist(DIFFICULTIES),
  information: v.optional(v.picklist(INFORMATION_LEVELS), 'normal'),
  ownedSetIds: v.array(v.picklist(CARD_SETS.map((set) => set.id))),
  requiredRoleIds: v.optional(v.array(v.string()), []),
  wildCards: v.optional(v.boolean(), false),
  seed: v.optional(v.pipe(v.number(), v.integer()), () => randomInt(2 ** 31)),
});

type AnswerLine =
  { roleIds: string[]; balance: number; warning: string | null; advice?: string } | { error: string };

const collections = new Map<string, Collection>();

function collectionOf(ownedSetIds: readonly string[]): Collection {
  const key = [...new Set(ownedSetIds)].sort().join();
  const collection = collections.get(key) ?? {
    index: BUNDLED_ROLES,
    offered: offeredRoles(ownedSetIds, []),
    box: {},
  };
  collections.set(key, collection);
  return collection;
}

export const answerLine = lineReader(Request, ({ ownedSetIds, seed, ...request }): AnswerLine => {
  const error = setsProblem(ownedSetIds);
  const answer = error ? { error } : generateDeck(request, collectionOf(ownedSetIds), seededRandom(seed));
  if ('error' in answer) return { error: inEnglish(answer.error) };
  const advice = fairnessAdvice(answer, request, collectionOf(ownedSetIds));
  return {
    ...answer,
    warning: answer.warning && inEnglish(answer.warning),
    ...(advice && { advice: inEnglish(advice) }),
  };
});
