import type { RoleIndex } from '../../data/catalog';
import { heldCards } from '../seating/seats';
import type { Seating } from '../seating/types';
import { lookUp, type CodeBook, type Lookup, type ScannedCode } from './codeBook';
import { isLabelCode } from './labelCodes';
import { hasRoomFor, unscannedRoles, type ScannedCard } from './scannedCards';

export type Objection =
  | Exclude<Lookup, { kind: 'known' }>
  | { kind: 'duplicate'; card: ScannedCard; mayBeCopy: boolean }
  | { kind: 'outside'; card: ScannedCard }
  | { kind: 'tooMany'; card: ScannedCard }
  | { kind: 'crowded' };

export type Verdict = { kind: 'fits'; card: ScannedCard } | Objection;

/** A card that was displaced on a guess is let back in without a warning. */
export function judgeCard(card: ScannedCard, seating: Seating, index: RoleIndex): Verdict {
  const expected = [
    ...unscannedRoles(seating),
    ...seating.scan.substitutions.map(({ displaced }) => displaced),
  ];
  if (!hasRoomFor(card.roleId, heldCards(seating.seats), index)) return { kind: 'tooMany', card };
  return { kind: expected.includes(card.roleId) ? 'fits' : 'outside', card };
}

function judgeCode(found: Lookup, seating: Seating, index: RoleIndex): Verdict {
  if (found.kind !== 'known') return found;
  const card = { roleId: found.roleId, cardCode: found.code };
  const verdict = judgeCard(card, seating, index);
  if (!seating.seats.some((seat) => seat.cardCode === found.code)) return verdict;
  // The publisher's copies of a card may share a code. Our labels never do.
  return { kind: 'duplicate', card, mayBeCopy: verdict.kind === 'fits' && !isLabelCode(found.code) };
}

/** Judges the codes in one camera frame. Of two new cards, nobody can tell which is this player's. */
export function judgeFrame(
  codes: readonly ScannedCode[],
  book: CodeBook,
  seating: Seating,
  index: RoleIndex,
): Verdict | undefined {
  const verdicts = codes.map((code) => judgeCode(lookUp(code, book), seating, index));
  const fresh = verdicts.filter(({ kind }) => kind !== 'duplicate' && kind !== 'oversized');
  return fresh.length > 1 ? { kind: 'crowded' } : (fresh[0] ?? verdicts[0]);
}

/** Scanning waits for the answer, or the next card to pass the camera would take this player's seat. */
export function needsAnswer(objection: Objection | null): boolean {
  return objection !== null && ['unknown', 'outside', 'tooMany'].includes(objection.kind);
}
