import { readFileSync } from 'node:fs';
import { RULES_DOC, withRulings } from '../../scripts/rulesDoc';

test('docs/rules.md lists the rulings that the app shows (npm run docs:rules)', () => {
  const doc = readFileSync(RULES_DOC, 'utf8');
  expect(doc).toBe(withRulings(doc));
});
