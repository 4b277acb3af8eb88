// The one optimiser: random trades of cards, kept when they do no harm, and the best deck that they pass.
import { DIFFICULTIES } from '../../../data/types';
import { drawOne, shuffled, type Random } from '../../random';
import { rolesOf } from '../cards';
import type { Collection } from '../collection';
import { missOf, type DeckRequest } from '../request';
import { Candidate } from './candidate';
import { nearestOffers } from './nearest';
import { filledWith, outlinesFor, type Outline } from './outlines';
import { fingerprintOf, poolOf, type Offer, type Tier } from './pool';

/** The generator's priorities. Each price outweighs all that those below it can add up to. */
const PRICES = {
  canEndOnFirstNight: 1e13,
  pointBeyondTolerance: 1e10,
  noSeer: 3e9,
  stepFromFair: 1e7,
  seenLately: 1e5,
  otherWolves: 1e4,
  pointOffTarget: 1e3,
};

interface Round {
  /** It tries an outline only if that could save this much. */
  ifGaining: number;
  trades: number;
  levelsOver: number;
  /** It starts from the deck that is nearest to the target, in place of drawn cards. */
  fromNearest?: boolean;
}

/** Later ones try longer, and with harder roles. The last makes the first three priorities certain. */
const ROUNDS: Round[] = [
  { ifGaining: 6, trades: 1, levelsOver: 0 },
  { ifGaining: 20, trades: 2, levelsOver: 0 },
  { ifGaining: 30, trades: 2, levelsOver: 0 },
  { ifGaining: PRICES.pointOffTarget / 2, trades: 2, levelsOver: 1 },
  { ifGaining: PRICES.stepFromFair / 2, trades: 3, levelsOver: 1 },
  { ifGaining: PRICES.stepFromFair / 2, trades: 3, levelsOver: 2 },
  { ifGaining: PRICES.noSeer / 2, trades: 2, levelsOver: 2, fromNearest: true },
];

const TRADES = 80;
const TRADES_AN_OFFER = 7;
const TRADES_AN_EMPTY_SLOT = 30;
const OPENING_DRAWS = 5;
const OPENING_OFFERS = 3;
/** Decks with no more flaws than this are all as good, which leaves room for variety. */
const GOOD_ENOUGH = 3;
/** How hard the priorities pull at the first trade and at the last: playing well leads, and they take over. */
const FIRST_PULL = 0.4;
const LAST_PULL = 12;

interface Found {
  outline: Outline;
  offers: readonly Offer[];
  balance: number;
  cost: number;
}

interface Search {
  request: DeckRequest;
  random: Random;
  /** Fingerprints, the latest last. */
  seen: readonly number[];
  best: Found | null;
}

/** Among the preferred, it favors the nearer number of wolves, and a pack that leaves room for a mistake. */
function outlineCost(
  { hasSeer, neededLeftOut, wolves, wolvesOff }: Outline,
  { playerCount }: DeckRequest,
): number {
  const priorities = (hasSeer ? 0 : PRICES.noSeer) + (wolvesOff < 1 ? 0 : PRICES.otherWolves);
  return priorities + 100 * neededLeftOut + 12 * wolvesOff + 30 * Math.max(0, wolves - 0.3 * playerCount);
}

function priorityCost(deck: Candidate, { request: { targetBalance }, seen }: Search): number {
  const lateness = seen.lastIndexOf(deck.fingerprint) + 1;
  const steps = Math.ceil(deck.unfairness());
  // A new deck is worth a step from fair, and more where no deck is fair anyway.
  const countedSteps = lateness > 0 ? 3 * steps + 1 : steps;
  return (
    PRICES.pointBeyondTolerance * missOf(deck.balance, targetBalance) +
    PRICES.canEndOnFirstNight * Number(deck.canEndOnFirstNight()) +
    PRICES.stepFromFair * Math.min(99, countedSteps) +
    PRICES.seenLately * lateness +
    PRICES.pointOffTarget * deck.offTarget()
  );
}

/** The priorities as a slope that trades can walk down, where their prices would be cliffs. */
function walkingCost(
  deck: Candidate,
  { request: { targetBalance }, seen }: Search,
  pull: number,
  limit = Infinity,
): number {
  const strain =
    deck.offTarget() +
    3 * Number(seen.includes(deck.fingerprint)) +
    pull * (2 * missOf(deck.balance, targetBalance) + 3 * Number(deck.canEndOnFirstNight()));
  const cost = 1e5 * deck.slotFaults() + Math.max(deck.flaws, GOOD_ENOUGH) + pull * strain;
  // The odds take longest to work out, and can only add to it.
  return cost > limit ? cost : cost + pull * 1.5 * deck.unfairness();
}

/** A large deck always has some, which more trades would not mend. */
function usualFlaws({ playerCount }: DeckRequest): number {
  return Math.max(0, playerCount - 18);
}

