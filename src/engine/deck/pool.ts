import { BUNDLED_ROLES, roleOf, SEER_ID, VILLAGER_ID, WEREWOLF_ID } from '../../data/catalog';
import { SMALLEST_TABLES } from '../../data/decks';
import { DIFFICULTIES, type Role } from '../../data/types';
import { isPlain } from './cards';
import { copiesToSuggest, isWildCard, type Collection } from './collection';
import { loadsOf, type Load } from './taste';

/** Some copies of one special role, which join a deck together. A deck takes one offer of a role at most. */
export interface Offer {
  role: Role;
  copies: number;
  /** The copies that the box lets the generator use. */
  supply: number;
  /** What they add to the balance by taking the place of plain cards. */
  swing: number;
  /** The place of the role's difficulty in `DIFFICULTIES`. */
  level: number;
  smallestTable: number;
  loads: Load[];
}

/** What may fill a deck's free slots, besides Villagers and Werewolves. */
export interface Pool {
  byRole: Offer[][];
  /** For each level of difficulty, the offers at or below it. */
  upToLevel: Offer[][];
  /** The roles that other roles need. */
  anchorIds: string[];
}

const COPIES_OFFERED = [1, 2, 3];
const MISFIT_BY_LEVELS_OVER = [0, 8, 40];

function offersOf(role: Role, supply: number): Offer[] {
  const plain = roleOf(BUNDLED_ROLES, role.wolf ? WEREWOLF_ID : VILLAGER_ID);
  return COPIES_OFFERED.slice(0, supply).map((copies) => ({
    role,
    copies,
    supply,
    swing: (role.weight - plain.weight) * copies,
    level: DIFFICULTIES.indexOf(role.difficulty),
    smallestTable: SMALLEST_TABLES.get(role.id) ?? 0,
    loads: loadsOf(role, copies),
  }));
}

function buildPool({ offered, box }: Collection, wildCards: boolean): Pool {
  const roles = offered.filter((role) => !isPlain(role) && (wildCards || !isWildCard(role)));
  const neededIds = roles.flatMap((role) =>
    role.needs.flatMap(({ roleId }) => (roleId === null || roleId === role.id ? [] : [roleId])),
  );
  const byRole = roles.map((role) => offersOf(role, copiesToSuggest(role, box)));
  return {
    byRole,
    upToLevel: DIFFICULTIES.map((_, level) => byRole.flat().filter((offer) => offer.level <= level)),
    anchorIds: [...new Set([SEER_ID, ...neededIds])],
  };
}

const tamePools = new WeakMap<Collection, Pool>();
const wildPools = new WeakMap<Collection, Pool>();

/** Prepared once for each collection, so that a deck costs the same however many sets are owned. */
export function poolOf(collection: Collection, wildCards: boolean): Pool {
  const pools = wildCards ? wildPools : tamePools;
  const pool = pools.get(collection) ?? buildPool(collection, wildCards);
  pools.set(collection, pool);
  return pool;
}

/** The price of an offer that is too hard for this moderator, or too much for this table. */
export function misfitOf(offer: Offer, level: number, playerCount: number): number {
  const levelsOver = Math.max(0, offer.level - level);
  return (MISFIT_BY_LEVELS_OVER[levelsOver] ?? 0) + 3 * Math.max(0, offer.smallestTable - playerCount);
}
