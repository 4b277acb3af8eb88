import type { Role } from '../../data/types';
import { cleanText } from '../names';

const APOSTROPHES = /['‘’`´ʼ]/g;
const ACCENTS = /[\u0300-\u036f]/g;
const GAPS = /[\s\u00ad\u200b-\u2015-]+/;

function wordsOf(text: string): string[] {
  return cleanText(text)
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .split(GAPS)
    .filter(Boolean);
}

/** The same for two spellings of one name, whatever their case, accents and spacing. */
export function roleKey(name: string): string {
  return wordsOf(name).join('');
}

/** The roles whose names hold every word typed. Names that begin that way come first. */
export function searchRoles(roles: readonly Role[], query: string): Role[] {
  const words = wordsOf(query);
  const opening = words.join('');
  const first: Role[] = [];
  const rest: Role[] = [];
  for (const role of roles) {
    const name = roleKey(role.name);
    if (name.startsWith(opening)) first.push(role);
    else if (words.every((word) => name.includes(word))) rest.push(role);
  }
  return [...first, ...rest];
}
