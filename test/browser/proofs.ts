// The size and the seed of the long tests, and tables that between them hold every role.
import { ROLES, VILLAGER_ID, WEREWOLF_ID } from '../../src/data/catalog';
import type { Role } from '../../src/data/types';
import { drawSpareCard } from '../../src/engine';
import { seededRandom, shuffled } from '../../src/engine/random';
import { SEED } from './entropy';

export { sized } from '../sized';

/** Each part of a proof has dice of its own, so that it can be run alone. */
export const diceFor = (part: number) => seededRandom(SEED * 1000 + part);

export const numbered = (count: number) => Array.from({ length: count }, (_, at) => at + 1);

/** Every role, in groups of `size`. */
export function casts(size: number): Role[][] {
  const roles = shuffled(ROLES, diceFor(0));
  return numbered(Math.ceil(roles.length / size)).map((at) => roles.slice((at - 1) * size, at * size));
}

/** The cast in the first seats, then the cards that it needs, a Werewolf, and enough Villagers to last. */
export function tableFor(cast: Role[], spareVillagers = 4) {
  const roles = cast.map(({ id }) => id);
  for (const { roleId, count } of cast.flatMap(({ needs }) => needs)) {
    while (roleId && roles.filter((id) => id === roleId).length < count) roles.push(roleId);
  }
  const villagers = spareVillagers + cast.filter(({ wolf }) => wolf).length;
  return {
    roles: [...roles, WEREWOLF_ID, ...Array<string>(villagers).fill(VILLAGER_ID)],
    spareRoleId: drawSpareCard(cast, ROLES, diceFor(0)),
    rules: { tannerEndsGame: false },
  };
}
