import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Each sentence once, marked with who may know it, for proofreading. REWRITE=1 saves new wording. */
export function expectScript(name, lines) {
  const file = join(__dirname, name);
  const script = `${[...new Set(lines)].join('\n')}\n`;
  if (process.env.REWRITE) writeFileSync(file, script);
  expect(script).toBe(readFileSync(file, 'utf8'));
}
