import {
  BUNDLED_ROLES,
  indexRoles,
  roleOf,
  SEER_ID,
  VILLAGER_ID,
  WEREWOLF_ID,
  type RoleIndex,
} from '../../data/catalog';
import type { GameSetup, RecordedSetup } from './record';
import { cardOf, castOf } from './state';

/** A roll call gives a Villager to whoever is left, and the rules of other cards hand out the other two. */
const ALWAYS_AT_HAND = [VILLAGER_ID, WEREWOLF_ID, SEER_ID];

function catalogOf({ customRoles }: GameSetup): RoleIndex {
  return customRoles.length > 0 ? indexRoles(customRoles) : BUNDLED_ROLES;
}

export function recordDeal(setup: GameSetup): RecordedSetup {
  const catalog = catalogOf(setup);
  const ids = new Set([...castOf(setup), ...ALWAYS_AT_HAND]);
  return { ...setup, deal: [...ids].map((id) => cardOf(roleOf(catalog, id))) };
}

/** The roles as this game knows them: where the catalog has changed since the deal, the deal stands. */
export function rolesAsDealt(setup: RecordedSetup): RoleIndex {
  const catalog = catalogOf(setup);
  const changed = setup.deal.flatMap(({ roleId, team, wolf }) => {
    const role = roleOf(catalog, roleId);
    return role.team === team && role.wolf === wolf ? [] : { ...role, team, wolf };
  });
  return changed.length > 0 ? indexRoles([...setup.customRoles, ...changed]) : catalog;
}
