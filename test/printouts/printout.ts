import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const readPrintout = (name) => readFileSync(join(__dirname, name), 'utf8');

/** Holds output to a file beside this one, which is there to be read. REWRITE=1 saves new output. */
export function expectPrintout(name, lines) {
  const script = `${[...new Set(lines)].join('\n')}\n`;
  if (process.env.REWRITE) writeFileSync(join(__dirname, name), script);
  expect(script).toBe(readPrintout(name));
}
