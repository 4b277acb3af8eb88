import type { Role } from '../data/types';
import type { Power, Rulebook } from './game/powers';
import * as marks from './marks';
import { customPowers } from './mechanisms/custom';
import { memoized } from './memo';
import * as roleFiles from './roles';

const bundled = new Map(Object.values(roleFiles).map(({ id, powers }) => [id, powers]));
const custom = new WeakMap<Role, Power[]>();

/** Every role's powers and every kind of mark: all that the core is told about roles. */
export const RULEBOOK: Rulebook = {
  powersOf(role) {
    const rules = role.custom;
    return rules ? memoized(custom, role, () => customPowers(role, rules)) : (bundled.get(role.id) ?? []);
  },
  marks: new Map(Object.values(marks).map((rule) => [rule.kind, rule])),
};
