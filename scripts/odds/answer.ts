import { randomInt } from 'node:crypto';
import * as v from 'valibot';
import { BUNDLED_ROLES } from '../../src/data/catalog';
import { simulateGames, winShares, type WinShares } from '../../src/engine/bots';
import { startProblem } from '../../src/engine/deck';
import { DEFAULT_HOUSE_RULES } from '../../src/engine/game/record';
import { phrase } from '../../src/engine/messages/phrase';
import { inEnglish } from '../../src/engine/messages/render';
import { lineReader } from '../commandLine';
import { houseRules } from '../scenario/format';

const MOST_GAMES = 100_000;

const Request = v.object({
  roleIds: v.array(v.string()),
  games: v.optional(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MOST_GAMES)), 1000),
  seed: v.optional(v.pipe(v.number(), v.integer()), () => randomInt(2 ** 31)),
  rules: v.nullish(v.partial(houseRules), {}),
});

type AnswerLine = { games: number; wins: WinShares } | { error: string };

export const answerLine = lineReader(Request, ({ roleIds, games, seed, rules }): AnswerLine => {
  const id = roleIds.find((roleId) => !BUNDLED_ROLES.has(roleId));
  const error = id === undefined ? startProblem(roleIds, BUNDLED_ROLES) : phrase('decks.noSuchRole', { id });
  if (error) return { error: inEnglish(error) };
  const deck = { roleIds, index: BUNDLED_ROLES, rules: { ...DEFAULT_HOUSE_RULES, ...rules } };
  return { games, wins: winShares(simulateGames(deck, games, seed)) };
});
