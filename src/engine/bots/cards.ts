// What a bot reads off a card: its team, its weight and its mechanisms, and never its name.
import type { Role } from '../../data/types';
import type { Choice } from '../game/powers';
import { isThreat } from '../game/winning';
import { memoized } from '../memo';
import { mechanismsOf } from '../roleMechanisms';
import { RULEBOOK } from '../rulebook';

/** Bots all vote alike, never slip up, and lose nothing by keeping quiet. */
const IDLE = ['vote', 'table-rule', 'silence'];
/** Outside the village and the pack, knowledge is only good for a bluff. */
const KNOWLEDGE = ['learn', 'inspect'];

const choices = new WeakMap<Role, Choice[]>();

export function choicesOf(role: Role): Choice[] {
  return memoized(choices, role, () =>
    RULEBOOK.powersOf(role).flatMap(
      ({ call, question, dayChoice }) => call?.choices ?? question?.choices ?? dayChoice ?? [],
    ),
  );
}

export function isFoe(role: Role): boolean {
  return isThreat(role) || (role.team === 'neutral' && role.ability === 'kill');
}

/** A village card that spoils the village's win by living to see it. */
export function isBurden(role: Role): boolean {
  return role.team === 'village' && RULEBOOK.powersOf(role).some((power) => power.amend);
}

/** Whether a suspect who holds this card has anything to claim. */
export function hasPower(role: Role): boolean {
  if (isBurden(role)) return false;
  return (
    role.ability === 'inspect' || RULEBOOK.powersOf(role).some((power) => power.question ?? !power.innate)
  );
}

/** What the wolves gain by this card's death, where a stranger's is worth 0. */
export function threatOf(role: Role): number {
  if (mechanismsOf(role).includes('death-trigger')) return role.weight < 0 && role.lengthEffect >= 0 ? 1 : -3;
  const keepsLooking = role.ability === 'inspect' && !role.firstNightOnly;
  return Math.max(1, role.weight) + (keepsLooking ? 5 : 0);
}

/** Whether the card leaves a mark that an accusation sets off. */
export function feedsOnAccusations(role: Role): boolean {
  return choicesOf(role).some(({ leaves }) => leaves?.accusation);
}

/** False for a card whose power does its work in ways that bots don't play. */
export function canJudge(role: Role): boolean {
  const mechanisms = mechanismsOf(role);
  const outsider = role.wolf ? ['attack', 'reveal'] : KNOWLEDGE;
  const unplayed = [...IDLE, 'seating', ...(role.team === 'village' ? [] : outsider)];
  const own = mechanisms.filter((mechanism) => !role.wolf || mechanism !== 'attack');
  if (role.custom) return role.custom.power !== 'mark' && (own.length > 0 || role.custom.wakes === 'never');
  if (own.includes('timer')) return false;
  // Only a table that reads faces can tell who wants to be voted out.
  if (own.includes('solo-win') && own.includes('death-trigger')) return false;
  return own.length === 0 || !own.every((mechanism) => unplayed.includes(mechanism));
}
