// What can be told about roles before a game begins.
import { BUNDLED_ROLES, WEREWOLF_ID } from '../data/catalog';
import { QUICK_PACES } from '../data/houseRules';
import type { Role } from '../data/types';
import { copiesIn, unmetNeeds } from './deck/cards';
import { phraseOf } from './game/naming';
import { callTitle, eyesLine, wakeOrder, type RoleCall } from './game/night';
import type { Call, Power } from './game/powers';
import { signsOf } from './game/prompts/teaching';
import { DEFAULT_HOUSE_RULES, type HouseRules } from './game/record';
import type { Message } from './messages/message';
import { paragraph, phrase, type Phrase } from './messages/phrase';
import { drawOne, type Random } from './random';
import { RULEBOOK } from './rulebook';

/** A role's part in the night, for the role guide. */
export interface RoleScript {
  /** "With the pack every night" */
  wakes: Phrase;
  /** Its night calls, then what the board asks about it. `say` is null where no set words are read. */
  calls: { say: Phrase | null; signal: Phrase }[];
}

export interface NightOrderEntry {
  roleId: string;
  /** "Werewolves" */
  title: Phrase;
  firstNightOnly: boolean;
}

function callsOf(roles: readonly Role[]): RoleCall[] {
  return wakeOrder(roles, BUNDLED_ROLES, RULEBOOK, DEFAULT_HOUSE_RULES);
}

/** For messages that name this role and no player. */
function aboutRole(role: Role, message: Message): Phrase {
  return phraseOf({ roles: new Map([[role.id, role]]), state: { players: [] } }, message);
}

function powersOf(roles: readonly Role[]): Power[] {
  return roles.flatMap((role) => RULEBOOK.powersOf(role));
}

function isFirstNightOnly({ nights }: Call): boolean {
  return nights?.every((night) => night === 1) === true;
}

function whenCalled(powers: readonly Power[]): Phrase | null {
  const hunts = powers.find(({ call }) => call?.sharedAs);
  const pack = hunts ? (hunts.wakes ? 'packAtTimes' : 'pack') : 'alone';
  const own = powers.findLast(({ call }) => call && !call.sharedAs)?.call;
  if (own?.nights) return phrase(`wakes.${pack}.on`, { nights: own.nights });
  if (own) return phrase(`wakes.${pack}.always`);
  return pack === 'alone' ? null : phrase(`wakes.${pack}`);
}

function whenUncalled(role: Role): Phrase {
  if (powersOf([role]).some((power) => power.question ?? power.dayChoice)) return phrase('wakes.asked');
  return phrase(role.mechanisms.includes('convert') ? 'wakes.asHeir' : 'wakes.never');
}

export function roleScript(role: Role): RoleScript {
  const powers = powersOf([role]);
  const atNight = callsOf([role]).map((called) => ({
    say: paragraph(
      [eyesLine(called, 'open'), called.call.say, ...signsOf(called.call, called.call.choices)].flatMap(
        (line) => (line ? aboutRole(called.role, line) : []),
      ),
    ),
    signal: { key: called.call.hint },
  }));
  const asked = powers
    .flatMap(({ question }) => question ?? [])
    .map(({ address, guide }) => ({
      // The role's name stands in for the player's.
      say: address
        ? { key: address, args: { actor: phrase('grammar.bareRole', { role }) }, aloud: true as const }
        : null,
      signal: { key: guide, args: { role } },
    }));
  return { wakes: whenCalled(powers) ?? whenUncalled(role), calls: [...atNight, ...asked] };
}

export function nightOrder(roles: readonly Role[]): NightOrderEntry[] {
  return callsOf(roles).map((called) => ({
    roleId: called.role.id,
    title: aboutRole(called.role, callTitle(called)),
    firstNightOnly: isFirstNightOnly(called.call),
  }));
}

/** The house rules that change a game with these roles. */
export function houseRulesFor(roles: readonly Role[]): (keyof HouseRules)[] {
  const own = powersOf(roles).flatMap((power) => power.houseRule ?? []);
  const pace = QUICK_PACES.some((count) => roles.length > count) ? (['doubleUntil'] as const) : [];
  return ['firstNightKill', ...[...new Set(own)].sort(), 'reveal', 'voting', ...pace, 'callDeadRoles'];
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
