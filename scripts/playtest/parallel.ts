import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';
import { playBatch, type Batch, type BatchResult } from './run';

/** Fewer games than this do not repay starting a process. */
const GAMES_PER_PROCESS = 200;

async function playElsewhere(batch: Batch): Promise<BatchResult> {
  const command = [...process.execArgv, __filename, JSON.stringify(batch)];
  const { stdout } = await promisify(execFile)(process.execPath, command, { maxBuffer: Infinity });
  return JSON.parse(stdout);
}

export async function playOnAllCores({ games, seed, deck }: Batch): Promise<BatchResult[]> {
  const parts = Math.min(availableParallelism(), Math.floor(games / GAMES_PER_PROCESS));
  if (parts < 2) return [playBatch({ games, seed, deck })];
  const edge = (part: number): number => Math.floor((games * part) / parts);
  return Promise.all(
    Array.from({ length: parts }, (_, part) =>
      playElsewhere({ games: edge(part + 1) - edge(part), seed: seed + edge(part), deck }),
    ),
  );
}

if (require.main === module) console.log(JSON.stringify(playBatch(JSON.parse(process.argv[2] ?? ''))));
