import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { ROOT } from './project';

const COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
  ...(process.arch === 'x64' && { linux: 'linux64-bin/hermesc' }),
};

/** Compiles a bundle with the Hermes that React Native ships, as a native build does, and gives its errors. */
export function hermesErrors(bundle: string): string[] {
  const compiler = COMPILERS[process.platform];
  if (!compiler) {
    console.warn('Hermes has no compiler for this machine, so the bundle is not compiled.');
    return [];
  }
  const { status, stderr, error } = spawnSync(
    path.join(ROOT, 'node_modules/hermes-compiler/hermesc', compiler),
    ['-w', '-max-diagnostic-width=100', '-emit-binary', '-out', `${bundle}.hbc`, bundle],
    { encoding: 'utf8' },
  );
  return status === 0 ? [] : [`Hermes can’t compile it: ${error ?? stderr}`];
}
