// The one optimiser: a quick first deck, then trades of cards that do no harm, and the best deck that they pass.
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

const TRADES = 45;
const TRADES_AN_OFFER = 4;
const TRADES_AN_EMPTY_SLOT = 10;
/** Over the square of the players, the trades in which playing well leads. One card matters less at a large table. */
const PATIENCE = 4000;
const OPENING_DRAWS = 5;
const OPENING_OFFERS = 3;
/** The share of the trades that leave the opening alone. */
const OPENING_KEPT = 0.75;
/** Decks with no more flaws than this are all as good, which leaves room for variety. */
const GOOD_ENOUGH = 3;
/** How hard the priorities pull at the first trade and at the last: playing well leads, and they take over. */
const FIRST_PULL = 0.4;
const LAST_PULL = 12;
/** A step from fair, in points off the target. */
const UNFAIRNESS_STRAIN = 1.5;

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

function balanceCost(offTarget: number): number {
  return PRICES.pointBeyondTolerance * missOf(offTarget, 0) + PRICES.pointOffTarget * offTarget;
}

/** What every deck of this outline and these offers must pay, when the target is beyond them. */
function leastBalanceCost({ balance }: Outline, tier: Tier, { targetBalance }: DeckRequest): number {
  const wanted = targetBalance - balance;
  return balanceCost(Math.max(0, tier.leastSwing - wanted, wanted - tier.mostSwing));
}

function priorityCost(deck: Candidate, { seen }: Search): number {
  const lateness = seen.lastIndexOf(deck.fingerprint) + 1;
  const steps = Math.ceil(deck.unfairness());
  // A new deck is worth a step from fair, and more where no deck is fair anyway.
  const countedSteps = lateness > 0 ? 3 * steps + 1 : steps;
  return (
    PRICES.canEndOnFirstNight * Number(deck.canEndOnFirstNight()) +
    PRICES.stepFromFair * Math.min(99, countedSteps) +
    PRICES.seenLately * lateness +
    balanceCost(deck.offTarget())
  );
}

/** The priorities as a slope that trades can walk down, where their prices would be cliffs. */
function walkingCost(deck: Candidate, { request: { targetBalance }, seen }: Search, pull: number): number {
  const strain =
    deck.offTarget() +
    deck.unfairness() * UNFAIRNESS_STRAIN +
    3 * Number(seen.includes(deck.fingerprint)) +
    pull * (2 * missOf(deck.balance, targetBalance) + 3 * Number(deck.canEndOnFirstNight()));
  return 1e5 * deck.emptySlots() + Math.max(deck.flaws, GOOD_ENOUGH) + pull * strain;
}

/** A large deck always has some, which more trades would not mend. */
function usualFlaws({ playerCount }: DeckRequest): number {
  return Math.max(0, playerCount - 18);
}

/** A few cards drawn with no thought for the target. Building around them makes each deck different. */
function drawOpening(deck: Candidate, { offers }: Tier, random: Random): Offer[] {
  for (let draw = 0; draw < OPENING_DRAWS && deck.offers.length < OPENING_OFFERS; draw++) {
    const offer = drawOne(offers, random);
    if (offer && deck.mayTake(offer) && deck.flawsFrom(offer) < GOOD_ENOUGH) deck.take(offer);
  }
  return [...deck.offers];
}

/** Adds offers for as long as they help, so that few trades are needed. */
function fillUp(deck: Candidate, { offers }: Tier, random: Random): void {
  for (let offer; (offer = deck.bestOfFew(offers, 0, random)); deck.take(offer))
    if (deck.flawsFrom(offer) >= 0 && deck.emptySlots() === 0) return;
}

function walk(search: Search, outline: Outline, tier: Tier, round: Round): void {
  const { request, random } = search;
  const deck = new Candidate(outline, request);
  const trades =
    round.trades *
    (Math.min(TRADES + request.playerCount / 2, TRADES_AN_OFFER * tier.offers.length) +
      TRADES_AN_EMPTY_SLOT * Math.min(tier.offers.length, deck.emptySlots()));
  const ownCost = outlineCost(outline, request);
  const floor = leastBalanceCost(outline, tier, request);
  let leastCost = Infinity;

  function keepIfBest(): void {
    const flaws = Math.min(deck.flaws, PRICES.pointOffTarget / 2);
    if (PRICES.pointOffTarget * deck.offTarget() + flaws >= leastCost || deck.emptySlots() > 0) return;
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
    for (const offer of nearest) deck.take(offer);
  } else fillUp(deck, tier, random);
  keepIfBest();

  /** One time in three it is plain cards that give way. */
  function drawLeaving(): Offer | undefined {
    const place = random(Math.ceil(deck.offers.length * 1.5) + 1);
    const offer = place < deck.offers.length ? deck.offers[place] : undefined;
    return offer && kept.includes(offer) ? undefined : offer;
  }

  /** A trade that does harm gets one more, aimed at the target, to make up for it. */
  function tryTrade(limit: number, pull: number, isAimed: boolean): boolean {
    const removed = drawLeaving();
    if (removed) deck.drop(removed);
    const wanted = request.targetBalance - deck.balance;
    const staysPlain = removed && ((isAimed && wanted === 0) || random(6) === 0);
    const offers = isAimed && deck.emptySlots() === 0 ? tier.near(wanted) : tier.offers;
    const added = !staysPlain && deck.bestOfFew(offers, pull * UNFAIRNESS_STRAIN, random, removed);
    if (!added && !removed) return false;
    if (added) deck.take(added);
    keepIfBest();
    if (walkingCost(deck, search, pull) <= limit) return true;
    if (!isAimed && tryTrade(limit, pull, true)) return true;
    if (added) deck.drop(added);
    if (removed) deck.take(removed);
    return false;
  }

  const goodEnough = GOOD_ENOUGH + usualFlaws(request);
  const patience = Math.min(trades / 2, (round.trades * PATIENCE) / request.playerCount ** 2);
  const growth = (LAST_PULL / FIRST_PULL) ** (0.5 / patience);
  for (let trade = 0, pull = FIRST_PULL; trade < trades; trade++, pull = Math.min(LAST_PULL, pull * growth)) {
    // Out of patience, it settles for any deck that meets the priorities.
    const isLate = trade > patience;
    if (leastCost - floor <= (isLate ? PRICES.pointOffTarget / 2 : goodEnough)) return;
    if (trade > OPENING_KEPT * trades && kept.length > 0) kept = [];
    tryTrade(walkingCost(deck, search, pull), pull, trade % 2 === 0 && (isLate || deck.flaws <= goodEnough));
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
      const toGain = (search.best?.cost ?? Infinity) - cost - round.ifGaining - 3 * usualFlaws(request);
      if (toGain <= 0) break;
      if (toGain > leastBalanceCost(outline, tier, request)) walk(search, outline, tier, round);
    }
  }
  if (!search.best) return null;
  const { outline, offers, balance } = search.best;
  return { roleIds: filledWith(outline, offers), balance };
}
