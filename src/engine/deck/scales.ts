import { DIFFICULTIES } from '../../data/types';
import { copiesIn } from './cards';
import { plainBalance, specialsNeeded, type Frame, type Side } from './frames';
import { misfitOf, type Offer } from './pool';
import type { DeckRequest } from './request';
import { gaugesFor, loadsOf, type Gauge, type Load } from './taste';

const ILLEGAL = 1000;

function costOf({ low, high, price, level }: Gauge): number {
  if (level < low) return (low - level) * price;
  return level > high ? (level - high) * price : 0;
}

function seatGauge(side: Side): Gauge {
  return { low: specialsNeeded(side), high: side.slots, price: ILLEGAL, level: 0 };
}

/** The running balance and cost of a deck, kept so that trying a card takes a few additions. */
export class Scales {
  balance: number;
  cost: number;
  readonly level: number;
  private readonly gauges: Gauge[];
  private readonly packSeats: Gauge;
  private readonly restSeats: Gauge;

  constructor(
    private readonly frame: Frame,
    private readonly request: DeckRequest,
  ) {
    this.level = DIFFICULTIES.indexOf(request.difficulty);
    this.gauges = gaugesFor(request, frame.wolves);
    this.packSeats = seatGauge(frame.pack);
    this.restSeats = seatGauge(frame.rest);
    this.balance = plainBalance(frame);
    this.cost = this.gauges.reduce((sum, gauge) => sum + costOf(gauge), this.seatCost());
    for (const role of new Set(frame.fixed)) this.load(loadsOf(role, copiesIn(frame.fixed, role.id)), 1);
  }

  /** Puts `added` in the place of `removed`; either may be plain cards. */
  trade(removed: Offer | undefined, added: Offer | undefined): void {
    if (removed) this.weigh(removed, -1);
    if (added) this.weigh(added, 1);
  }

  isOnTarget(): boolean {
    return this.balance === this.request.targetBalance && this.seatCost() === 0;
  }

  private seatCost(): number {
    return costOf(this.packSeats) + costOf(this.restSeats);
  }

  private weigh(offer: Offer, sign: number): void {
    this.balance += sign * offer.swing;
    this.cost += sign * misfitOf(offer, this.level, this.request.playerCount);
    this.shift(offer.role.wolf ? this.packSeats : this.restSeats, sign * offer.copies);
    this.load(offer.loads, sign);
  }

  private load(loads: readonly Load[], sign: number): void {
    for (const { place, amount } of loads) this.shift(this.gauges[place]!, sign * amount);
  }

  private shift(gauge: Gauge, amount: number): void {
    this.cost -= costOf(gauge);
    gauge.level += amount;
    this.cost += costOf(gauge);
  }
}
