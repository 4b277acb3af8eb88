import { drawOne, type Random } from '../random';
import { fits, specialsNeeded, type Filling, type Frame } from './frames';
import type { Offer, Pool } from './pool';
import type { DeckRequest } from './request';
import { Scales } from './scales';

const TRADES = 130;
const TRADES_PER_OFFER = 8;
const TRADES_PER_MISSING_CARD = 30;
/** What a point of balance costs at the first trade and at the last: taste leads, and the target takes over. */
const FIRST_PULL = 0.4;
const LAST_PULL = 12;
/** How far through its trades a draft settles for any exact deck, and then turns to harder roles. */
const SETTLES_AT = 0.5;
const STRETCHES_AT = 0.8;
const OPENING_DRAWS = 5;
const OPENING_OFFERS = 3;
/** Decks that cost no more than this are all as good, which leaves room for variety. */
const GOOD_ENOUGH = 3;

/** A few cards drawn with no thought for the balance. Building around them makes each deck different. */
function openingOffers(choices: readonly Offer[], frame: Frame, scales: Scales, random: Random): Offer[] {
  const offers: Offer[] = [];
  for (let draw = 0; draw < OPENING_DRAWS && offers.length < OPENING_OFFERS; draw++) {
    const offer = drawOne(choices, random);
    if (!offer || !fits(offer, frame) || offers.some((held) => held.role === offer.role)) continue;
    const affordable = scales.cost + GOOD_ENOUGH;
    scales.trade(undefined, offer);
    if (scales.cost < affordable) offers.push(offer);
    else scales.trade(offer, undefined);
  }
  return offers;
}

/**
 * Fills a frame as a person would: tries one random trade after another, and keeps those that do no harm.
 * Gives null when it has not hit the target exactly, which doesn't prove that no deck can.
 */
export function draft(frame: Frame, pool: Pool, request: DeckRequest, random: Random): Filling | null {
  const scales = new Scales(frame, request);
  const suited = pool.upToLevel[scales.level] ?? [];
  const stretched = pool.upToLevel[scales.level + 1] ?? suited;
  const shortfall = specialsNeeded(frame.pack) + specialsNeeded(frame.rest);
  const trades =
    Math.min(TRADES + request.playerCount, TRADES_PER_OFFER * stretched.length) +
    TRADES_PER_MISSING_CARD * shortfall;
  const growth = (LAST_PULL / FIRST_PULL) ** (1 / trades);
  const offers = openingOffers(suited, frame, scales, random);
  const opened = offers.length;

  for (let trade = 0, pull = FIRST_PULL; trade < trades; trade++, pull *= growth) {
    const settling = trade > trades * SETTLES_AT;
    if (scales.isOnTarget() && (scales.cost <= GOOD_ENOUGH || settling)) break;
    const choices = trade > trades * STRETCHES_AT || suited.length === 0 ? stretched : suited;
    const kept = settling ? 0 : opened;
    const place = offers.length > kept && random(3) > 0 ? kept + random(offers.length - kept) : offers.length;
    const removed = offers[place];
    const added = removed && random(6) === 0 ? undefined : choices[random(choices.length)];
    const off = scales.balance - request.targetBalance;
    const offAfter = off + (added?.swing ?? 0) - (removed?.swing ?? 0);
    const affordable = Math.max(scales.cost, GOOD_ENOUGH) + pull * (Math.abs(off) - Math.abs(offAfter));
    if (affordable < 0) continue;
    if (added && offers.some((held) => held.role === added.role && held !== removed)) continue;
    if (added && !fits(added, frame)) continue;

    scales.trade(removed, added);
    if (scales.cost > affordable) scales.trade(added, removed);
    else if (added) offers[place] = added;
    else offers.splice(place, 1);
  }
  return scales.isOnTarget()
    ? { frame, offers, balance: scales.balance, cost: frame.cost + scales.cost }
    : null;
}
