// What may fill a deck's free slots, prepared once for each collection.
import { SEER_ID } from '../../../data/catalog';
import { FAVORITE_IDS, SMALLEST_TABLES } from '../../../data/decks';
import { DIFFICULTIES, type Role } from '../../../data/types';
import { distinctBy, sumOf } from '../../lists';
import { memoized } from '../../memo';
import { seededRandom } from '../../random';
import { isPlain, plainCardFor } from '../cards';
import { copiesToSuggest, isWildCard, type Collection } from '../collection';
import { effectOf, type CardEffect } from '../fairness';
import { firstNightDeathsOf, loadsOf, type Load } from './qualities';

/** Some copies of one role, which join a deck together. A deck takes one offer of a role at most. */
export interface Offer {
  role: Role;
  copies: number;
  /** The copies that the box lets the generator use. */
  supply: number;
  /** What they add to the balance, and to the deck's fingerprint, by taking the place of plain cards. */
  swing: number;
  fingerprint: number;
  /** The place of the role's difficulty in `DIFFICULTIES`. */
  level: number;
  smallestTable: number;
  firstNightDeaths: number;
  effect: CardEffect;
  loads: Load[];
}

/** The offers up to one level of difficulty. */
export interface Tier {
  /** A favorite is here several times. */
  offers: Offer[];
  /** No deck of them swings further down, or up. */
  leastSwing: number;
  mostSwing: number;
  /** The offers whose swing is nearest to this one. */
  near(swing: number): readonly Offer[];
}

export interface Pool {
  /** By level. */
  tiers: Tier[];
  /** The roles that other roles need. */
  neededIds: string[];
}

const COPIES_OFFERED = [1, 2, 3];
/** A favorite gets one more place in a tier for this many offers. */
const OFFERS_A_FAVORITE = 10;

const fingerprints = new WeakMap<Role, number>();
const drawFingerprint = seededRandom(0);

/** The same for the same cards, in any order. */
export function fingerprintOf(cards: readonly Role[]): number {
  return cards.reduce((sum, role) => sum + memoized(fingerprints, role, () => drawFingerprint(2 ** 31)), 0);
}

function offerOf(role: Role, copies: number, supply: number = copies): Offer {
  const plain = plainCardFor(role);
  return {
    role,
    copies,
    supply,
    swing: (role.weight - plain.weight) * copies,
    fingerprint: (fingerprintOf([role]) - fingerprintOf([plain])) * copies,
    level: DIFFICULTIES.indexOf(role.difficulty),
    smallestTable: SMALLEST_TABLES.get(role.id) ?? 0,
    firstNightDeaths: firstNightDeathsOf(role),
    effect: effectOf(role),
    loads: loadsOf(role, copies),
  };
}

const singles = new WeakMap<Role, Offer>();

/** For cards that an outline holds. Nearly every outline has the same one, so that is kept. */
export function fixedOffer(role: Role, copies: number): Offer {
  return copies === 1 ? memoized(singles, role, () => offerOf(role, 1)) : offerOf(role, copies);
}

function tierOf(distinct: readonly Offer[]): Tier {
  const places = 1 + Math.floor(distinct.length / OFFERS_A_FAVORITE);
  const offers = distinct.flatMap((offer) =>
    Array<Offer>(FAVORITE_IDS.includes(offer.role.id) ? places : 1).fill(offer),
  );
  const fullest = distinctBy([...distinct].reverse(), (offer) => offer.role);
  const nearest = new Map<number, Offer[]>();
  return {
    offers,
    leastSwing: sumOf(fullest, ({ swing }) => Math.min(0, swing)),
    mostSwing: sumOf(fullest, ({ swing }) => Math.max(0, swing)),
    near(swing) {
      let found = nearest.get(swing);
      if (!found) {
        const gap = Math.min(...offers.map((offer) => Math.abs(offer.swing - swing)));
        nearest.set(swing, (found = offers.filter((offer) => Math.abs(offer.swing - swing) === gap)));
      }
      return found;
    },
  };
}

function buildPool({ offered, box }: Collection, wildCards: boolean): Pool {
  const roles = offered.filter((role) => !isPlain(role) && (wildCards || !isWildCard(role)));
  const neededIds = roles.flatMap((role) =>
    role.needs.flatMap(({ roleId }) => (roleId === null || roleId === role.id ? [] : [roleId])),
  );
  const offers = roles.flatMap((role) => {
    const supply = copiesToSuggest(role, box);
    return COPIES_OFFERED.slice(0, supply).map((copies) => offerOf(role, copies, supply));
  });
  return {
    tiers: DIFFICULTIES.map((_, level) => tierOf(offers.filter((offer) => offer.level <= level))),
    neededIds: [...new Set([SEER_ID, ...neededIds])],
  };
}

const tamePools = new WeakMap<Collection, Pool>();
const wildPools = new WeakMap<Collection, Pool>();

export function poolOf(collection: Collection, wildCards: boolean): Pool {
  return memoized(wildCards ? wildPools : tamePools, collection, () => buildPool(collection, wildCards));
}
