// From what a player was shown to how likely each other player is to be a wolf.
import { roleOf, type RoleIndex } from '../../data/catalog';
import type { Role } from '../../data/types';
import { isPlain } from '../deck/cards';
import type { PlayerId } from '../game/record';
import type { Signal } from '../game/signals';
import { memoized } from '../memo';
import type { PlayerView } from '../view/types';
import { isBurden, isFoe } from './cards';

export type Clue =
  | { kind: 'card'; players: readonly PlayerId[]; role: Role }
  /** The wolves to expect among them. Unless it is `exact`, there may be more. */
  | { kind: 'group'; players: readonly PlayerId[]; wolves: number; exact: boolean }
  | { kind: 'pair'; players: readonly PlayerId[]; sameSide: boolean };

/** What everyone at the table knows. */
export interface CommonKnowledge {
  roles: RoleIndex;
  deck: readonly Role[];
  /** The wolves and vampires in it. */
  hunters: number;
  /** Clockwise. */
  living: readonly PlayerId[];
  /** What players have said, and the moderator has announced. */
  said: Clue[];
  /** What the cards of the dead showed. */
  graves: readonly Clue[];
}

export interface Beliefs {
  /** By player, the chance of a wolf; `TRUSTED` for a known village card. */
  suspicion: number[];
  cards: (Role | undefined)[];
}

export const TRUSTED = -1;
/** The most that reasoning can give. Only a wolf who was seen stands higher. */
export const CERTAIN = 0.99;
const FIRST_TO_GO = 2;
/** Of those who wake at night, about this share are wolves. */
const WOLVES_AMONG_WAKERS = 0.4;

export function group(players: readonly PlayerId[], wolves: number, exact = true): Clue {
  return { kind: 'group', players, wolves, exact };
}

function othersClockwise({ living }: CommonKnowledge, from: PlayerId): PlayerId[] {
  const seat = living.indexOf(from);
  return [...living.slice(seat + 1), ...living.slice(0, seat)];
}

function neighborsOf(table: CommonKnowledge, player: PlayerId): PlayerId[] {
  return othersClockwise(table, player).filter((_, place, all) => place === 0 || place === all.length - 1);
}

/** The card that a role's call is about is the one that the role needs in the deck. */
function soughtAt({ roles }: CommonKnowledge, roleId: string | null): Role | undefined {
  const needed = roleId && roleOf(roles, roleId).needs.find((need) => need.roleId)?.roleId;
  return needed ? roleOf(roles, needed) : undefined;
}

function holdersOf(players: readonly PlayerId[], role: Role | undefined): Clue[] {
  return role ? [{ kind: 'card', players, role }] : [];
}

function answerClues(
  table: CommonKnowledge,
  self: PlayerId,
  { topic, about, yes }: Extract<Signal, { kind: 'yesOrNo' }>,
  roleId: string | null,
): Clue[] {
  switch (topic) {
    case 'wolf':
      return [group(about, Number(yes), !yes)];
    case 'sameTeam':
      return [{ kind: 'pair', players: about, sameSide: yes }];
    case 'special': {
      const fitting = table.deck.filter((role) => isPlain(role) !== yes);
      return [group(about, fitting.filter(isFoe).length / Math.max(1, fitting.length))];
    }
    case 'neighborWoke':
      return [group(neighborsOf(table, self), yes ? WOLVES_AMONG_WAKERS : 0, !yes)];
    case 'wolfBesideSeer': {
      const sought = soughtAt(table, roleId);
      const holder = table.said.findLast((clue) => clue.kind === 'card' && clue.role === sought)?.players[0];
      const known = holder !== undefined && table.living.includes(holder);
      return known ? [group(neighborsOf(table, holder), Number(yes), !yes)] : [];
    }
    default:
      return yes ? holdersOf(about, soughtAt(table, roleId)) : [];
  }
}

