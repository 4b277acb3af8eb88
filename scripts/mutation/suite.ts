import { readFileSync } from 'node:fs';
import path from 'node:path';
import { build, type Plugin } from 'esbuild';
import jestConfig from '../../jest.config';
import { filesUnder, ROOT } from '../project';

const FOLDERS = ['src/engine', 'src/screens', 'src/stores', 'test/__tests__'];
const COMPARES_GENERATED_TEXT = /expectPrintout|readPrintout|RULES_DOC/;
/** Fake timers, or a module that is mocked or spied on. */
const NEEDS_JEST = /jest\.(mock|useFakeTimers)\(|import \* as/;
/** Slow, and about storage or the project's files. */
const OFF_THE_SUBJECT = /(backup|badBackups|damage|damageSweep|releaseConfig|roleNames)\.test/;

const SETUP_FILES = jestConfig.projects
  .filter(({ displayName }) => displayName === 'node')
  .flatMap(({ setupFiles }) => setupFiles.map((file) => file.replace('<rootDir>', '.')));

export function testFiles(): string[] {
  return FOLDERS.flatMap((folder) => filesUnder(path.join(ROOT, folder)))
    .filter((file) => file.endsWith('.test.ts') && !OFF_THE_SUBJECT.test(file))
    .filter((file) => {
      const code = readFileSync(file, 'utf8');
      return !COMPARES_GENERATED_TEXT.test(code) && !NEEDS_JEST.test(code);
    });
}

/** One script that exports a loader for each test file. Running it again gives fresh modules in milliseconds. */
export async function bundleOf(files: string[], sources: ReadonlyMap<string, string>): Promise<string> {
  const withMutants: Plugin = {
    name: 'mutants',
    setup: (bundler) =>
      bundler.onLoad({ filter: /\.ts$/ }, ({ path: file }) => {
        const code = sources.get(file) ?? readFileSync(file, 'utf8');
        return { loader: 'ts', contents: code.replaceAll('__dirname', JSON.stringify(path.dirname(file))) };
      }),
  };
  const setup = SETUP_FILES.map((file) => `require(${JSON.stringify(file)});`).join(' ');
  const loaders = files.map((file) => JSON.stringify(file)).map((name) => `${name}: () => require(${name})`);
  const { outputFiles } = await build({
    stdin: {
      contents: `${setup} module.exports = { ${loaders} };`,
      resolveDir: ROOT,
    },
    bundle: true,
    platform: 'node',
    packages: 'external',
    banner: { js: '"use strict";' },
    plugins: [withMutants],
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}
