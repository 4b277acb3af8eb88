import { DIFFICULTIES } from '../../../data/types';
import { copiesIn, isPlain } from '../cards';
import { LeanEstimate, suitableLeans } from '../fairness';
import type { DeckRequest } from '../request';
import { fits, type Outline, type Side } from './outlines';
import { fingerprintOf, fixedOffer, type Offer } from './pool';
import { deathsToSpare, gaugesFor, type Gauge } from './qualities';

const FLAW_BY_LEVELS_OVER = [0, 8, 40];
const FLAW_A_MISSING_PLAYER = 9;

function costOf({ low, high, price, level }: Gauge): number {
  if (level < low) return (low - level) * price;
  return level > high ? (level - high) * price : 0;
}

/** Special cards take the slots that the box has no plain card for, and may take the rest. */
function slotGauge({ slots, plainSupply }: Side): Gauge {
  return { low: slots - plainSupply, high: slots, price: 1, level: 0 };
}

/** A deck in the making, with running totals, so that trying a card takes a few additions. */
export class Candidate {
  readonly offers: Offer[] = [];
  balance = 0;
  fingerprint = 0;
  /** How much less than well it would play. */
  flaws = 0;
  spareDeaths = 0;
  private readonly gauges: Gauge[];
  private readonly packSlots: Gauge;
  private readonly restSlots: Gauge;
  private readonly estimate: LeanEstimate;
  /** Changes that the estimate has yet to hear of. Most are taken back before anyone asks for it. */
  private readonly unestimated: { offer: Offer; sign: number }[] = [];
  private readonly leans: ReturnType<typeof suitableLeans>;
  private readonly level: number;

  constructor(
    readonly outline: Outline,
    readonly request: DeckRequest,
  ) {
    const { fixed, wolves, pack, rest } = outline;
    const { playerCount, targetBalance, difficulty } = request;
    const others = playerCount - wolves;
    this.balance = wolves * pack.plain.weight + others * rest.plain.weight;
    this.fingerprint = wolves * fingerprintOf([pack.plain]) + others * fingerprintOf([rest.plain]);
    this.spareDeaths = deathsToSpare(playerCount, wolves);
    this.gauges = gaugesFor(request, wolves);
    this.packSlots = slotGauge(pack);
    this.restSlots = slotGauge(rest);
    this.estimate = new LeanEstimate(playerCount, wolves);
    this.leans = suitableLeans(playerCount, targetBalance);
    this.level = DIFFICULTIES.indexOf(difficulty);
    for (const gauge of this.gauges) this.flaws += costOf(gauge);
    for (const role of new Set(fixed))
      if (!isPlain(role)) this.count(fixedOffer(role, copiesIn(fixed, role.id)), 1);
  }

  mayTake(added: Offer | undefined, removed?: Offer): boolean {
    if (!added) return true;
    for (const held of this.offers) if (held.role === added.role && held !== removed) return false;
    return fits(added, this.outline);
  }

  /** Puts `added` in the place of `removed`; either may be plain cards. */
  trade(removed: Offer | undefined, added: Offer | undefined): void {
    const { offers } = this;
    if (removed) {
      offers[offers.indexOf(removed)] = offers[offers.length - 1]!;
      offers.pop();
      this.seat(removed, -1);
    }
    if (added) {
      offers.push(added);
      this.seat(added, 1);
    }
  }

  /** Cards without a slot, and slots without a card. A legal deck has none. */
  slotFaults(): number {
    return costOf(this.packSlots) + costOf(this.restSlots);
  }

  offTarget(): number {
    return Math.abs(this.balance - this.request.targetBalance);
  }

  canEndOnFirstNight(): boolean {
    return this.spareDeaths < 0;
  }

  /** How far its odds lie from those that suit the target, where 1 is the leeway that a target has. */
  unfairness(): number {
    const { low, high, slack } = this.leans;
    for (let change; (change = this.unestimated.shift());)
      this.estimate.add(change.offer.effect, change.sign * change.offer.copies);
    const lean = this.estimate.lean();
    return Math.max(0, low - lean, lean - high) / slack;
  }

  /** For an offer that is too hard for this moderator, or too much for this table. */
  private misfitOf({ level, smallestTable }: Offer): number {
    const missingPlayers = Math.max(0, smallestTable - this.request.playerCount);
    return FLAW_BY_LEVELS_OVER[Math.max(0, level - this.level)]! + FLAW_A_MISSING_PLAYER * missingPlayers;
  }

  private seat(offer: Offer, sign: number): void {
    (offer.role.wolf ? this.packSlots : this.restSlots).level += sign * offer.copies;
    this.flaws += sign * this.misfitOf(offer);
    this.count(offer, sign);
  }

  private count(offer: Offer, sign: number): void {
    this.balance += sign * offer.swing;
    this.fingerprint += sign * offer.fingerprint;
    this.spareDeaths -= sign * offer.firstNightDeaths;
    if (this.unestimated.at(-1)?.offer === offer) this.unestimated.pop();
    else this.unestimated.push({ offer, sign });
    for (const { place, amount } of offer.loads) {
      const gauge = this.gauges[place]!;
      const before = costOf(gauge);
      gauge.level += sign * amount;
      this.flaws += costOf(gauge) - before;
    }
  }
}
