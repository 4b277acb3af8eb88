import { CARD_BACK_CODES, type CardBackCode } from '../../data/cardBacks';
import type { RoleIndex } from '../../data/catalog';
import type { Role } from '../../data/types';
import { labelCodesFor } from './labelCodes';

const MAX_CODE_LENGTH = 300;
const WEB_ADDRESS = /^([a-z][a-z\d+.-]*:\/\/|www\.)/i;
const CONTROL_CHARACTERS = /[^ -\uffff]/g;

/** Role ids by card code. */
export type CodeBook = ReadonlyMap<string, string>;

export interface ScannedCode {
  text: string;
  /** What Android shortens the text to for display. Cards may have been taught by it. */
  shortText?: string;
}

export type Lookup =
  | { kind: 'known'; code: string; roleId: string }
  | { kind: 'unknown'; code: string; webAddress: boolean }
  | { kind: 'oversized' };

/** The bundled table, and the labels of those roles that the moderator made. */
export function labelTable(roles: readonly Role[]): CardBackCode[] {
  return [...CARD_BACK_CODES, ...roles.filter((role) => role.custom).flatMap(labelCodesFor)];
}

/** What the moderator taught comes first, so a label stuck on the wrong card can be corrected too. */
export function codeBook(index: RoleIndex, taught: CodeBook): CodeBook {
  const labels = labelTable([...index.values()]).map(({ code, roleId }) => [code, roleId] as const);
  return new Map([...labels, ...[...taught].filter(([, roleId]) => index.has(roleId))]);
}

/** A card may hold raw bytes, and SQLite cuts text short at a NUL. */
function storable(text: string): string {
  return text.replace(CONTROL_CHARACTERS, (character) => encodeURIComponent(character));
}

export function lookUp({ text, shortText = text }: ScannedCode, book: CodeBook): Lookup {
  if (text.length > MAX_CODE_LENGTH) return { kind: 'oversized' };
  const code = storable(text);
  const roleId = book.get(code) ?? book.get(storable(shortText));
  if (roleId === undefined) return { kind: 'unknown', code, webAddress: WEB_ADDRESS.test(code) };
  return { kind: 'known', code, roleId };
}
