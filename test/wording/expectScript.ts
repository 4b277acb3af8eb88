import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const readScript = (name) => readFileSync(join(__dirname, name), 'utf8');

/** Each sentence once, marked with who may know it, for proofreading. REWRITE=1 saves new wording. */
export function expectScript(name, lines) {
  const script = `${[...new Set(lines)].join('\n')}\n`;
  if (process.env.REWRITE) writeFileSync(join(__dirname, name), script);
  expect(script).toBe(readScript(name));
}