/** What a player makes of one thing that they were shown. */
export function cluesIn(
  table: CommonKnowledge,
  self: PlayerId,
  { signal, roleId }: PlayerView['told'][number],
): Clue[] {
  switch (signal.kind) {
    case 'yesOrNo':
      return answerClues(table, self, signal, roleId);
    case 'role':
      return signal.about === self ? [] : holdersOf([signal.about], table.roles.get(signal.roleId));
    case 'everyRole':
      return signal.cards.flatMap((card) => holdersOf([card.player], table.roles.get(card.roleId)));
    case 'numbers': {
      const others = othersClockwise(table, self);
      const cut = others.indexOf(signal.lastOnLeft) + 1;
      return [group(others.slice(0, cut), signal.left), group(others.slice(cut), signal.right)];
    }
    case 'players': {
      const { topic, players } = signal;
      if (topic === 'wolves' || topic === 'oneWolf') return [group(players, players.length)];
      if (topic === 'villagers' || topic === 'attacked' || topic === 'packVictims')
        return [group(players, 0)];
      return topic === 'checked' ? [] : holdersOf(players, soughtAt(table, roleId));
    }
    default:
      return [];
  }
}

function standingOf(role: Role): number {
  if (isFoe(role)) return 1;
  if (isBurden(role)) return FIRST_TO_GO;
  return role.team === 'village' ? TRUSTED : 0;
}

const standings = new WeakMap<Role, number>();
const UNKNOWN = 9;

/** What follows for certain, a later clue overruling an earlier one. It gives back the clues that leave doubt. */
function applyCertainties(clues: readonly Clue[], { suspicion, cards }: Beliefs): Clue[] {
  const doubtful: Clue[] = [];
  for (const clue of clues) {
    if (clue.kind === 'card') {
      const standing = memoized(standings, clue.role, () => standingOf(clue.role));
      for (const player of clue.players) {
        suspicion[player] = standing;
        cards[player] = clue.role;
      }
    } else if (clue.kind === 'group' && (clue.wolves === 0 || clue.wolves === clue.players.length)) {
      for (const player of clue.players)
        suspicion[player] = clue.wolves > 0 ? 1 : Math.min(0, suspicion[player]!);
    } else {
      doubtful.push(clue);
    }
  }
  if (doubtful.length === 0) return doubtful;
  // Forwards and back, so that a chain of comparisons can be read from either end.
  for (const clue of [...doubtful, ...[...doubtful].reverse()]) {
    const known = clue.players.find((player) => suspicion[player] !== UNKNOWN);
    const other = clue.players.find((player) => suspicion[player] === UNKNOWN);
    if (clue.kind === 'pair' && known !== undefined && other !== undefined)
      suspicion[other] = Number((suspicion[known] === 1) === clue.sameSide);
  }
  return doubtful;
}

function chanceBy(clue: Clue, found: number, strangers: number, prior: number): number {
  if (clue.kind === 'pair') return clue.sameSide ? prior ** 2 / (prior ** 2 + (1 - prior) ** 2) : 0.5;
  if (clue.kind === 'card') return prior;
  const share = Math.max(0, clue.wolves - found) / strangers;
  return clue.exact ? share : prior + (1 - prior) * share;
}

/** What the table believes, or a player who has these clues of their `own` besides. */
export function beliefsOf(table: CommonKnowledge, own: readonly Clue[] = []): Beliefs {
  const settled = table.deck.map(() => UNKNOWN);
  const cards: Beliefs['cards'] = table.deck.map(() => undefined);
  const doubtful = applyCertainties([...table.said, ...own, ...table.graves], { suspicion: settled, cards });

  let hidden = table.hunters;
  let strangers = 0;
  for (const standing of settled) {
    if (standing === 1) hidden -= 1;
    if (standing === UNKNOWN) strangers += 1;
  }
  const prior = Math.min(CERTAIN, Math.max(0, hidden) / Math.max(1, strangers));
  const suspicion = settled.map((standing) => (standing === UNKNOWN ? prior : standing));
  for (const clue of doubtful) {
    const open = clue.players.filter((player) => settled[player] === UNKNOWN);
    const found = clue.players.filter((player) => settled[player] === 1).length;
    for (const player of open)
      suspicion[player] = Math.min(CERTAIN, chanceBy(clue, found, open.length, prior));
  }
  return { suspicion, cards };
}
