import path from 'node:path';
import { parseArgs } from 'node:util';
import { messageOf, wholeNumber } from './commandLine';
import { judge, type Baseline } from './mutation/judge';
import { cpuMs, Runner, type Run } from './mutation/runner';
import { drawSample, type Mutant } from './mutation/sample';
import { bundleOf, testFiles } from './mutation/suite';
import { filesUnder, ROOT } from './project';

const LEAST_SCORE = 0.9;

function percent(share: number): string {
  return `${(100 * share).toFixed(1)}%`;
}

/** Wilson's 95% interval. */
function interval(share: number, size: number): number[] {
  const weight = 1.96 ** 2 / size;
  const spread = Math.sqrt(weight * share * (1 - share) + weight ** 2 / 4);
  return [-spread, spread].map((side) => (share + weight / 2 + side) / (1 + weight));
}

function described({ fileName, location: { start, end }, replacement }: Mutant): string {
  const range = [start, end].map(({ line, column }) => `${line + 1}:${column + 1}`).join('-');
  return `${path.relative(ROOT, fileName)}:${range} → ${replacement.replace(/\s+/g, ' ')}`;
}

async function baselineOf(files: string[], runner: Runner): Promise<Baseline> {
  const baseline = new Map<string, Run>();
  for (const file of files) {
    const run = await runner.run({ file });
    if (run.failure !== undefined) throw new Error(`${file} fails with no mutant: ${run.failure}`);
    baseline.set(file, run);
  }
  return baseline;
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '3' },
      size: { type: 'string', default: '600' },
      patience: { type: 'string', default: '15' },
      under: { type: 'string', default: 'src/engine' },
    },
  });
  const patienceMs = 1000 * wholeNumber(values.patience, '--patience', 3600);
  const { population, mutants, sources } = await drawSample(
    filesUnder(path.resolve(ROOT, values.under), new Set(['__tests__'])),
    wholeNumber(values.size, '--size', 1_000_000),
    wholeNumber(values.seed, '--seed', 2 ** 31 - 1),
  );
  if (mutants.length === 0) throw new Error('The sample holds no mutant.');

  const files = testFiles();
  const runner = new Runner(await bundleOf(files, sources));
  let caught = 0;
  try {
    const baseline = await baselineOf(files, runner);
    for (const mutant of mutants) {
      const { status, by } = await judge(mutant, baseline, runner, patienceMs);
      if (by) caught += 1;
      console.log([status, described(mutant), by ?? ''].join('\t'));
    }
  } finally {
    await runner.stop();
  }

  const score = caught / mutants.length;
  console.log(`\nCaught ${caught} of ${mutants.length} mutants, drawn from ${population}.`);
  console.log(
    `Score ${percent(score)}, 95% interval ${interval(score, mutants.length).map(percent).join(' to ')}.`,
  );
  console.log(`It took ${Math.round(cpuMs() / 1000)} seconds of processor time.`);
  if (score < LEAST_SCORE) process.exitCode = 1;
}

main().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 2;
});
