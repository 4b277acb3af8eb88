// Writes what follows from the list of roles. Runs after each install, and before the app is started or tested.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROLES } from '../src/data/catalog';
import { labelCodesFor } from '../src/engine/scan/labelCodes';
import { ROOT } from './project';

const ROLE_FILES = path.join(ROOT, 'src', 'engine', 'roles');

/** An unchanged file is left alone, so that no watcher or cache takes it for new. */
function update(file: string, lines: string[]): void {
  const text = `${lines.join('\n')}\n`;
  if (readFileSync(file, 'utf8') !== text) writeFileSync(file, text);
}

const names = readdirSync(ROLE_FILES).filter((file) => /^\w+\.ts$/.test(file) && file !== 'index.ts');
update(path.join(ROLE_FILES, 'index.ts'), [
  '// Written by scripts/roleTables.ts.',
  ...names.sort().map((file) => `export * from './${path.basename(file, '.ts')}';`),
]);

const codes = ROLES.flatMap(labelCodesFor).map(
  ({ code, roleId, setId }) => `  { "code": "${code}", "roleId": "${roleId}", "setId": "${setId}" }`,
);
update(path.join(ROOT, 'src', 'data', 'cardBackCodes.json'), ['[', codes.join(',\n'), ']']);
