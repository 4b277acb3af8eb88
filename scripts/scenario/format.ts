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

/** For an expectation that an empty list would always meet. */
function atLeastOne<T>(item: v.GenericSchema<unknown, T>): v.GenericSchema<unknown, T[]> {
  return v.pipe(oneOrMore(item), v.nonEmpty('an empty list tests nothing'));
}

const words = oneOrMore(word);
const pair = v.strictTuple([word, word]);
const answer = v.union([v.boolean(), word, v.array(v.union([v.boolean(), word]))]);
const choices = oneOrMore(v.union([word, v.boolean(), v.record(v.string(), words)]));

const expectations = v.partial(
  v.strictObject({
    deaths: words,
    alive: words,
    calls: atLeastOne(roleId),
    uncalled: atLeastOne(roleId),
    pretend: atLeastOne(roleId),
    barred: v.record(roleId, atLeastOne(word)),
    picks: v.record(roleId, v.number()),
    told: v.record(roleId, answer),
    roles: v.record(v.string(), roleId),
    over: v.boolean(),
    winners: words,
    awake: v.record(roleId, words),
    teams: v.record(v.string(), v.picklist(TEAMS)),
    said: atLeastOne(word),
    unsaid: atLeastOne(word),
    hinted: atLeastOne(word),
    unhinted: atLeastOne(word),
    votesNeeded: v.number(),
    eliminationsLeft: v.number(),
    clockLimit: v.nullable(v.number()),
  }),
);

const correction = v.pipe(
  v.partial(
    v.strictObject({
      role: v.record(v.string(), roleId),
      swap: pair,
      home: words,
      revive: words,
      eliminate: words,
      join: v.strictObject({ name: word, role: roleId, after: word }),
      chairs: pair,
    }),
  ),
  v.check((keys) => Object.keys(keys).length === 1, 'a correction has one key, and several go in a list'),
);

const nightPlan = { mend: v.optional(oneOrMore(correction)) };

const dayPlan = {
  ...nightPlan,
  clock: v.optional(v.boolean()),
  accuse: v.optional(words),
  vote: v.optional(oneOrMore(v.strictObject({ on: word, hands: words }))),
  point: v.optional(oneOrMore(v.record(v.string(), words))),
  eliminate: v.optional(words),
};

const phase = v.strictObject({
  night: v.optional(v.nullable(v.looseObject(nightPlan), {})),
  day: v.optional(v.nullable(v.looseObject(dayPlan), {})),
  expect: v.nullish(expectations, {}),
});

export const houseRules = v.strictObject({
  firstNightKill: v.boolean(),
  witchUses: v.picklist(['one', 'one-each']),
  guardSelf: v.boolean(),
  tannerEndsGame: v.boolean(),
  reveal: v.picklist(['role', 'team', 'none']),
  callDeadRoles: v.boolean(),
  doubleUntil: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0))),
  voting: v.picklist(['majority', 'plurality']),
  witchSeesVictim: v.boolean(),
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
export type WrittenCorrection = v.InferOutput<typeof correction>;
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

/** The keys of a night or a day that are role ids. */
export function readChoices({ night, day }: PhasePlan): WrittenChoices {
  const own = Object.keys(day ? dayPlan : nightPlan);
  const byRole = Object.entries(day ?? night ?? {}).filter(([key]) => !own.includes(key));
  return read(v.record(roleId, choices), Object.fromEntries(byRole));
}
