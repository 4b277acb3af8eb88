import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { ROOT } from '../project';

export interface Job {
  file: string;
  /** By their places in the file. All of them, if left out. */
  tests?: number[];
  mutantId?: string;
}

export interface Run {
  failure?: string;
  timedOut?: boolean;
  /** The ids of the mutants reached while the file and its imports were loading. */
  onLoad: string[];
  tests: { ms: number; reached: string[] }[];
}

export function cpuMs(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

/** Runs tests in a thread, which is replaced when a mutant hangs or crashes it. */
export class Runner {
  private worker: Worker | undefined;

  constructor(private readonly bundle: string) {}

  /** The limit is in processor time, so that a busy machine can't pass for an endless loop. */
  async run(job: Job, limitMs = Infinity): Promise<Run> {
    this.worker ??= new Worker(path.join(ROOT, 'test/mutation/worker.js'), {
      workerData: this.bundle,
      execArgv: ['--require', 'tsx/cjs'],
      resourceLimits: { maxOldGenerationSizeMb: 1024 },
    });
    const deadline = cpuMs() + limitMs;
    const overrun = new AbortController();
    const watch = setInterval(() => cpuMs() > deadline && overrun.abort(), 200);
    try {
      this.worker.postMessage(job);
      const [run] = await once(this.worker, 'message', { signal: overrun.signal });
      return run;
    } catch (error) {
      await this.stop();
      return { failure: String(error), timedOut: overrun.signal.aborted, onLoad: [], tests: [] };
    } finally {
      clearInterval(watch);
    }
  }

  async stop(): Promise<void> {
    await this.worker?.terminate();
    this.worker = undefined;
  }
}
