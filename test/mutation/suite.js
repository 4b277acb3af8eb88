// The tests that each mutant faces, quickest first. Those that take seconds are left out.
const { readdirSync } = require('node:fs');
const { resolve } = require('node:path');

globalThis.it.each = globalThis.test.each;

const inTest = (name) => `test/__tests__/${name}.test.ts`;
const files = [
  ...['wordingOfGuide', 'sampleDecks'].map(inTest),
  ...readdirSync('src/engine', { recursive: true })
    .filter((file) => file.endsWith('.test.ts') && !/leaks|sweep|qualities|fairness/.test(file))
    .map((file) => `src/engine/${file}`),
  ...['forbiddenChoices', 'scenarios', 'wording'].map(inTest),
];

for (const file of files) globalThis.describe(file, () => void require(resolve(file)));
