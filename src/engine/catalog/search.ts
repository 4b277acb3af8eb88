import type { Role } from '../../data/types';
import { phrase } from '../messages/phrase';
import { inEnglish, type Render } from '../messages/render';
import { cleanText } from '../names';

const APOSTROPHES = /['‘’`´ʼ]/g;
const ACCENTS = /[\u0300-\u036f]/g;
const GAPS = /[\s·\u00ad\u200b-\u2015-]+/;

function wordsOf(text: string): string[] {
  return cleanText(text)
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toUpperCase()
    .replace(/Œ/g, 'OE')
    .replace(ACCENTS, '')
    .split(GAPS)
    .filter(Boolean);
}

/** The same for two spellings of one name, whatever their case, accents and spacing. */
export function roleKey(name: string): string {
  return wordsOf(name).join('');
}

/** The keys of a role's printed name, its name in a language, and the two together. */
export function roleKeys(role: Role, render: Render): string[] {
  const name = render(phrase('grammar.role', { role }));
  return (name === role.name ? [name] : [role.name, name, render(phrase('grammar.card', { role }))]).map(
    roleKey,
  );
}

/** The roles with a name that holds every word typed. Names that begin that way come first. */
export function searchRoles(roles: readonly Role[], query: string, render: Render = inEnglish): Role[] {
  const words = wordsOf(query);
  const opening = words.join('');
  const first: Role[] = [];
  const rest: Role[] = [];
  for (const role of roles) {
    const names = roleKeys(role, render);
    if (names.some((name) => name.startsWith(opening))) first.push(role);
    else if (words.every((word) => names.some((name) => name.includes(word)))) rest.push(role);
  }
  return [...first, ...rest];
}
