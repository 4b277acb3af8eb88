// How good the search's decks are, and how much work they take, over a spread of requests.
import { BUNDLED_ROLES } from '../../../data/catalog';
import { sumOf } from '../../lists';
import { seededRandom } from '../../random';
import { countCards, rolesOf, wolvesIn } from '../cards';
import { estimatedLean, suitableLeans } from '../fairness';
import { gaugesFor, loadsOf } from '../generator/qualities';
import { bestDeck } from '../generator/search';
import { asking, BASE, cards, EVERYTHING, generate, mean, times } from './helpers';

const OWNED = { 'every set': EVERYTHING, 'the base set': BASE };

function flawsOf(roleIds, request) {
  const loads = countCards(roleIds, BUNDLED_ROLES).flatMap(({ role, count }) => loadsOf(role, count));
  const gauges = gaugesFor(request, wolvesIn(rolesOf(roleIds, BUNDLED_ROLES)));
  return sumOf([...gauges.entries()], ([at, { low, high, price }]) => {
    const level = sumOf(loads, ({ place, amount }) => (place === at ? amount : 0));
    return price * Math.max(0, low - level, level - high);
  });
}

function search(players, collection, seed) {
  const request = asking({
    playerCount: players + (seed % 4),
    targetBalance: [0, 0, 0, 3, -3][seed % 5],
    difficulty: cards('easy medium hard')[seed % 3],
    length: cards('short*3 medium*3 long*3')[seed % 9],
  });
  const random = seededRandom(seed);
  let draws = 0;
  const { roleIds, balance } = bestDeck(request, collection, (bound) => {
    draws += 1;
    return random(bound);
  });
  const { low, high } = suitableLeans(request.playerCount, request.targetBalance);
  const lean = estimatedLean(rolesOf(roleIds, BUNDLED_ROLES));
  const onTarget = balance === request.targetBalance && lean >= low && lean <= high;
  return { flaws: flawsOf(roleIds, request), draws, onTarget: Number(onTarget) };
}

// Each bound leaves room for other seeds: about 15% on the flaws, and 30% on the draws.
test.each([
  ['every set', 8, 0.97, 11.5, 800],
  ['every set', 14, 0.97, 12.5, 510],
  ['every set', 30, 0.97, 16, 87],
  ['the base set', 14, 0.62, 14.5, 1170],
  ['the base set', 30, 0.6, 30, 2400],
])(
  'with %s from %i players up, %d of the decks are fair and exact, with under %d flaws and %i random draws',
  (owned, players, share, flaws, draws) => {
    const found = times(180, (seed) => search(players, OWNED[owned], seed));
    const meanOf = (field) => mean(found.map((each) => each[field]));
    expect(meanOf('onTarget')).toBeGreaterThan(share);
    expect(meanOf('flaws')).toBeLessThan(flaws);
    expect(meanOf('draws')).toBeLessThan(draws);
  },
);

test.each([
  [{ playerCount: 9, length: 'short' }, 2],
  [{ playerCount: 16 }, 3],
  [{ playerCount: 26 }, 5],
  [{ playerCount: 28 }, 5],
])('most decks for %j have %i wolves', (request, wolves) => {
  const packs = times(20, (seed) =>
    wolvesIn(rolesOf(generate(request, EVERYTHING, seed).roleIds, BUNDLED_ROLES)),
  );
  expect(packs.filter((pack) => pack === wolves).length).toBeGreaterThan(12);
});
