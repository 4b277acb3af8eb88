import { lookUp, type CodeBook, type Lookup, type ScannedCode } from './codeBook';

/** What showing a code means while the cards of one role are being taught. */
export type Lesson =
  | { kind: 'new' | 'alreadyKnown' | 'webAddress'; code: string }
  | { kind: 'otherRole'; code: string; roleId: string }
  | { kind: 'oversized' }
  | { kind: 'crowded' };

function lessonOf(found: Lookup, roleId: string): Lesson {
  if (found.kind === 'oversized') return found;
  if (found.kind === 'unknown') return { kind: found.webAddress ? 'webAddress' : 'new', code: found.code };
  return found.roleId === roleId
    ? { kind: 'alreadyKnown', code: found.code }
    : { ...found, kind: 'otherRole' };
}

/** Judges the codes in one camera frame. Of two cards that are new to this role, nobody can tell which is meant. */
export function judgeLesson(
  codes: readonly ScannedCode[],
  roleId: string,
  book: CodeBook,
): Lesson | undefined {
  const lessons = codes.map((code) => lessonOf(lookUp(code, book), roleId));
  const fresh = lessons.filter(({ kind }) => kind !== 'alreadyKnown' && kind !== 'oversized');
  return fresh.length > 1 ? { kind: 'crowded' } : (fresh[0] ?? lessons[0]);
}

export function codesTaughtAs(roleId: string, taught: CodeBook): string[] {
  return [...taught].filter(([, taughtAs]) => taughtAs === roleId).map(([code]) => code);
}
