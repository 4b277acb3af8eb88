import { BUNDLED_ROLES } from '../../../data/catalog';
import { SMALLEST_TABLES } from '../../../data/decks';
import { READY_MADE_DECKS } from '../../../data/readyMadeDecks';
import {
  countCards,
  deckBalance,
  estimatedLean,
  evenOut,
  FAIR_LEAN,
  fitReadyMade,
  isPlain,
  refitDeck,
  rolesOf,
  withoutBox,
} from '..';
import { wolvesIn } from '../cards';
import { isWildCard } from '../collection';
import { nearestOffers } from '../generator/nearest';
import { outlinesFor } from '../generator/outlines';
import { fixedOffer, poolOf } from '../generator/pool';
import { gaugesFor, loadsOf } from '../generator/qualities';
import {
  asking,
  BASE,
  cards,
  EVERYTHING,
  EXTREME,
  generate,
  mean,
  NEVER,
  only,
  owning,
  times,
} from './helpers';

const rolesIn = (roleIds) => rolesOf(roleIds, BUNDLED_ROLES);
const leanOf = (roleIds) => estimatedLean(rolesIn(roleIds));

test('cards of one team and strength are listed by name', () => {
  const listed = cards('werewolf wolf-cub minion vampire tanner seer bodyguard cupid hunter villager');
  for (const given of [listed, [...listed].reverse()])
    expect(countCards(given, BUNDLED_ROLES).map(({ role }) => role.id)).toEqual(listed);
});

describe('the search', () => {
  function flawsOf(roleIds, request) {
    const gauges = gaugesFor(asking(request), wolvesIn(rolesIn(roleIds)));
    const levels = gauges.map(() => 0);
    for (const { role, count } of countCards(roleIds, BUNDLED_ROLES))
      for (const { place, amount } of loadsOf(role, count)) levels[place] += amount;
    return gauges.reduce(
      (sum, { low, high, price }, at) => sum + price * Math.max(0, low - levels[at], levels[at] - high),
      0,
    );
  }

  test.each([
    [12, 0, 16],
    [15, 4, 6],
    [18, -4, 12],
  ])(
    'with every card to draw on, gives %i players exactly %i, with under %i points of flaws',
    (playerCount, targetBalance, most) => {
      const request = { playerCount, targetBalance };
      const decks = times(30, (seed) => generate(request, EVERYTHING, seed));
      expect(mean(decks.map(({ balance }) => Number(balance === targetBalance)))).toBeGreaterThan(0.9);
      expect(mean(decks.map(({ roleIds }) => flawsOf(roleIds, request)))).toBeLessThan(most);
      const drawn = decks.flatMap(({ roleIds }) => rolesIn(roleIds));
      expect(drawn.filter(({ difficulty }) => difficulty === 'hard')).toEqual([]);
    },
  );

  test.each([
    [5, 9, 'bodyguard witch'],
    [99, 9, 'bodyguard witch'],
    [1, 9, 'lycan witch'],
    [-99, 9, 'lycan wolf-man'],
    [5, 1, 'bodyguard witch'],
    [5, 0, 'bodyguard'],
  ])('comes nearest to a swing of %i, with %i deaths to spare, by %s', (swing, spareDeaths, ids) => {
    const [outline] = outlinesFor(asking({}), BASE, poolOf(BASE, false));
    const offers = rolesIn(cards('witch bodyguard lycan wolf-man')).map((role) => fixedOffer(role, 1));
    expect(
      nearestOffers(outline, offers, swing, spareDeaths)
        .map(({ role }) => role.id)
        .sort(),
    ).toEqual(cards(ids));
  });
});

test.each([
  'werewolf*2 seer villager*4',
  'werewolf*3 seer villager*6',
  'werewolf*2 seer witch hunter bodyguard villager*8',
])('the ways to even out %s differ, suit the table, keep the Seer, and come best first', (text) => {
  const deck = cards(text);
  const ways = evenOut(deck, leanOf(deck), [], EVERYTHING);
  const gaps = ways.map(({ roleIds }) => Math.max(FAIR_LEAN / 2, Math.abs(leanOf(roleIds))));
  expect(new Set(ways.map(({ roleIds }) => [...roleIds].sort().join())).size).toBe(ways.length);
  expect([2, 3]).toContain(ways.length);
  expect(gaps).toEqual([...gaps].sort((a, b) => a - b));
  expect(gaps[0]).toBe(FAIR_LEAN / 2);
  for (const { add, remove } of ways) {
    expect([add.length <= 4, remove.length, remove.includes('seer')]).toEqual([true, add.length, false]);
    expect(
      rolesIn(add).filter((role) => isWildCard(role) || SMALLEST_TABLES.get(role.id) > deck.length),
    ).toEqual([]);
  }
});

test('a refit that runs out of Villagers adds easy cards that need nothing, and stays near its balance', () => {
  const deck = cards('werewolf*2 seer villager*6');
  const { add, roleIds } = refitDeck(deck, 11, owning(['extreme'], { villager: only(6) }));
  expect(rolesIn(add)).toMatchObject(Array(2).fill({ difficulty: 'easy', team: 'village' }));
  expect(Math.abs(deckBalance(roleIds, BUNDLED_ROLES) - 1)).toBeLessThanOrEqual(2);
});

test('a game with no cards has every role in any number, but for those that are never wanted', () => {
  const { offered, box } = withoutBox(owning(['base'], { villager: only(2), witch: NEVER }));
  expect(offered).toHaveLength(BUNDLED_ROLES.size);
  expect(box).toEqual({ villager: only(null), witch: NEVER });
});

describe('a ready-made deck', () => {
  const named = (id) => READY_MADE_DECKS.find((deck) => deck.id === id);
  const fit = (id, playerCount, collection) =>
    fitReadyMade(named(id), { playerCount, requiredRoleIds: [] }, collection);

  test('does without a card that is lost or unwanted, and keeps the rest of its own', () => {
    for (const limit of [NEVER, only(0)]) {
      const { roleIds, unpinned } = fit('starCrossed', 12, owning(['extreme'], { 'dire-wolf': limit }));
      expect(named('starCrossed').cards.filter((id) => roleIds.includes(id))).toEqual(['cupid', 'hunter']);
      expect(unpinned).toEqual([]);
    }
  });

  test('is mostly filled from its own extras', () => {
    const inTheme = READY_MADE_DECKS.slice(1).map(({ id, cards: own, extras }) =>
      Number(
        rolesIn(fit(id, 15, EVERYTHING).roleIds).every(
          (role) => isPlain(role) || ['seer', ...own, ...extras].includes(role.id),
        ),
      ),
    );
    expect(mean(inTheme)).toBeGreaterThan(0.5);
  });

  test('from the rulebook has its own balance as its target', () => {
    expect([6, 9, 12, 15].map((players) => fit('firstHowl', players, EXTREME).targetBalance)).toEqual([
      5, 1, -3, 0,
    ]);
  });
});
