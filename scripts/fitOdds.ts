// npm run odds:fit [-- DECKS]: plays the bots' games that the generator's estimate is fitted to, and writes it.
import { writeFileSync } from 'node:fs';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { once } from 'node:events';
import { fitTable, type Sample } from './odds/regression';
import { playSamples } from './odds/samples';

const FIT_FILE = 'src/data/oddsFit.json';
const SEEDS = [1, 2, 3, 4];
const DECKS_A_SEED = Math.ceil(Number(process.argv[2] ?? 36_000) / SEEDS.length);

async function playInWorker(seed: number): Promise<Sample[]> {
  const options = { workerData: [DECKS_A_SEED, seed], resourceLimits: { maxYoungGenerationSizeMb: 192 } };
  const [samples] = await once(new Worker(__filename, options), 'message');
  return samples;
}

async function fit(): Promise<void> {
  if (!(DECKS_A_SEED > 0)) throw new Error('Give a number of decks, such as 400.');
  const samples = (await Promise.all(SEEDS.map(playInWorker))).flat();
  const rows = Object.entries(fitTable(samples)).map(
    ([row, numbers]) => `  "${row}": [${numbers.join(', ')}]`,
  );
  writeFileSync(FIT_FILE, `{\n${rows.join(',\n')}\n}\n`);
  console.log(`Fitted ${FIT_FILE} to ${samples.length} decks.`);
}

if (isMainThread) void fit();
else parentPort?.postMessage(playSamples(workerData[0], workerData[1]));
