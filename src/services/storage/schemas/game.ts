import * as v from 'valibot';
import {
  DEFAULT_HOUSE_RULES,
  type Draft,
  type GameSetup,
  type HouseRules,
} from '../../../engine/game/record';
import { optionalText, strings, whole, type Schema } from './common';
import { RoleSchema } from './role';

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

export const GameSetupSchema: Schema<GameSetup> = v.looseObject({
  deckId: optionalText,
  deckName: optionalText,
  mode: v.picklist(['quick', 'scan', 'rollCall']),
  roleIds: strings,
  seats: v.array(
    v.object({ name: v.string(), roleId: optionalText, photoId: optionalText, cardCode: optionalText }),
  ),
  seed: whole,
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
