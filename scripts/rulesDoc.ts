// Writes the tables at the end of docs/rules.md from the rulings that the role guide shows.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { BUNDLED_ROLES, roleOf } from '../src/data/catalog';
import { RULINGS } from '../src/data/rulings';

export const RULES_DOC = join(__dirname, '../docs/rules.md');

const MARKER = '<!-- Written by `npm run docs:rules` from src/data/rulings.json. -->';

export function withRulings(doc: string): string {
  const general = RULINGS.general.map(({ topic, text }) => `- **${topic}.** ${text}`);
  const byRole = RULINGS.roles.map(
    ({ roleIds, text }) => `- **${roleIds.map((id) => roleOf(BUNDLED_ROLES, id).name).join(', ')}.** ${text}`,
  );
  return [
    doc.split(MARKER)[0] + MARKER,
    '',
    '### For all roles',
    '',
    ...general,
    '',
    '### Role by role',
    '',
    ...byRole,
    '',
  ].join('\n');
}

if (require.main === module) writeFileSync(RULES_DOC, withRulings(readFileSync(RULES_DOC, 'utf8')));
