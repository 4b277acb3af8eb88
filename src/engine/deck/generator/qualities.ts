// What makes a deck play well, as gauges that each have a span to stay in.
import { BUNDLED_ROLES, roleOf, SEER_ID, WEREWOLF_ID } from '../../../data/catalog';
import { FAVORITE_IDS } from '../../../data/decks';
import type { Difficulty, GameLength, Information, Role } from '../../../data/types';
import { sumOf } from '../../lists';
import { mechanismsOf } from '../../roleMechanisms';
import { isPlain, wolvesIn } from '../cards';
import { isWildCard } from '../collection';
import type { DeckRequest } from '../request';

/** What a deck can have too much or too little of. */
const QUALITIES = [
  'specials',
  'villagersLost',
  'specialWolves',
  'wildCards',
  'favorites',
  'calls',
  'information',
  'pace',
  'haste',
] as const;
type Quality = (typeof QUALITIES)[number];

/** What several roles should not all do in one deck. All but the first are mechanisms. */
const JOBS = [
  'handicap',
  'attack',
  'extra-kill',
  'protect',
  'redirect',
  'delay',
  'block',
  'link',
  'death-trigger',
  'inspect',
  'learn',
  'disguise',
  'reveal',
  'convert',
  'vote',
  'silence',
  'solo-win',
  'timer',
];
const INFORMING = ['inspect', 'learn', 'reveal'];

type Span = readonly [low: number, high: number];

/** A good deck keeps each gauge within its span, and pays `price` for each unit outside it. */
export interface Gauge {
  low: number;
  high: number;
  price: number;
}

/** What some cards add to the gauge at one place of `gaugesFor`. */
export interface Load {
  place: number;
  amount: number;
}

const SPECIALS_PER_PLAYER: Record<Difficulty, Span> = {
  easy: [0.2, 0.34],
  medium: [0.25, 0.42],
  hard: [0.33, 0.5],
};
const CALLS_AT_TWELVE: Record<Difficulty, Span> = { easy: [0, 2], medium: [2, 3.5], hard: [3.5, 5] };
const PACE_AT_TWELVE: Record<GameLength, Span> = {
  short: [-Infinity, -3],
  medium: [-1, -1],
  long: [1.5, Infinity],
};
/** The weight of the cards that inform the village. The Seer alone is 7. */
const INFORMATION: Record<Information, (wolves: number) => Gauge> = {
  low: (wolves) => gauge([0, Math.max(7, 1.5 * wolves)], 3),
  normal: (wolves) => gauge([2.25 * wolves, 5 + 2.5 * wolves], 0.75),
  high: (wolves) => gauge([7 + 2.5 * wolves, Infinity], 5),
};
const PACK_ORDER = roleOf(BUNDLED_ROLES, WEREWOLF_ID).nightOrder;

export function informs(role: Role): boolean {
  return role.team === 'village' && mechanismsOf(role).some((mechanism) => INFORMING.includes(mechanism));
}

/** A villager whose card harms the village. */
function isHandicap(role: Role): boolean {
  return role.team === 'village' && role.weight < 0;
}

function callsOf(role: Role): number {
  if (role.nightOrder === null || role.nightOrder === PACK_ORDER) return 0;
  return role.firstNightOnly ? 0.5 : 1;
}

function votesAgainstVillage({ wolf, team }: Role): boolean {
  return !wolf && (team === 'werewolf' || team === 'vampire');
}

function doesJob(role: Role, job: string): boolean {
  if (job === 'handicap') return isHandicap(role);
  // The Seer's check and the pack's attack are in every game.
  if (role.id === SEER_ID || (role.wolf && job === 'attack')) return false;
  return mechanismsOf(role).includes(job);
}

/** The most deaths that a card can add to the pack's first. */
export function firstNightDeathsOf(role: Role): number {
  const has = (mechanism: string): boolean => mechanismsOf(role).includes(mechanism);
  const isDeadly = role.wolf
    ? has('link') || (has('extra-kill') && !has('death-trigger'))
    : has('attack') || has('link') || (has('death-trigger') && !has('vote') && role.lengthEffect < -1);
  return isDeadly ? Math.max(1, -role.lengthEffect) : 0;
}

/** How many could die on night 1, besides the pack's victim, with the game still on. */
export function deathsToSpare(players: number, wolves: number): number {
  return players - 2 * wolves - 2;
}

export function canEndOnFirstNight(cards: readonly Role[]): boolean {
  const deaths = sumOf([...new Set(cards)], firstNightDeathsOf);
  return deaths > deathsToSpare(cards.length, wolvesIn(cards));
}

export function loadsOf(role: Role, copies: number): Load[] {
  if (isPlain(role)) return [];
  const amounts: Record<Quality, number> = {
    specials: role.wolf ? 0 : copies,
    villagersLost: role.wolf ? 0 : copies,
    specialWolves: role.wolf ? copies : 0,
    wildCards: isWildCard(role) ? copies : 0,
    favorites: Number(role.weight > 0 && FAVORITE_IDS.includes(role.id)),
    calls: callsOf(role),
    information: informs(role) ? role.weight * copies : 0,
    pace: role.lengthEffect,
    // A vote for the other side is worth two deaths.
    haste: Math.max(0, -role.lengthEffect) + (votesAgainstVillage(role) ? 2 * copies : 0),
  };
  return [...QUALITIES.map((quality) => amounts[quality]), ...JOBS.map((job) => Number(doesJob(role, job)))]
    .map((amount, place) => ({ place, amount }))
    .filter(({ amount }) => amount !== 0);
}

/** Where an open span ends, since a cost is worked out from the distances to both ends. */
export const OPEN_END = 1000;

function gauge([low, high]: Span, price: number, scale = 1): Gauge {
  return {
    low: Math.max(-OPEN_END, Math.floor(low * scale * 2) / 2),
    high: Math.min(OPEN_END, Math.ceil(high * scale)),
    price,
  };
}

export function gaugesFor(
  { playerCount, length, difficulty, information, wildCards }: DeckRequest,
  wolves: number,
): Gauge[] {
  const tableSize = (playerCount + 6) / 18;
  const gauges: Record<Quality, Gauge> = {
    specials: gauge(SPECIALS_PER_PLAYER[difficulty], Math.max(2, playerCount / 6), playerCount),
    villagersLost: gauge([0, playerCount - wolves - Math.ceil(playerCount / 4)], 35),
    specialWolves: gauge([0, SPECIALS_PER_PLAYER[difficulty][1]], 2, wolves),
    wildCards: gauge([wildCards ? 1 + Math.floor(playerCount / 20) : 0, playerCount / 9], 60),
    favorites: gauge([Math.min(information === 'high' ? 0 : 2, Math.floor(playerCount / 6)), Infinity], 7),
    calls: gauge(CALLS_AT_TWELVE[difficulty], 2, tableSize),
    information: INFORMATION[information](wolves),
    pace: gauge(PACE_AT_TWELVE[length], 5, tableSize),
    haste: gauge([0, Math.max(0, deathsToSpare(playerCount, wolves) - 1)], 6),
  };
  const perJob = gauge([0, playerCount / 14], 3);
  const perInformingJob = information === 'high' ? gauge([0, perJob.high], 0) : perJob;
  const all = QUALITIES.map((quality) => gauges[quality]);
  for (const job of JOBS) all.push(INFORMING.includes(job) ? perInformingJob : perJob);
  return all;
}