/** A few cards drawn with no thought for the target. Building around them makes each deck different. */
function drawOpening(deck: Candidate, { offers }: Tier, random: Random): Offer[] {
  for (let draw = 0; draw < OPENING_DRAWS && deck.offers.length < OPENING_OFFERS; draw++) {
    const offer = drawOne(offers, random);
    if (!deck.mayTake(offer)) continue;
    const [flaws, faults] = [deck.flaws, deck.slotFaults()];
    deck.trade(undefined, offer);
    if (deck.flaws >= flaws + GOOD_ENOUGH || deck.slotFaults() > faults) deck.trade(offer, undefined);
  }
  return [...deck.offers];
}

function walk(search: Search, outline: Outline, tier: Tier, round: Round): void {
  const { request, random } = search;
  const deck = new Candidate(outline, request);
  const trades =
    round.trades *
    (Math.min(TRADES + request.playerCount / 2, TRADES_AN_OFFER * tier.offers.length) +
      TRADES_AN_EMPTY_SLOT * Math.min(tier.offers.length, deck.slotFaults()));
  const ownCost = outlineCost(outline, request);
  let leastCost = Infinity;

  function keepIfBest(): void {
    const flaws = Math.min(deck.flaws, PRICES.pointOffTarget / 2);
    if (PRICES.pointOffTarget * deck.offTarget() + flaws >= leastCost || deck.slotFaults() > 0) return;
    const cost = priorityCost(deck, search) + flaws;
    leastCost = Math.min(leastCost, cost);
    if (search.best && search.best.cost <= cost + ownCost) return;
    const { offers, balance } = deck;
    search.best = { outline, offers: [...offers], balance, cost: cost + ownCost };
  }

  keepIfBest();
  let kept = round.fromNearest ? [] : drawOpening(deck, tier, random);
  if (round.fromNearest) {
    const swing = request.targetBalance - deck.balance;
    const nearest = nearestOffers(outline, shuffled(tier.offers, random), swing, deck.spareDeaths);
    if (!nearest) return;
    for (const offer of nearest) deck.trade(undefined, offer);
  }
  keepIfBest();

  /** One time in three it is plain cards that give way. */
  function drawLeaving(): Offer | undefined {
    const place = random(Math.ceil(deck.offers.length * 1.5) + 1);
    const offer = place < deck.offers.length ? deck.offers[place] : undefined;
    return offer && kept.includes(offer) ? undefined : offer;
  }

  /** A trade that does harm gets one more, aimed at the target, to make up for it. */
  function tryTrade(limit: number, pull: number, isSecond: boolean): boolean {
    const removed = drawLeaving();
    const wanted = request.targetBalance - deck.balance + (removed?.swing ?? 0);
    const staysPlain = removed && ((isSecond && wanted === 0) || random(6) === 0);
    const added = staysPlain
      ? undefined
      : drawOne(isSecond && deck.slotFaults() === 0 ? tier.near(wanted) : tier.offers, random);
    if (!deck.mayTake(added, removed)) return false;
    deck.trade(removed, added);
    keepIfBest();
    if (walkingCost(deck, search, pull, limit) <= limit) return true;
    const isWorthMending = deck.flaws < limit + GOOD_ENOUGH;
    if (!isSecond && isWorthMending && tryTrade(limit, pull, true)) return true;
    deck.trade(added, removed);
    return false;
  }

  const growth = (LAST_PULL / FIRST_PULL) ** (1 / trades);
  for (let trade = 0, pull = FIRST_PULL; trade < trades; trade++, pull *= growth) {
    // Halfway, it lets the opening go, and settles for any deck that meets the priorities.
    const isLate = trade > trades / 2;
    if (leastCost <= (isLate ? PRICES.pointOffTarget / 2 : GOOD_ENOUGH + usualFlaws(request))) return;
    if (isLate && kept.length > 0) kept = [];
    tryTrade(walkingCost(deck, search, pull), pull, false);
  }
}

export interface BestDeck {
  roleIds: string[];
  balance: number;
}

/** Null when the box has too few cards. The decks already `seen` come latest last. */
export function bestDeck(
  request: DeckRequest,
  collection: Collection,
  random: Random,
  seen: readonly (readonly string[])[] = [],
): BestDeck | null {
  const { index } = collection;
  const pool = poolOf(collection, request.wildCards);
  const outlines = outlinesFor(request, collection, pool)
    .map((outline) => ({ outline, cost: outlineCost(outline, request) }))
    .sort((a, b) => a.cost - b.cost);
  const fingerprints = seen.map((roleIds) => fingerprintOf(rolesOf(roleIds, index)));
  const search: Search = { request, random, seen: fingerprints, best: null };
  const level = DIFFICULTIES.indexOf(request.difficulty);

  for (const round of ROUNDS) {
    const tier = pool.tiers[level + round.levelsOver] ?? pool.tiers.at(-1)!;
    for (const { outline, cost } of outlines) {
      const toGain = (search.best?.cost ?? Infinity) - cost;
      if (toGain <= round.ifGaining + 3 * usualFlaws(request)) break;
      walk(search, outline, tier, round);
    }
  }
  if (!search.best) return null;
  const { outline, offers, balance } = search.best;
  return { roleIds: filledWith(outline, offers), balance };
}
