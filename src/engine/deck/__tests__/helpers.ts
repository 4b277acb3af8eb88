import { indexRoles } from '../../../data/catalog';
import { offeredRoles } from '../../catalog';
import { inEnglish } from '../../messages/render';
import { seededRandom } from '../../random';
import { generateDeck } from '..';

export const owning = (setIds, box = {}, customRoles = []) => ({
  index: indexRoles(customRoles),
  offered: offeredRoles(setIds, customRoles),
  box,
});

export const BASE = owning(['base']);
export const EXTREME = owning(['extreme']);
export const EVERYTHING = owning(['crowdfunded']);

export const asking = (changes) => ({
  playerCount: 12,
  targetBalance: 0,
  length: 'medium',
  difficulty: 'medium',
  information: 'normal',
  requiredRoleIds: [],
  wildCards: false,
  ...changes,
});

/** An answer with its error and its warning in English. */
export const worded = (answer) =>
  Object.fromEntries(
    Object.entries(answer).map(([name, value]) => [name, value?.key ? inEnglish(value) : value]),
  );

export const generate = (changes, collection = BASE, seed = 1, seen = []) =>
  worded(generateDeck(asking(changes), collection, seededRandom(seed), seen));

export const NEVER = { suggest: false, owned: null };
export const only = (owned) => ({ suggest: true, owned });

/** "werewolf*2 seer" as role ids. */
export const cards = (text) =>
  text.split(' ').flatMap((part) => Array(Number(part.split('*')[1] ?? 1)).fill(part.split('*')[0]));

export const times = (count, make) => Array.from({ length: count }, (_, place) => make(place));

export const mean = (numbers) => numbers.reduce((sum, number) => sum + number, 0) / numbers.length;
