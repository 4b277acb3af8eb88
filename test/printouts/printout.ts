import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const readPrintout = (name) => readFileSync(join(__dirname, name), 'utf8');

const covered = new Set(readPrintout('roles.txt').split('\n'));

/** A new role changes no printout until it is listed in roles.txt. */
export const isInPrintouts = (roleId) => covered.has(roleId);

/**
 * Holds output to a file beside this one, which is there to be read. REWRITE=1 saves new output.
 * `entries` may be a generator: the check stops at the first that differs.
 */
export function expectPrintout(name, entries) {
  if (process.env.REWRITE) return writeFileSync(join(__dirname, name), `${[...entries].join('\n')}\n`);
  const saved = readPrintout(name).split('\n');
  for (const entry of entries) {
    for (const line of entry.split('\n')) expect(line).toBe(saved.shift());
  }
  expect(saved).toEqual(['']);
}
