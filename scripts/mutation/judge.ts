import path from 'node:path';
import type { Run, Runner } from './runner';
import type { Mutant } from './sample';

/** Each test file's run with no mutant switched on. */
export type Baseline = ReadonlyMap<string, Run>;

export interface Verdict {
  status: 'killed' | 'timed out' | 'survived' | 'not reached';
  by?: string;
}

interface Trial {
  file: string;
  tests: number[];
  ms: number;
  /** The lowest goes first. */
  rank: number;
}

const SLOW_TEST_MS = 150;
const LOADING_MS = 40;
const RULES = /engine.(roles|mechanisms|marks|game)\b/;
const PLAYS_SCENARIOS = /(scenarios|wholeScript|forbiddenChoices)\.test/;

function isAbout(testFile: string, source: string): boolean {
  if (PLAYS_SCENARIOS.test(testFile)) return RULES.test(source);
  const folder = path.resolve(testFile, '../..');
  return path.basename(folder) === 'engine' ? path.dirname(source) === folder : source.startsWith(folder);
}

/** The tests that reach the mutant: a file's quick ones together, each slow one alone, the likeliest killers first. */
function trialsFor({ id, fileName }: Mutant, baseline: Baseline): Trial[] {
  const trials = [...baseline].flatMap(([file, { onLoad, tests }]) => {
    const reaching = tests
      .map((test, at) => ({ ...test, at }))
      .filter(({ reached }) => onLoad.includes(id) || reached.includes(id));
    const quick = reaching.filter(({ ms }) => ms < SLOW_TEST_MS);
    const slow = reaching.filter(({ ms }) => ms >= SLOW_TEST_MS);
    return [quick, ...slow.map((test) => [test])]
      .filter((group) => group.length > 0)
      .map((group) => {
        const ms = group.reduce((sum, test) => sum + test.ms, LOADING_MS);
        const likelihood = isAbout(file, fileName) ? (group === quick ? 100 : 5) : 1;
        return { file, tests: group.map(({ at }) => at), ms, rank: ms / likelihood };
      });
  });
  return trials.sort((a, b) => a.rank - b.rank);
}

/** A mutant that outlasts `patienceMs` of tests counts as a survivor, which can only lower the score. */
export async function judge(
  mutant: Mutant,
  baseline: Baseline,
  runner: Runner,
  patienceMs: number,
): Promise<Verdict> {
  const trials = trialsFor(mutant, baseline);
  let spent = 0;
  for (const { file, tests, ms } of trials) {
    const { failure, timedOut } = await runner.run({ file, tests, mutantId: mutant.id }, 5000 + 10 * ms);
    if (failure !== undefined) {
      // Tests that lean on others of their file fail without the mutant too.
      const control = await runner.run({ file, tests });
      if (control.failure === undefined)
        return { status: timedOut ? 'timed out' : 'killed', by: `${path.basename(file)}: ${failure}` };
    }
    spent += ms;
    if (spent > patienceMs) break;
  }
  return { status: trials.length > 0 ? 'survived' : 'not reached' };
}
