import { isInPrintouts } from '../../../../test/printouts/printout';
import { BUNDLED_ROLES } from '../../../data/catalog';
import { nightOrder } from '../..';
import { expectedDays, expectedMinutes, simulateGames } from '../../bots';
import { DEFAULT_HOUSE_RULES } from '../../game/record';
import { rolesOf, weightOf } from '../cards';
import { isWildCard } from '../collection';
import { informs } from '../generator/qualities';
import { cards, generate, mean, owning, times } from './helpers';

// These qualities are preferences, which a rare draw misses, so a new role is kept from changing the draws.
const [BASE, EXTREME, EVERYTHING] = ['base', 'extreme', 'crowdfunded']
  .map((setId) => owning([setId]))
  .map((owned) => ({ ...owned, offered: owned.offered.filter(({ id }) => isInPrintouts(id)) }));

const decks = (changes, collection, count = 40) =>
  times(count, (seed) => rolesOf(generate(changes, collection, seed).roleIds, BUNDLED_ROLES));
const share = (deck, test) => deck.filter(test).length / deck.length;
const gamesOf = (roleIds, count) =>
  simulateGames({ roleIds, index: BUNDLED_ROLES, rules: DEFAULT_HOUSE_RULES }, count);
const CLOCKS = { dayMs: 300_000, nightMs: 120_000, defenseMs: 60_000, dayShrinkMs: 0 };
const key = (roleIds) => [...roleIds].sort().join();

test('one seed gives one deck', () => {
  expect(generate({}, EVERYTHING, 5)).toEqual(generate({}, EVERYTHING, 5));
});

test.each(['easy', 'medium', 'hard'])(
  '20 seeds give at least 15 %s decks for 12 with Extreme',
  (difficulty) => {
    const different = new Set(times(20, (seed) => key(generate({ difficulty }, EXTREME, seed).roleIds)));
    expect(different.size).toBeGreaterThanOrEqual(15);
  },
);

test('generating again avoids the decks already seen', () => {
  const seen = [];
  times(20, (seed) => seen.push(generate({}, EXTREME, seed, seen).roleIds));
  expect(new Set(seen.map(key)).size).toBe(20);
});

test('with a small box, generating again still gives other decks', () => {
  const seen = [];
  times(5, (seed) => seen.push(generate({ playerCount: 10 }, BASE, seed, seen).roleIds));
  expect(new Set(seen.map(key)).size).toBe(5);
});

test.each([8, 12, 20, 40, 68])('decks for %i have a Seer and a sound share of Villagers', (playerCount) => {
  for (const deck of decks({ playerCount }, EVERYTHING)) {
    expect(deck.map((role) => role.id)).toContain('seer');
    expect(share(deck, (role) => role.id === 'villager')).toBeGreaterThanOrEqual(0.25);
    expect(share(deck, (role) => role.id === 'villager')).toBeLessThanOrEqual(0.7);
  }
});

test('information grows with the pack', () => {
  const informers = (playerCount) =>
    mean(decks({ playerCount }, EVERYTHING).map((deck) => deck.filter(informs).length));
  expect(informers(40)).toBeGreaterThan(2 * informers(8));
});

test('wild cards come in when asked for, and only a few', () => {
  const counts = decks({ playerCount: 15, wildCards: true }, EVERYTHING).map(
    (deck) => deck.filter(isWildCard).length,
  );
  expect(Math.min(...counts)).toBe(1);
  expect(Math.max(...counts)).toBe(2);
});

test('an easy deck holds easy roles when they can reach the target', () => {
  const levels = decks({ playerCount: 15, difficulty: 'easy' }, EVERYTHING).flatMap((deck) =>
    deck.map((role) => role.difficulty),
  );
  expect(new Set(levels)).toEqual(new Set(['easy']));
});

test.each([
  ['base', BASE],
  ['Extreme', EXTREME],
])('easy %s decks have fewer night calls than hard ones', (_, collection) => {
  const calls = (difficulty) =>
    mean(decks({ playerCount: 14, difficulty }, collection).map((deck) => nightOrder(deck).length));
  expect(calls('easy') + 0.5).toBeLessThan(calls('hard'));
});

test.each([
  ['base', BASE],
  ['Extreme', EXTREME],
])('a %s village learns more with each level of information', (_, collection) => {
  const [low, normal, high] = ['low', 'normal', 'high'].map((information) =>
    mean(
      decks({ playerCount: 14, information }, collection, 200).map((deck) => weightOf(deck.filter(informs))),
    ),
  );
  expect(low).toBeLessThan(normal);
  expect(normal + 2).toBeLessThan(high);
});

test('favorites come up often in hard decks from Extreme, but not always', () => {
  const dealt = decks({ difficulty: 'hard' }, EXTREME, 100);
  const holding = (...ids) => share(dealt, (deck) => deck.some(({ id }) => ids.includes(id)));
  expect(holding('bodyguard', 'hunter')).toBeGreaterThan(0.5);
  for (const id of ['bodyguard', 'hunter', 'witch']) expect(Math.abs(holding(id) - 0.4)).toBeLessThan(0.27);
});

test('in simulated games, short decks end before medium ones, and those before long', () => {
  const [short, medium, long] = ['short', 'medium', 'long'].map((length) => {
    const games = times(30, (seed) =>
      gamesOf(generate({ length, playerCount: 20 }, EXTREME, seed).roleIds, 6),
    );
    return mean(games.flat().map(({ phases }) => phases.length));
  });
  expect(short).toBeLessThan(medium);
  expect(medium).toBeLessThan(long);
});

test('a plain deck lasts as long as chance says, by the moderator’s clocks', () => {
  // A round takes 8 minutes. Three times in four the wolf gets a second night, which ends the game.
  const games = gamesOf(cards('werewolf villager*4'), 200);
  expect([expectedDays(games), expectedMinutes(games, CLOCKS)]).toEqual([1, 10]);
  expect(expectedMinutes(games, { ...CLOCKS, nightMs: 600_000 })).toBe(25);
});
