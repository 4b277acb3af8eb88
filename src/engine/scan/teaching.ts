import { lookUp, type CodeBook } from './codeBook';

/** What showing a code means while the cards of one role are being taught. */
export type Lesson =
  | { kind: 'new' | 'alreadyKnown' | 'webAddress'; code: string }
  | { kind: 'otherRole'; code: string; roleId: string }
  | { kind: 'oversized' };

export function judgeLesson(scanned: string, roleId: string, book: CodeBook): Lesson {
  const found = lookUp(scanned, book);
  if (found.kind === 'oversized') return found;
  if (found.kind === 'unknown') return { kind: found.webAddress ? 'webAddress' : 'new', code: found.code };
  return found.roleId === roleId
    ? { kind: 'alreadyKnown', code: found.code }
    : { ...found, kind: 'otherRole' };
}

export function codesTaughtAs(roleId: string, taught: CodeBook): string[] {
  return [...taught].filter(([, taughtAs]) => taughtAs === roleId).map(([code]) => code);
}
