import { ROLES, type RoleIndex } from '../../data/catalog';
import type { Role } from '../../data/types';
import { memoized } from '../memo';
import { phrase, type Phrase } from '../messages/phrase';
import { countCards } from './cards';

/** What "My box" says of one role. A null `owned` means as many cards as it takes. */
export interface BoxLimit {
  suggest: boolean;
  owned: number | null;
}

export const MOST_OWNED = 99;

/** By role id. A role that is left out has no limit. */
export type Box = Readonly<Record<string, BoxLimit | undefined>>;

/** The cards that a moderator can build from. */
export interface Collection {
  index: RoleIndex;
  /** The roles of the owned sets, and the moderator's own. */
  offered: readonly Role[];
  box: Box;
}

const boxless = new WeakMap<Collection, Collection>();

/** For a game with no cards: every role, as often as its rules allow. Those that are never wanted stay so. */
export function withoutBox(collection: Collection): Collection {
  return memoized(boxless, collection, () => ({
    index: collection.index,
    offered: [...ROLES, ...collection.offered.filter((role) => role.custom)],
    box: Object.fromEntries(
      Object.entries(collection.box).map(([id, limit]) => [id, limit && { ...limit, owned: null }]),
    ),
  }));
}

/** Best first. An unwanted card is owned, and joins a deck only when the moderator asks for it. */
export const BOX_STANDINGS = ['available', 'unwanted', 'lacking'] as const;
export type BoxStanding = (typeof BOX_STANDINGS)[number];

export function copiesOwned(role: Role, box: Box): number {
  return Math.min(role.maxCopies, box[role.id]?.owned ?? Infinity);
}

export function copiesToSuggest(role: Role, box: Box): number {
  return box[role.id]?.suggest === false ? 0 : copiesOwned(role, box);
}

/** A deleted custom role is no longer offered, but its card is still there for the decks that hold it. */
function isInSets(role: Role, { offered }: Collection): boolean {
  return role.custom !== undefined || offered.includes(role);
}

/** How the card sets and My box stand to a deck with this many copies of a role. */
export function boxStanding(role: Role, copies: number, collection: Collection): BoxStanding {
  if (copies > copiesOwned(role, collection.box) || !isInSets(role, collection)) return 'lacking';
  return copies > copiesToSuggest(role, collection.box) ? 'unwanted' : 'available';
}

/** A sentence for each role that the moderator has too few cards of to deal this deck. */
export function lackingCards(roleIds: readonly string[], collection: Collection): Phrase[] {
  return countCards(roleIds, collection.index)
    .filter(({ role, count }) => boxStanding(role, count, collection) === 'lacking')
    .map(({ role, count }) =>
      isInSets(role, collection)
        ? phrase('decks.boxLacks', { role, count, owned: copiesOwned(role, collection.box) })
        : phrase('decks.notInSets', { role }),
    );
}

/** Allies, solo roles and vampires: they fill a free slot only when asked for. */
export function isWildCard(role: Role): boolean {
  return role.team !== (role.wolf ? 'werewolf' : 'village');
}
