import * as v from 'valibot';
import { BUNDLED_ROLES, MAX_PLAYERS } from '../../../data/catalog';
import {
  ABILITIES,
  CUSTOM_POWERS,
  CUSTOM_WAKINGS,
  DIFFICULTIES,
  TEAMS,
  type Role,
} from '../../../data/types';
import { buildCustomRole, MAX_ROLE_WEIGHT } from '../../../engine/catalog';
import { strings, typedName, typedText, wholeBetween, type Schema } from './common';

const bundledRoleId = v.pipe(
  v.string(),
  v.check((id) => BUNDLED_ROLES.has(id)),
);
const cardCount = wholeBetween(1, MAX_PLAYERS);

/** What a moderator chooses for a role of their own. */
const CHOICES = {
  id: v.pipe(v.string(), v.nonEmpty()),
  name: typedName,
  icon: v.pipe(v.string(), v.nonEmpty()),
  team: v.picklist(TEAMS),
  wolf: v.boolean(),
  weight: wholeBetween(-MAX_ROLE_WEIGHT, MAX_ROLE_WEIGHT),
  custom: v.object({ power: v.picklist(CUSTOM_POWERS), wakes: v.picklist(CUSTOM_WAKINGS), words: typedText }),
};

/** The rest of a custom role follows from the choices, so it is worked out afresh and can't be damaged. */
export const CustomRoleSchema: Schema<Role> = v.pipe(
  v.object(CHOICES),
  v.check(({ id }) => !BUNDLED_ROLES.has(id)),
  v.transform(({ id, wolf, custom, ...form }) => buildCustomRole(id, { ...form, ...custom, hunts: wolf })),
);

/** The copy of a role that a game or a set-up keeps, which must stay as it was dealt. */
export const RoleSchema: Schema<Role> = v.looseObject({
  ...CHOICES,
  custom: v.optional(CHOICES.custom),
  nightOrder: v.nullable(v.pipe(v.number(), v.minValue(0))),
  firstNightOnly: v.boolean(),
  ability: v.picklist(ABILITIES),
  setIds: strings,
  description: v.string(),
  maxCopies: cardCount,
  needs: v.array(v.object({ roleId: v.nullable(bundledRoleId), count: cardCount })),
  difficulty: v.picklist(DIFFICULTIES),
  lengthEffect: v.number(),
  mechanisms: strings,
  automation: v.picklist(['full', 'observed', 'reminder']),
});
