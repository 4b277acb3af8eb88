// What a bot reads off a card: its team, its weight and its mechanisms, and never its name.
import type { Role } from '../../data/types';
import type { Choice } from '../game/powers';
import { memoized } from '../memo';
import { RULEBOOK } from '../rulebook';
import { mechanismsOf } from '../roleMechanisms';

/** These work through talk and clocks, which bots lack. */
const OUT_OF_REACH = ['silence', 'timer'];
/** Bots all vote alike, and never slip up. */
const IDLE = ['vote', 'table-rule'];
/** Outside the village and the pack, knowledge is only good for a bluff. */
const KNOWLEDGE = ['learn', 'inspect'];
/** These say when or where a power works, and not what it does. */
const QUALIFIERS = ['seating', 'death-trigger'];

const choices = new WeakMap<Role, Choice[]>();

export function choicesOf(role: Role): Choice[] {
  return memoized(choices, role, () =>
    RULEBOOK.powersOf(role).flatMap(
      ({ call, question, dayChoice }) => call?.choices ?? question?.choices ?? dayChoice ?? [],
    ),
  );
}

/** The village can't win while one of these lives. */
export function isHunter({ wolf, team }: Role): boolean {
  return wolf || team === 'vampire';
}

export function isFoe(role: Role): boolean {
  return isHunter(role) || (role.team === 'neutral' && role.ability === 'kill');
}

/** Whether a suspect who holds this card has anything to claim. */
export function hasPower(role: Role): boolean {
  return role.ability === 'inspect' || RULEBOOK.powersOf(role).some((power) => !power.innate);
}

/** What the wolves gain by this card's death, where a stranger's is worth 0. */
export function threatOf(role: Role): number {
  if (mechanismsOf(role).includes('death-trigger')) return -role.weight;
  const keepsLooking = role.ability === 'inspect' && !role.firstNightOnly;
  return Math.max(1, role.weight) + (keepsLooking ? 5 : 0);
}

/** Whether the card leaves a mark that an accusation sets off. */
export function feedsOnAccusations(role: Role): boolean {
  return choicesOf(role).some(({ leaves }) => leaves?.accusation);
}

/** False for a card whose power does its work in ways that bots don't play. */
export function canJudge(role: Role): boolean {
  const { mechanisms } = role;
  const outsider = role.wolf ? ['attack', 'reveal'] : KNOWLEDGE;
  const unplayed = [...IDLE, ...QUALIFIERS, ...(role.team === 'village' ? [] : outsider)];
  const own = mechanisms.filter((mechanism) => !role.wolf || mechanism !== 'attack');
  if (role.custom) return role.custom.power !== 'mark' && (own.length > 0 || role.custom.wakes === 'never');
  if (own.some((mechanism) => OUT_OF_REACH.includes(mechanism))) return false;
  return own.length === 0 || !own.every((mechanism) => unplayed.includes(mechanism));
}
