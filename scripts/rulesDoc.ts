// Writes the list at the end of docs/rules.md from the rulings that the role guide shows.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { BUNDLED_ROLES, roleOf } from '../src/data/catalog';
import { RULINGS } from '../src/data/rulings';
import { inEnglish } from '../src/engine/messages/render';

export const RULES_DOC = join(__dirname, '../docs/rules.md');

const MARKER = '<!-- Written by `npm run docs:rules` from src/data/messages/en/rulings.ts. -->';

export function withRulings(doc: string): string {
  const byRole = RULINGS.map(
    ({ roleIds, key }) =>
      `- **${roleIds.map((id) => roleOf(BUNDLED_ROLES, id).name).join(', ')}.** ${inEnglish({ key })}`,
  );
  return [doc.split(MARKER)[0] + MARKER, '', ...byRole, ''].join('\n');
}

if (require.main === module) writeFileSync(RULES_DOC, withRulings(readFileSync(RULES_DOC, 'utf8')));
