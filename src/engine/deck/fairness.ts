// An instant estimate of how a deck's simulated games would go, from a table that `npm run odds:fit` makes.
// A deck's `lean` is the log of the village's odds against its hunters: 0 is even, and ±0.4 is 60 to 40.
import { ODDS_FIT } from '../../data/decks';
import type { Role } from '../../data/types';
import { canJudge, hasPower } from '../bots/cards';
import { takeOut } from '../lists';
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

const pairs = [...ODDS_FIT.keys()].filter((row) => row.includes(PAIRED)).map((row) => row.split(PAIRED));
const PLACES = new Map([...new Set([CLAIMS, ...pairs.flat()])].map((name, place) => [name, place]));
/** For each name in a pair, its worth beside the name at each place. Claims come first. */
const pairings = new Map([...PLACES.keys()].map((name) => [name, new Float64Array(PLACES.size)]));
for (const [one = '', other = ''] of pairs) {
  const [worth = 0] = ODDS_FIT.get(one + PAIRED + other)!;
  pairings.get(one)![PLACES.get(other)!] = pairings.get(other)![PLACES.get(one)!] = worth;
}

/** What a card does that the plain card in its place would not. */
export interface CardEffect {
  place: number;
  claims: boolean;
  row: readonly number[];
  pairings?: Float64Array;
}

export function effectOf(role: Role): CardEffect {
  const plain = plainCardFor(role);
  // Bots hand such a loner most long games, which says nothing of how the two sides stand.
  const fitted = role.team === 'neutral' && !canJudge(role) ? undefined : ODDS_FIT.get(role.id);
  return {
    place: PLACES.get(role.id) ?? 0,
    claims: canClaim(role),
    row: fitted ?? [LEAN_A_POINT * (role.weight - plain.weight)],
    pairings: fitted && pairings.get(role.id),
  };
}

/** The lean of a deck as cards come and go. It begins with plain cards. */
export class LeanEstimate {
  private readonly terms: number[];
  private readonly tablePlace: number | undefined;
  /** The place of each card that has pairings. */
  private readonly held: number[] = [];
  private readonly byNarrowingSquared: number;
  /** By the number of claims. */
  private readonly narrowings: number[] = [];
  private byNarrowing = 0;
  private sum = 0;
  private claims = 0;

  constructor(
    private readonly players: number,
    private readonly wolves: number,
  ) {
    this.terms = tableTerms(players, wolves);
    this.tablePlace = PLACES.get(tableName(players, wolves));
    const [squared = 0, shared = 0, own = 0] = claimRows(players, wolves).map((row) =>
      this.worthOf(ODDS_FIT.get(row)),
    );
    this.byNarrowing = shared + own;
    this.byNarrowingSquared = squared;
    for (const [row, amount] of tableRows(players, wolves))
      this.sum += amount * this.worthOf(ODDS_FIT.get(row));
  }

  add({ place, claims, row, pairings: paired }: CardEffect, copies: number): void {
    const { tablePlace, held, players } = this;
    this.sum += copies * this.worthOf(row);
    if (claims) this.claims += copies;
    if (!paired || players > CLOSELY_FITTED) return;

    const amongClaims = paired[0]!;
    let worth = (tablePlace ? paired[tablePlace]! : 0) - USUAL_NARROWING * amongClaims;
    for (const other of held) worth += pairScale(players) * paired[other]!;
    this.sum += copies * worth;
    this.byNarrowing += copies * amongClaims;
    for (let copy = 0; copy < copies; copy++) held.push(place);
    for (let copy = 0; copy > copies; copy--) takeOut(held, place);
  }

  /** With copies of a card that is `joining`, it is rough: their pairings are left out. */
  lean(joining?: CardEffect, copies: number = 1): number {
    const claims = this.claims + (joining?.claims ? copies : 0);
    const narrowed = (this.narrowings[claims] ??= narrowing(this.players, this.wolves, claims));
    const sum = joining ? this.sum + copies * this.worthOf(joining.row) : this.sum;
    return sum + narrowed * (this.byNarrowing + narrowed * this.byNarrowingSquared);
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
