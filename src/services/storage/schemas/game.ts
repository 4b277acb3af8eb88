import * as v from 'valibot';
import { MAX_PLAYERS, type RoleIndex } from '../../../data/catalog';
import {
  DEAL_MODES,
  DEFAULT_HOUSE_RULES,
  EMPTY_DRAFT,
  type GameEvent,
  type GameRecord,
  type HouseRules,
  type RecordedSetup,
} from '../../../engine';
import { memoized } from '../../../engine/memo';
import { castOf, rolesAsDealt } from '../../../engine/savedFormat';
import { MAX_CLOCK_MS } from '../../../engine/timer';
import { optionalText, strings, whole, wholeBetween, type Schema } from './common';
import { cardSchema, factSchema } from './fact';
import { RoleSchema } from './role';

export const PhaseSchema = v.picklist(['setup', 'night', 'dawn', 'day', 'over']);
export const WinnerSchema = v.picklist(['village', 'werewolf', 'vampire', 'lovers', 'solo', 'nobody']);

const RULE_VALUES: { [Rule in keyof HouseRules]: Schema<HouseRules[Rule]> } = {
  firstNightKill: v.boolean(),
  witchUses: v.picklist(['one', 'one-each']),
  guardSelf: v.boolean(),
  tannerEndsGame: v.boolean(),
  reveal: v.picklist(['role', 'team', 'none']),
  callDeadRoles: v.boolean(),
  doubleUntil: v.nullable(wholeBetween(0, MAX_PLAYERS)),
  voting: v.picklist(['majority', 'plurality']),
  witchSeesVictim: v.boolean(),
};

function rulesSchema(
  orDefault: (value: Schema<unknown>, usual: unknown) => Schema<unknown>,
): Schema<HouseRules> {
  const rules = Object.keys(RULE_VALUES) as (keyof HouseRules)[];
  const entries = rules.map((rule) => [rule, orDefault(RULE_VALUES[rule], DEFAULT_HOUSE_RULES[rule])]);
  return v.object(Object.fromEntries(entries) as typeof RULE_VALUES);
}

/** In the settings, a bad rule falls back to its default. */
export const HouseRulesSchema = rulesSchema((value, usual) => v.fallback(value, usual));

export const clockLength = wholeBetween(1000, 2 * MAX_CLOCK_MS);

export const TimePlanSchema = v.object({
  minutes: wholeBetween(1, Number.MAX_SAFE_INTEGER),
  dayMs: clockLength,
  nightMs: clockLength,
  defenseMs: clockLength,
});

const SetupSchema: Schema<RecordedSetup> = v.object({
  id: v.string(),
  deckId: optionalText,
  deckName: optionalText,
  mode: v.picklist(DEAL_MODES),
  roleIds: strings,
  spareRoleId: optionalText,
  customRoles: v.array(RoleSchema),
  // A game that is older than a rule was played by its default.
  rules: rulesSchema((value, usual) => v.optional(value, usual)),
  seats: v.array(
    v.object({
      name: v.string(),
      roleId: optionalText,
      photoId: optionalText,
      cardCode: optionalText,
      personId: v.exactOptional(optionalText),
    }),
  ),
  seed: whole,
  startedAt: v.string(),
  plan: v.exactOptional(TimePlanSchema),
  deal: v.array(cardSchema({ roleId: v.string() })),
  foundAwake: v.exactOptional(strings),
});

function newEventsSchema(players: number, roles: RoleIndex): Schema<GameEvent[]> {
  const player = wholeBetween(0, players - 1);
  const roleId = v.custom<string>((id) => roles.has(id as string));
  const event = v.object({
    seq: whole,
    actionId: whole,
    round: whole,
    phase: PhaseSchema,
    type: v.picklist(['wake', 'target', 'protect', 'inspect', 'eliminate', 'revive', 'ability', 'note']),
    actor: v.nullable(player),
    target: v.nullable(player),
    fact: factSchema({ player, roleId }, roles),
    createdAt: v.string(),
  });
  const isInOrder = (events: GameEvent[]): boolean =>
    events.every(
      ({ seq, actionId }, at) => seq === at && (actionId === at || actionId === events[at - 1]?.actionId),
    );
  return v.pipe(v.array(event), v.check(isInOrder));
}

const eventSchemas = new WeakMap<RoleIndex, Schema<GameEvent[]>[]>();

/** Making one costs more than checking a game with it. */
function eventsSchema(players: number, roles: RoleIndex): Schema<GameEvent[]> {
  const byPlayers = memoized(eventSchemas, roles, () => []);
  return (byPlayers[players] ??= newEventsSchema(players, roles));
}

const Outline = v.object({ setup: SetupSchema, events: v.array(v.any()), draft: v.unknown() });

/** A game from its stored JSON. Throws unless every player, role, mark, call and message that it names exists. */
export function parseGame(stored: unknown): GameRecord {
  const { setup, events, draft } = v.parse(Outline, stored);
  const roles = rolesAsDealt(setup);
  if (
    setup.seats.length !== setup.roleIds.length ||
    !castOf(setup).every((id) => setup.deal.some(({ roleId }) => roleId === id))
  ) {
    throw new Error('The deal does not match the deck');
  }
  const latecomers = events.filter((event) => event?.fact?.kind === 'joined').length;
  const players = setup.seats.length + latecomers;
  const taps = v.object({
    optionId: optionalText,
    players: v.array(wholeBetween(0, players - 1)),
    hands: wholeBetween(0, MAX_PLAYERS),
  });
  return {
    setup,
    events: v.parse(eventsSchema(players, roles), events, { abortEarly: true }),
    // Taps that were never confirmed are not worth a whole game.
    draft: v.parse(v.fallback(taps, EMPTY_DRAFT), draft),
  };
}
