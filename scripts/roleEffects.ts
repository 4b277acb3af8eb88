// npm run -s odds:roles -- [games]: what each role does to the village's share, beside its printed weight.
import { BUNDLED_ROLES, ROLES, SEER_ID, VILLAGER_ID, WEREWOLF_ID } from '../src/data/catalog';
import { canJudge, simulateGames, winShares } from '../src/engine/bots';
import { isPlain, signed } from '../src/engine/deck';
import { plainCardFor } from '../src/engine/deck/cards';
import { DEFAULT_HOUSE_RULES } from '../src/engine/game/record';
import { wholeNumber } from './commandLine';

const games = wholeNumber(process.argv[2] ?? '1000', 'games', 100_000);
const PLAIN_DECK = [SEER_ID, WEREWOLF_ID, WEREWOLF_ID, ...Array<string>(8).fill(VILLAGER_ID)];

/** At eleven players and at twelve, since one more death helps at one and harms at the other. */
function villageShare(roleIds: readonly string[], count: number): number {
  const played = [roleIds, [...roleIds, VILLAGER_ID]].flatMap((cards) =>
    simulateGames({ roleIds: cards, index: BUNDLED_ROLES, rules: DEFAULT_HOUSE_RULES }, count / 2),
  );
  return 100 * winShares(played).village;
}

/** Ties share the mean of their places. */
function ranksOf(values: readonly number[]): number[] {
  return values.map((value) => values.reduce((sum, other) => sum + Math.sign(value - other), 0) / 2);
}

function dot(a: readonly number[], b: readonly number[]): number {
  return a.reduce((sum, value, place) => sum + value * b[place]!, 0);
}

const plainShare = villageShare(PLAIN_DECK, 8 * games);
const effects = ROLES.filter((role) => !isPlain(role) && canJudge(role)).map((role) => {
  const plain = plainCardFor(role);
  const points =
    role.id === SEER_ID
      ? plainShare - villageShare(PLAIN_DECK.with(0, plain.id), games)
      : villageShare(PLAIN_DECK.with(PLAIN_DECK.indexOf(plain.id), role.id), games) - plainShare;
  return { name: role.name, weight: role.weight - plain.weight, points };
});
const byWeight = ranksOf(effects.map(({ weight }) => weight));
const byEffect = ranksOf(effects.map(({ points }) => points));

console.log('Role\tWeight over its plain card\tVillage’s share, in points\tPlaces higher than by weight');
effects
  .map((effect, place) => ({ ...effect, moved: byEffect[place]! - byWeight[place]! }))
  .sort((a, b) => b.moved - a.moved)
  .forEach(({ name, weight, points, moved }) =>
    console.log([name, ...[weight, points, moved].map((value) => signed(Math.round(value)))].join('\t')),
  );
const correlation = dot(byWeight, byEffect) / Math.sqrt(dot(byWeight, byWeight) * dot(byEffect, byEffect));
console.log(`Spearman’s correlation over ${effects.length} roles: ${correlation.toFixed(2)}`);
console.log(
  `Not judged: ${ROLES.filter((role) => !canJudge(role))
    .map(({ name }) => name)
    .join(', ')}`,
);
