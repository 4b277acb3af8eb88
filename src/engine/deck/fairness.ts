// An instant estimate of how a deck's simulated games would go, from a table that `npm run odds:fit` makes.
// A deck's `lean` is the log of the village's odds against its hunters: 0 is even, and ±0.4 is 60 to 40.
import { ODDS_FIT } from '../../data/decks';
import type { Role } from '../../data/types';
import { canJudge, hasPower } from '../bots/cards';
import { isPlain, plainCardFor, wolvesIn } from './cards';

export const FAIR_LEAN = Math.log(60 / 40);
/** Tables up to this size are fitted one by one, and the estimate is at its best there. */
export const CLOSELY_FITTED = 20;

/** What a row's numbers count for: small tables, large ones, odd or even, a big pack, and few wolves to find. */
export function tableTerms(players: number, wolves: number): number[] {
  const smallness = Math.sqrt(12 / players);
  const evenness = (players % 2 === 0 ? 3 : -3) / Math.max(1, players - 2 * wolves);
  const pack = Math.log((4.5 * Math.max(0.5, wolves)) / players);
  return [smallness, 1 - smallness, evenness, pack, 1 / Math.max(1, wolves) - 0.4];
}

export function tableName(players: number, wolves: number): string {
  return `(${wolves} of ${players})`;
}

/** Two cards bear on each other more at a small table. */
export function pairScale(players: number): number {
  return 12 / players;
}

/** The rows that count for a table whatever its cards, each with how much. */
export function tableRows(players: number, wolves: number): [row: string, amount: number][] {
  const [, largeness = 0, evenness = 0, pack = 0] = tableTerms(players, wolves);
  return [
    ['(any table)', 1],
    ['(large table)', largeness],
    ['(narrow lead)', Math.abs(evenness)],
    ['(big pack)', pack],
    [tableName(players, wolves), Number(players <= CLOSELY_FITTED)],
  ];
}

/** The first row counts by the square of `narrowing`, and the others by it. */
export function claimRows(players: number, wolves: number): [squared: string, ...plain: string[]] {
  const ownRow = players <= CLOSELY_FITTED ? [`(claims, ${wolves} of ${players})`] : [];
  return ['(claims squared)', CLAIMS, ...ownRow];
}

/** How far the players who can claim a power narrow the field of suspects. */
export function narrowing(players: number, wolves: number, claims: number): number {
  return Math.log((players - wolves + 0.5) / (Math.max(0, players - wolves - claims) + 0.5));
}

export function canClaim(role: Role): boolean {
  return role.team === 'village' && hasPower(role);
}

/** About what a point of weight is worth, for a card that was not fitted. */
const LEAN_A_POINT = 0.05;

/** A row such as "hunter + witch" corrects a card's worth beside another card, at one table, or among claims. */
export const PAIRED = ' + ';
export const CLAIMS = '(claims)';
/** The `narrowing` of a usual deck, from which a card's pairing with claims is measured. */
export const USUAL_NARROWING = 0.45;

const pairings = new Map<string, Map<string, number>>();
for (const [row, [worth = 0]] of ODDS_FIT) {
  const [one = '', other] = row.split(PAIRED);
  if (other === undefined) continue;
  pairings.set(one, (pairings.get(one) ?? new Map()).set(other, worth));
  pairings.set(other, (pairings.get(other) ?? new Map()).set(one, worth));
}

/** What a card does that the plain card in its place would not. */
export interface CardEffect {
  roleId: string;
  claims: boolean;
  row: readonly number[];
  pairings?: ReadonlyMap<string, number>;
}

export function effectOf(role: Role): CardEffect {
  const plain = plainCardFor(role);
  // Bots hand such a loner most long games, which says nothing of how the two sides stand.
  const fitted = role.team === 'neutral' && !canJudge(role) ? undefined : ODDS_FIT.get(role.id);
  return {
    roleId: role.id,
    claims: canClaim(role),
    row: fitted ?? [LEAN_A_POINT * (role.weight - plain.weight)],
    pairings: fitted && pairings.get(role.id),
  };
}

/** The lean of a deck as cards come and go. It begins with plain cards. */
export class LeanEstimate {
  private readonly terms: number[];
  private readonly table: string;
  private readonly copiesHeld = new Map<string, number>();
  private readonly byNarrowingSquared: number;
  /** By the number of claims. */
  private readonly narrowings: number[] = [];
  private byNarrowing: number;
  private sum = 0;
  private claims = 0;

  constructor(
    private readonly players: number,
    private readonly wolves: number,
  ) {
    this.terms = tableTerms(players, wolves);
    this.table = tableName(players, wolves);
    const [squared = 0, shared = 0, own = 0] = claimRows(players, wolves).map((row) =>
      this.worthOf(ODDS_FIT.get(row)),
    );
    this.byNarrowing = shared + own;
    this.byNarrowingSquared = squared;
    for (const [row, amount] of tableRows(players, wolves))
      this.sum += amount * this.worthOf(ODDS_FIT.get(row));
  }

  add({ roleId, claims, row, pairings: paired }: CardEffect, copies: number): void {
    this.sum += copies * this.worthOf(row);
    if (claims) this.claims += copies;
    if (!paired || this.players > CLOSELY_FITTED) return;

    const amongClaims = paired.get(CLAIMS) ?? 0;
    this.byNarrowing += copies * amongClaims;
    this.sum += copies * ((paired.get(this.table) ?? 0) - USUAL_NARROWING * amongClaims);
    this.copiesHeld.forEach((held, otherId) => {
      this.sum += copies * held * pairScale(this.players) * (paired.get(otherId) ?? 0);
    });
    const held = (this.copiesHeld.get(roleId) ?? 0) + copies;
    if (held > 0) this.copiesHeld.set(roleId, held);
    else this.copiesHeld.delete(roleId);
  }

  lean(): number {
    const narrowed = (this.narrowings[this.claims] ??= narrowing(this.players, this.wolves, this.claims));
    return this.sum + narrowed * (this.byNarrowing + narrowed * this.byNarrowingSquared);
  }

  private worthOf(row: readonly number[] = []): number {
    let worth = 0;
    for (let place = 0; place < row.length; place++) worth += row[place]! * this.terms[place]!;
    return worth;
  }
}

/** For a table that holds these cards, and plain ones in any seats that are left. */
export function estimateWith(cards: readonly Role[], players: number, wolves: number): LeanEstimate {
  const estimate = new LeanEstimate(players, wolves);
  for (const role of cards) if (!isPlain(role)) estimate.add(effectOf(role), 1);
  return estimate;
}

export function estimatedLean(cards: readonly Role[]): number {
  return estimateWith(cards, cards.length, wolvesIn(cards)).lean();
}

/** Two thirds of `FAIR_LEAN` are left for the estimate's error. */
const AIM = 0.14;
/** Any other target promises no odds, so its own number should give way less often. */
const AIM_OFF_EVEN = 0.21;

/** The estimated leans that suit a target: near even at 0, and further out for each point. */
export function suitableLeans(
  players: number,
  targetBalance: number,
): { low: number; high: number; slack: number } {
  const slack = (targetBalance === 0 ? AIM : AIM_OFF_EVEN) * Math.max(1, players / CLOSELY_FITTED) ** 2;
  const [least, most] = [0.06 * targetBalance, 0.4 * targetBalance];
  return { low: Math.min(least, most) - slack, high: Math.max(least, most) + slack, slack };
}
