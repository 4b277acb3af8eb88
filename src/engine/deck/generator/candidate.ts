import { DIFFICULTIES } from '../../../data/types';
import { takeOut } from '../../lists';
import type { Random } from '../../random';
import { copiesIn, isPlain } from '../cards';
import { LeanEstimate, suitableLeans } from '../fairness';
import type { DeckRequest } from '../request';
import { fits, type Outline, type Side } from './outlines';
import { fingerprintOf, fixedOffer, type Offer } from './pool';
import { deathsToSpare, gaugesFor, type Gauge } from './qualities';

const FLAW_BY_LEVELS_OVER = [0, 8, 40];
const FLAW_A_MISSING_PLAYER = 9;
const MOST_WEIGHED = 4;

/** Its price for each unit outside the span. A branch here would be mispredicted too often. */
function costOf({ low, high, price }: Gauge, level: number): number {
  return ((Math.abs(level - low) + Math.abs(level - high) - (high - low)) / 2) * price;
}

function emptySlotsOf({ slots, plainSupply }: Side, specials: number): number {
  return Math.max(0, slots - plainSupply - specials);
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
  /** Of each gauge: where it stands, and what that adds to `flaws`. */
  private readonly levels: number[];
  private readonly costs: number[];
  private inPack = 0;
  private inRest = 0;
  private readonly estimate: LeanEstimate;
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
    this.levels = this.gauges.map(() => 0);
    this.costs = this.gauges.map((gauge) => costOf(gauge, 0));
    this.estimate = new LeanEstimate(playerCount, wolves);
    this.leans = suitableLeans(playerCount, targetBalance);
    this.level = DIFFICULTIES.indexOf(difficulty);
    for (const cost of this.costs) this.flaws += cost;
    for (const role of new Set(fixed))
      if (!isPlain(role)) this.count(fixedOffer(role, copiesIn(fixed, role.id)), 1);
  }

  /** Whether it has the slots for an offer, and all that the offer needs. */
  mayTake(offer: Offer): boolean {
    const { role, copies } = offer;
    const { pack, rest } = this.outline;
    if (copies > (role.wolf ? pack.slots - this.inPack : rest.slots - this.inRest)) return false;
    for (const held of this.offers) if (held.role === role) return false;
    return fits(offer, this.outline);
  }

  /** What taking an offer would add to `flaws`. */
  flawsFrom(offer: Offer): number {
    return this.misfitOf(offer) + this.strainOf(offer);
  }

  /** Of a few drawn offers, the one that would do most good. Weighing one is far less work than trying it. */
  bestOfFew(offers: readonly Offer[], oddsPull: number, random: Random, except?: Offer): Offer | undefined {
    if (offers.length === 0) return undefined;
    // Small decks would come out alike if each card were the best of many.
    const few = Math.min(MOST_WEIGHED, offers.length, this.request.playerCount / 6);
    const wanted = this.request.targetBalance - this.balance;
    const first = random(offers.length);
    const stride = random(offers.length);
    let best: Offer | undefined;
    let leastHarm = Infinity;
    for (let draw = 0; draw < few; draw++) {
      const offer = offers[(first + draw * stride) % offers.length]!;
      if (offer === best || offer === except) continue;
      let harm = this.flawsFrom(offer) + Math.abs(wanted - offer.swing);
      if (oddsPull > 0 && harm < leastHarm) harm += oddsPull * this.unfairness(offer);
      if (harm >= leastHarm || !this.mayTake(offer)) continue;
      best = offer;
      leastHarm = harm;
    }
    return best;
  }

  /** An offer takes the place of plain cards. */
  take(offer: Offer): void {
    this.offers.push(offer);
    this.seat(offer, 1);
  }

  drop(offer: Offer): void {
    takeOut(this.offers, offer);
    this.seat(offer, -1);
  }

  /** Those that the box has no plain card for. A legal deck has none. */
  emptySlots(): number {
    return emptySlotsOf(this.outline.pack, this.inPack) + emptySlotsOf(this.outline.rest, this.inRest);
  }

  offTarget(): number {
    return Math.abs(this.balance - this.request.targetBalance);
  }

  canEndOnFirstNight(): boolean {
    return this.spareDeaths < 0;
  }

  /** How far its odds lie from those that suit the target, where 1 is the leeway that a target has. */
  unfairness(joining?: Offer): number {
    const { low, high, slack } = this.leans;
    const lean = this.estimate.lean(joining?.effect, joining?.copies);
    return Math.max(0, low - lean, lean - high) / slack;
  }

  /** For an offer that is too hard for this moderator, or too much for this table. */
  private misfitOf({ level, smallestTable }: Offer): number {
    const missingPlayers = Math.max(0, smallestTable - this.request.playerCount);
    return FLAW_BY_LEVELS_OVER[Math.max(0, level - this.level)]! + FLAW_A_MISSING_PLAYER * missingPlayers;
  }

  private strainOf({ loads }: Offer): number {
    let strain = 0;
    for (const { place, amount } of loads) {
      strain += costOf(this.gauges[place]!, this.levels[place]! + amount) - this.costs[place]!;
    }
    return strain;
  }

  private seat(offer: Offer, sign: number): void {
    if (offer.role.wolf) this.inPack += sign * offer.copies;
    else this.inRest += sign * offer.copies;
    this.flaws += sign * this.misfitOf(offer);
    this.count(offer, sign);
  }

  private count(offer: Offer, sign: number): void {
    this.balance += sign * offer.swing;
    this.fingerprint += sign * offer.fingerprint;
    this.spareDeaths -= sign * offer.firstNightDeaths;
    for (const { place, amount } of offer.loads) {
      const cost = costOf(this.gauges[place]!, (this.levels[place]! += sign * amount));
      this.flaws += cost - this.costs[place]!;
      this.costs[place] = cost;
    }
    this.estimate.add(offer.effect, sign * offer.copies);
  }
}
