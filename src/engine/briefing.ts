// What can be told about roles before a game begins.
import { BUNDLED_ROLES, WEREWOLF_ID } from '../data/catalog';
import type { Role } from '../data/types';
import { copiesIn, unmetNeeds } from './deck/cards';
import { scriptFor, type Step } from './game/night';
import { bareName, theRole } from './game/phrases';
import type { Call, Power } from './game/powers';
import { DEFAULT_HOUSE_RULES, type HouseRules } from './game/record';
import { drawOne, type Random } from './random';
import { RULEBOOK } from './rulebook';
import type { NightOrderEntry, RoleScript } from './view/types';
import { capitalized, listOf } from './wording';

function stepsOf(roles: readonly Role[]): Step[] {
  return scriptFor(roles, BUNDLED_ROLES, RULEBOOK, DEFAULT_HOUSE_RULES);
}

function powersOf(roles: readonly Role[]): Power[] {
  return roles.flatMap((role) => RULEBOOK.powersOf(role));
}

function isFirstNightOnly({ nights }: Call): boolean {
  return nights?.every((night) => night === 1) === true;
}

function whenCalled(powers: readonly Power[]): string {
  const pack = powers.find(({ call }) => call?.sharedAs);
  const own = powers.findLast(({ call }) => call && !call.sharedAs)?.call;
  const nights = own?.nights
    ? `on ${own.nights.length > 1 ? 'nights' : 'night'} ${listOf(own.nights.map(String))}`
    : 'every night';
  if (!pack) return own ? nights : '';
  return `with the pack ${pack.wakes ? 'on some nights' : 'every night'}${own ? `, and alone ${nights}` : ''}`;
}

function whenUncalled(role: Role): string {
  if (powersOf([role]).some((power) => power.question ?? power.dayChoice))
    return 'never called; the board asks when it matters';
  return role.mechanisms.includes('convert') ? 'only at the call of a role that it has taken over' : 'never';
}

export function roleScript(role: Role): RoleScript {
  const powers = powersOf([role]);
  const atNight = stepsOf([role]).map(({ title, call }) => ({
    say: `${title}, open your eyes. ${call.say}`.trim(),
    signal: call.hint,
  }));
  const asked = powers
    .flatMap(({ question }) => question ?? [])
    .map(({ sayTo, hint }) => ({
      say: sayTo?.(bareName(role)) ?? null,
      signal: `${capitalized(theRole(role))} ${hint}`,
    }));
  return { wakes: capitalized(whenCalled(powers) || whenUncalled(role)), calls: [...atNight, ...asked] };
}

export function nightOrder(roles: readonly Role[]): NightOrderEntry[] {
  return stepsOf(roles).map(({ role, title, call }) => ({
    roleId: role.id,
    title,
    firstNightOnly: isFirstNightOnly(call),
  }));
}

/** The house rules that change a game with these roles. */
export function houseRulesFor(roles: readonly Role[]): (keyof HouseRules)[] {
  const own = powersOf(roles).flatMap((power) => power.houseRule ?? []);
  return ['firstNightKill', ...[...new Set(own)].sort(), 'reveal', 'callDeadRoles'];
}

/** A card still has to be worth holding when it is first seen on night 3. */
function suitsLateStart(role: Role, deck: readonly Role[]): boolean {
  return (
    (role.team === 'village' || role.id === WEREWOLF_ID) &&
    !role.custom &&
    !role.firstNightOnly &&
    role.automation !== 'observed' &&
    !role.mechanisms.includes('table-rule') &&
    copiesIn(deck, role.id) < role.maxCopies &&
    unmetNeeds(role, deck).length === 0
  );
}

/** The card to set aside for a role that learns its true one later; null when the deck has no such role. */
export function drawSpareCard(
  deck: readonly Role[],
  offered: readonly Role[],
  random: Random,
): string | null {
  if (!powersOf(deck).some((power) => power.usesSpareCard)) return null;
  return (
    drawOne(
      offered.filter((role) => suitsLateStart(role, deck)),
      random,
    )?.id ?? null
  );
}
