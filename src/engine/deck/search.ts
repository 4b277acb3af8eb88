import { DIFFICULTIES } from '../../data/types';
import type { Random } from '../random';
import { fits, plainBalance, type Filling, type Frame, type Side } from './frames';
import { misfitOf, type Offer, type Pool } from './pool';
import type { DeckRequest } from './request';

/** Some offers for one side, as a chain: the last one, and the hand that it joined. */
interface Hand {
  swing: number;
  cost: number;
  offer: Offer | null;
  before: Hand | null;
}

/** The cheapest hand for each swing. */
type Hands = Map<number, Hand>;

function keepCheaper(hands: Hands, hand: Hand): void {
  if (hand.cost < (hands.get(hand.swing)?.cost ?? Infinity)) hands.set(hand.swing, hand);
}

/** A knapsack over the number of cards and their swing: it misses nothing that a side can add up to. */
function handsFor(side: Side, offersByRole: readonly Offer[][], costOf: (offer: Offer) => number): Hand[] {
  const bySize: (Hands | undefined)[] = [new Map([[0, { swing: 0, cost: 0, offer: null, before: null }]])];
  for (const offers of offersByRole) {
    const priced = offers.map((offer) => ({ offer, cost: costOf(offer) }));
    // The largest hands grow first, so that none takes the same role twice.
    for (let size = bySize.length - 1; size >= 0; size--) {
      for (const { offer, cost } of priced) {
        if (size + offer.copies > side.slots) continue;
        const grown = (bySize[size + offer.copies] ??= new Map());
        for (const before of bySize[size]?.values() ?? []) {
          keepCheaper(grown, { swing: before.swing + offer.swing, cost: before.cost + cost, offer, before });
        }
      }
    }
  }

  const cheapest: Hands = new Map();
  for (const hands of bySize.slice(Math.max(0, side.slots - side.plainSupply))) {
    for (const hand of hands?.values() ?? []) keepCheaper(cheapest, hand);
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
    misfitOf(offer, level, request.playerCount) + (random(100) - 20) / 50;
  const handsOf = (frame: Frame, side: Side): Hand[] => {
    const isOpen = (offer: Offer): boolean => offer.role.wolf === side.plain.wolf && fits(offer, frame);
    return handsFor(
      side,
      pool.byRole.map((offers) => offers.filter(isOpen)),
      costOf,
    );
  };

  let best: Filling | null = null;
  let bestOff = Infinity;
  for (const frame of frames) {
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
