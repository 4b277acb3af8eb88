import { roleOf, VILLAGER_ID, type RoleIndex } from '../../data/catalog';
import { without } from '../deck/cards';
import { rankedBy } from '../deck/ranking';
import type { SeatSetup } from '../game/record';
import { lookUp, type CodeBook, type Lookup } from './codeBook';

/** A dealt card. One that was picked by hand has no code. */
export interface Card {
  roleId: string;
  cardCode: string | null;
}

export interface Table {
  roleIds: readonly string[];
  seats: readonly SeatSetup[];
  /** Cards taken out of the deck on a guess, to make room for one from outside it. */
  displaced: readonly string[];
  index: RoleIndex;
}

export type Objection =
  | Exclude<Lookup, { kind: 'known' }>
  | { kind: 'duplicate'; card: Card; copiesLeft: boolean }
  | { kind: 'outside'; card: Card }
  | { kind: 'tooMany'; card: Card }
  | { kind: 'crowded' };

export type Verdict = { kind: 'fits'; card: Card } | Objection;

function heldRoles(seats: readonly SeatSetup[]): string[] {
  return seats.flatMap((seat) => seat.roleId ?? []);
}

export function unscannedRoles({ roleIds, seats }: Pick<Table, 'roleIds' | 'seats'>): string[] {
  return without(roleIds, heldRoles(seats));
}

export function judgeCard(card: Card, table: Table): Verdict {
  if ([...unscannedRoles(table), ...table.displaced].includes(card.roleId)) return { kind: 'fits', card };
  const held = heldRoles(table.seats).filter((roleId) => roleId === card.roleId).length;
  return { kind: held < roleOf(table.index, card.roleId).maxCopies ? 'outside' : 'tooMany', card };
}

function judgeCode(scanned: string, book: CodeBook, table: Table): Verdict {
  const found = lookUp(scanned, book);
  if (found.kind !== 'known') return found;
  const card = { roleId: found.roleId, cardCode: found.code };
  const verdict = judgeCard(card, table);
  const scannedBefore = table.seats.some((seat) => seat.cardCode === found.code);
  return scannedBefore ? { kind: 'duplicate', card, copiesLeft: verdict.kind === 'fits' } : verdict;
}

/** Judges the codes in one camera frame. Of two new cards, nobody can tell which is this player's. */
export function judgeFrame(codes: readonly string[], book: CodeBook, table: Table): Verdict | undefined {
  const verdicts = codes.map((code) => judgeCode(code, book, table));
  const fresh = verdicts.filter(({ kind }) => kind !== 'duplicate' && kind !== 'oversized');
  return fresh.length > 1 ? { kind: 'crowded' } : (fresh[0] ?? verdicts[0]);
}

/**
 * Makes room in the deck for a card that it lacks. Which card wasn't dealt is known only at the end, so the
 * likeliest goes, and is let back in without a warning should it turn up.
 */
export function makeRoomFor(roleId: string, table: Table): { roleIds: string[]; displaced: string[] } {
  const { team } = roleOf(table.index, roleId);
  const leaving = rankedBy(unscannedRoles(table), (id) => [
    roleOf(table.index, id).team !== team,
    id !== VILLAGER_ID,
  ]).slice(0, 1);
  return {
    roleIds: [...without(table.roleIds, leaving), roleId],
    displaced: [...without(table.displaced, [roleId]), ...leaving],
  };
}

/** Scanning waits for the answer, or the next card to pass the camera would take this player's seat. */
export function needsAnswer(objection: Objection | null): boolean {
  return objection !== null && ['unknown', 'outside', 'tooMany'].includes(objection.kind);
}
