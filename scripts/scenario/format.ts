import * as v from 'valibot';
import { BUNDLED_ROLES } from '../../src/data/catalog';
import { TEAMS } from '../../src/data/types';

const roleId = v.pipe(
  v.string(),
  v.check(
    (id) => BUNDLED_ROLES.has(id),
    ({ input }) => `unknown role ${input}`,
  ),
);
const word = v.pipe(v.union([v.string(), v.number()]), v.transform(String));

function oneOrMore<T>(item: v.GenericSchema<unknown, T>): v.GenericSchema<unknown, T[]> {
  return v.pipe(
    v.unknown(),
    v.transform((input) => [input ?? []].flat()),
    v.array(item),
  );
}

const words = oneOrMore(word);
const answer = v.union([v.boolean(), word, v.array(v.union([v.boolean(), word]))]);
const choices = oneOrMore(v.union([word, v.boolean(), v.record(v.string(), words)]));

const expectations = v.partial(
  v.strictObject({
    deaths: words,
    calls: oneOrMore(roleId),
    uncalled: oneOrMore(roleId),
    pretend: oneOrMore(roleId),
    barred: v.record(roleId, words),
    told: v.record(roleId, answer),
    roles: v.record(v.string(), roleId),
    over: v.boolean(),
    winners: words,
    awake: v.record(roleId, words),
    teams: v.record(v.string(), v.picklist(TEAMS)),
    said: words,
    unsaid: words,
    hinted: words,
    unhinted: words,
    votesNeeded: v.number(),
    eliminationsLeft: v.number(),
    clockLimit: v.nullable(v.number()),
  }),
);

const dayPlan = {
  clock: v.optional(v.boolean()),
  accuse: v.optional(words),
  vote: v.optional(oneOrMore(v.strictObject({ on: word, hands: words }))),
  eliminate: v.optional(words),
};

const phase = v.strictObject({
  night: v.optional(v.nullable(v.record(v.string(), v.unknown()), {})),
  day: v.optional(v.nullable(v.looseObject(dayPlan), {})),
  expect: v.nullish(expectations, {}),
});

const houseRules = v.strictObject({
  firstNightKill: v.boolean(),
  witchUses: v.picklist(['one', 'one-each']),
  guardSelf: v.boolean(),
  tannerEndsGame: v.boolean(),
  reveal: v.picklist(['role', 'team', 'none']),
  callDeadRoles: v.boolean(),
});

const scenario = v.strictObject({
  name: word,
  meets: v.optional(v.array(v.string())),
  rules: v.nullish(v.partial(houseRules), {}),
  spare: v.optional(roleId),
  seats: v.record(v.string(), roleId),
  play: v.array(
    v.pipe(
      phase,
      v.check(({ night, day }) => !night !== !day, 'each step needs one of night and day'),
    ),
  ),
});

export type Scenario = v.InferOutput<typeof scenario>;
export type PhasePlan = v.InferOutput<typeof phase>;
export type Expectations = v.InferOutput<typeof expectations>;
export type WrittenChoices = Record<string, v.InferOutput<typeof choices>>;

function read<T>(schema: v.GenericSchema<unknown, T>, input: unknown): T {
  const result = v.safeParse(schema, input);
  if (result.success) return result.output;
  const [issue] = result.issues;
  const problem = issue.expected === 'never' ? 'unknown key' : issue.message;
  throw new Error(`${problem} at ${v.getDotPath(issue) ?? 'the top'}`);
}

export function readScenario(input: unknown): Scenario {
  return read(scenario, input);
}

export function readChoices(input: unknown): WrittenChoices {
  return read(v.record(roleId, choices), input);
}
