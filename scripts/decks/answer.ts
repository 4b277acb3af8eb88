import { randomInt } from 'node:crypto';
import * as v from 'valibot';
import { BUNDLED_ROLES, CARD_SETS } from '../../src/data/catalog';
import { DIFFICULTIES, GAME_LENGTHS } from '../../src/data/types';
import { offeredRoles } from '../../src/engine/catalog';
import { generateDeck, setsProblem, type Collection } from '../../src/engine/deck';
import { inEnglish } from '../../src/engine/messages/render';
import { seededRandom } from '../../src/engine/random';
import { lineReader } from '../jsonLines';

const Request = v.object({
  playerCount: v.number(),
  targetBalance: v.number(),
  length: v.picklist(GAME_LENGTHS),
  difficulty: v.picklist(DIFFICULTIES),
  ownedSetIds: v.array(v.picklist(CARD_SETS.map((set) => set.id))),
  requiredRoleIds: v.optional(v.array(v.string()), []),
  wildCards: v.optional(v.boolean(), false),
  seed: v.optional(v.pipe(v.number(), v.integer()), () => randomInt(2 ** 31)),
});

type AnswerLine = { roleIds: string[]; balance: number; warning: string | null } | { error: string };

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
  return { ...answer, warning: answer.warning && inEnglish(answer.warning) };
});
