// A mutant stops at its first failure, so the quick tests go first, and the slowest are left out.
const { readdirSync } = require('node:fs');
const { resolve } = require('node:path');

globalThis.it.each = globalThis.test.each;

const SLOW = /sweep|taste/;

const files = [
  ...['wordingOfGuide', 'scenarios', 'wording'].map((name) => `test/__tests__/${name}.test.ts`),
  ...readdirSync('src/engine', { recursive: true })
    .filter((file) => file.endsWith('.test.ts') && !file.includes('leaks'))
    .map((file) => `src/engine/${file}`),
];
const cost = (file) => (SLOW.test(file) ? 2 : Number(file.startsWith('test')));

for (const file of files.sort((a, b) => cost(a) - cost(b)))
  globalThis.describe(file, () => void require(resolve(file)));
