import * as v from 'valibot';
import {
  ABILITIES,
  CUSTOM_POWERS,
  CUSTOM_WAKINGS,
  DIFFICULTIES,
  TEAMS,
  type Role,
} from '../../../data/types';
import { optionalText, strings, whole, type Schema } from './common';

export const RoleSchema: Schema<Role> = v.looseObject({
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
