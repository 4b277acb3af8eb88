// What a stored value must look like to be let back into the app.
import * as v from 'valibot';
import { ABILITIES, CUSTOM_POWERS, CUSTOM_WAKINGS, DIFFICULTIES, TEAMS, type Role } from '../../data/types';
import { DEFAULT_HOUSE_RULES, type Draft, type GameSetup, type HouseRules } from '../../engine/game/record';
import type { Shelf, Shelves } from './types';

export type Schema<T> = v.GenericSchema<unknown, T>;

export function json<T>(schema: Schema<T>): Schema<T> {
  return v.pipe(v.string(), v.parseJson(), schema);
}

export const whole = v.pipe(v.number(), v.integer());
export const strings = v.array(v.string());
export const optionalText = v.nullable(v.string());
export const timestamp = v.pipe(v.string(), v.isoTimestamp());
export const PhaseSchema = v.picklist(['setup', 'night', 'dawn', 'day', 'over']);
export const WinnerSchema = v.picklist(['village', 'werewolf', 'vampire', 'lovers', 'solo', 'nobody']);

export const HouseRulesSchema: Schema<HouseRules> = v.object({
  firstNightKill: v.fallback(v.boolean(), DEFAULT_HOUSE_RULES.firstNightKill),
  witchUses: v.fallback(v.picklist(['one', 'one-each']), DEFAULT_HOUSE_RULES.witchUses),
  guardSelf: v.fallback(v.boolean(), DEFAULT_HOUSE_RULES.guardSelf),
  tannerEndsGame: v.fallback(v.boolean(), DEFAULT_HOUSE_RULES.tannerEndsGame),
  reveal: v.fallback(v.picklist(['role', 'team', 'none']), DEFAULT_HOUSE_RULES.reveal),
  callDeadRoles: v.fallback(v.boolean(), DEFAULT_HOUSE_RULES.callDeadRoles),
});

const RoleSchema: Schema<Role> = v.looseObject({
  id: v.string(),
  name: v.string(),
  team: v.picklist(TEAMS),
  weight: whole,
  nightOrder: v.nullable(v.number()),
  firstNightOnly: v.boolean(),
  ability: v.picklist(ABILITIES),
  setIds: strings,
  description: v.string(),
  icon: v.string(),
  wolf: v.boolean(),
  maxCopies: whole,
  needs: v.array(v.object({ roleId: optionalText, count: whole })),
  difficulty: v.picklist(DIFFICULTIES),
  lengthEffect: v.number(),
  mechanisms: strings,
  automation: v.picklist(['full', 'observed', 'reminder']),
  custom: v.optional(
    v.object({ power: v.picklist(CUSTOM_POWERS), wakes: v.picklist(CUSTOM_WAKINGS), words: v.string() }),
  ),
});

const table = {
  deckId: optionalText,
  deckName: optionalText,
  mode: v.picklist(['quick', 'scan', 'rollCall']),
  roleIds: strings,
  seats: v.array(
    v.object({ name: v.string(), roleId: optionalText, photoId: optionalText, cardCode: optionalText }),
  ),
  seed: whole,
};

export const GameSetupSchema: Schema<GameSetup> = v.looseObject({
  ...table,
  id: v.string(),
  spareRoleId: optionalText,
  customRoles: v.array(RoleSchema),
  rules: HouseRulesSchema,
  startedAt: v.string(),
});

export const DraftSchema: Schema<Draft> = v.object({
  optionId: optionalText,
  seats: v.array(whole),
  hands: whole,
});

export const SHELF_SCHEMAS: { [S in Shelf]: Schema<Shelves[S]> } = {
  box: json(v.object({ suggest: v.boolean(), owned: v.nullable(v.pipe(whole, v.minValue(0))) })),
  customRoles: json(v.object({ role: RoleSchema, retired: v.boolean() })),
  taughtCards: json(v.string()),
  pastNames: json(strings),
  seating: json(
    v.pipe(
      v.object({ ...table, rematch: v.boolean(), firstRoleIds: strings, pulled: strings }),
      v.check((seating) => seating.seats.length === seating.roleIds.length),
    ),
  ),
  reported: json(v.literal(true)),
};
