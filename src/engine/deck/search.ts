import { DIFFICULTIES } from '../../data/types';
import type { Random } from '../random';
import { fits, plainBalance, specialsNeeded, type Filling, type Frame, type Side } from './frames';
import { misfitOf, type Offer, type Pool } from './pool';
import type { DeckRequest } from './request';
import { isHandicap } from './taste';

const HANDICAP_PRICE = 2;

/** Some offers for one side, as a chain: the last one, and the hand that it joined. */
interface Hand {
  swing: number;
  cost: number;
  offer: Offer | null;
  before: Hand | null;
}

/** The cheapest hand for each swing. */
type Hands = Map<number, Hand>;

function beats(hands: Hands, swing: number, cost: number): boolean {
  return cost < (hands.get(swing)?.cost ?? Infinity);
}

function grow(hands: Hands, offer: Offer, price: number, grown: Hands): void {
  for (const before of hands.values()) {
    const swing = before.swing + offer.swing;
    const cost = before.cost + price;
    if (beats(grown, swing, cost)) grown.set(swing, { swing, cost, offer, before });
  }
}

/** A knapsack over the number of cards and their swing: it misses nothing that a side can add up to. */
function handsFor(side: Side, offersByRole: readonly Offer[][], costOf: (offer: Offer) => number): Hand[] {
  const fewest = specialsNeeded(side);
  const bySize: (Hands | undefined)[] = [new Map([[0, { swing: 0, cost: 0, offer: null, before: null }]])];
  let cardsToCome = offersByRole.reduce((sum, offers) => sum + (offers.at(-1)?.copies ?? 0), 0);
  for (const offers of offersByRole) {
    const priced = offers.map((offer) => ({ offer, price: costOf(offer) }));
    // The largest hands grow first, so that none takes the same role twice.
    for (let size = bySize.length - 1; size >= Math.max(0, fewest - cardsToCome); size--) {
      const hands = bySize[size];
      for (const { offer, price } of priced) {
        if (hands && size + offer.copies <= side.slots)
          grow(hands, offer, price, (bySize[size + offer.copies] ??= new Map()));
      }
    }
    cardsToCome -= offers.at(-1)?.copies ?? 0;
  }

  const cheapest: Hands = new Map();
  for (const hands of bySize.slice(fewest)) {
    for (const hand of hands?.values() ?? []) {
      if (beats(cheapest, hand.swing, hand.cost)) cheapest.set(hand.swing, hand);
    }
  }
  return [...cheapest.values()];
}

function offersIn({ offer, before }: Hand): Offer[] {
  return offer && before ? [...offersIn(before), offer] : [];
}

/** Tries every way to fill these frames, and gives the one nearest the target; null with too few cards. */
export function search(
  frames: readonly Frame[],
  pool: Pool,
  request: DeckRequest,
  random: Random,
): Filling | null {
  const level = DIFFICULTIES.indexOf(request.difficulty);
  // The dice part offers that suit alike, and now and then make one worth having for its own sake.
  const costOf = (offer: Offer): number =>
    misfitOf(offer, level, request.playerCount) +
    (isHandicap(offer.role) ? HANDICAP_PRICE : 0) +
    (random(100) - 20) / 50;
  const handsOf = (frame: Frame, side: Side): Hand[] => {
    const isOpen = (offer: Offer): boolean => offer.role.wolf === side.plain.wolf && fits(offer, frame);
    return handsFor(
      side,
      pool.byRole.map((offers) => offers.filter(isOpen)).filter((offers) => offers.length > 0),
      costOf,
    );
  };

  let best: Filling | null = null;
  let bestOff = Infinity;
  for (const frame of frames) {
    // A later frame with the same wolves only drops an anchor, which is worth it for nothing but the target.
    if (bestOff === 0 && best?.frame.wolves === frame.wolves) continue;
    const start = plainBalance(frame);
    const rests = handsOf(frame, frame.rest);
    for (const pack of handsOf(frame, frame.pack)) {
      for (const rest of rests) {
        const balance = start + pack.swing + rest.swing;
        const off = Math.abs(balance - request.targetBalance);
        const cost = frame.cost + pack.cost + rest.cost;
        if (best && (off > bestOff || (off === bestOff && cost >= best.cost))) continue;
        best = { frame, offers: [...offersIn(pack), ...offersIn(rest)], balance, cost };
        bestOff = off;
      }
    }
  }
  return best;
}
