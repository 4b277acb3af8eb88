import { readFileSync } from 'node:fs';
import type { InstrumentResult } from '@stryker-mutator/instrumenter';
import { seededRandom, shuffled } from '../../src/engine/random';

export type Mutant = InstrumentResult['mutants'][number];

export interface Sample {
  /** How many mutants it was drawn from. */
  population: number;
  mutants: Mutant[];
  /** The files that hold them, with a switch around each. */
  sources: ReadonlyMap<string, string>;
}

const QUIET = { debug() {}, info() {}, isDebugEnabled: () => false };

function keyOf({ fileName, location, mutatorName, replacement }: Mutant): string {
  return JSON.stringify([fileName, location, mutatorName, replacement]);
}

/** Every mutant that Stryker can make of these files is as likely to be drawn as any other. */
export async function drawSample(names: string[], size: number, seed: number): Promise<Sample> {
  const { Instrumenter } = await import('@stryker-mutator/instrumenter');
  const instrumenter = new Instrumenter(QUIET as never);
  const options = { plugins: null, excludedMutations: [], ignorers: [] };
  const files = names.map((name) => ({ name, content: readFileSync(name, 'utf8'), mutate: true }));

  // An ignored mutant is listed but not placed, which is much quicker.
  const all = await instrumenter.instrument(files, {
    ...options,
    ignorers: [{ shouldIgnore: () => 'only listed' }],
  });
  const drawn = shuffled(all.mutants, seededRandom(seed)).slice(0, size);

  const ranges = files.map((file) => ({
    ...file,
    mutate: drawn.filter(({ fileName }) => fileName === file.name).map(({ location }) => location),
  }));
  const placed = await instrumenter.instrument(
    ranges.filter(({ mutate }) => mutate.length > 0),
    options,
  );
  // A range also places the mutants that lie inside it.
  const keys = new Set(drawn.map(keyOf));
  return {
    population: all.mutants.length,
    mutants: placed.mutants.filter((mutant) => keys.delete(keyOf(mutant))),
    sources: new Map(placed.files.map(({ name, content }) => [name, content])),
  };
}
