import { resolve } from 'node:path';
import { messageOf } from './commandLine';
import { loadScenarios, runScenario } from './scenario/run';

/** A failure, or null, for each game in the file. */
function resultsOf(file: string): (string | null)[] {
  try {
    return loadScenarios(resolve(process.env.INIT_CWD ?? '.', file)).map((game, index) => {
      const failure = runScenario(game);
      return failure && `${String(game?.name ?? `game ${index + 1}`)}: ${failure}`;
    });
  } catch (error) {
    return [`${file}: ${messageOf(error)}`];
  }
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s scenario -- FILE…');
  process.exit(1);
}
const results = files.flatMap(resultsOf);
const failures = results.filter((failure) => failure !== null);
for (const failure of failures) console.log(failure);
console.log(`${results.length - failures.length} passed, ${failures.length} failed`);
process.exitCode = failures.length > 0 ? 1 : 0;
