import { playBotGame } from '../../../../scripts/playtest/bot';
import { BUNDLED_ROLES } from '../../../data/catalog';
import { nightOrder, summarize } from '../..';
import { rolesOf } from '../cards';
import { isWildCard } from '../collection';
import { expectedDuration, expectedRounds } from '../duration';
import { informs } from '../taste';
import { BASE, cards, EVERYTHING, EXTREME, generate, mean, times } from './helpers';

const decks = (changes, collection, count = 40) =>
  times(count, (seed) => rolesOf(generate(changes, collection, seed).roleIds, BUNDLED_ROLES));
const share = (deck, test) => deck.filter(test).length / deck.length;
const botRounds = (deck, seed) =>
  summarize(playBotGame({ roleIds: deck.map((role) => role.id), seed })).round;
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

test('with a small box, generating again turns to the other preferred number of wolves', () => {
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

test('in bot play, short decks end before medium ones, and those before long, about when expected', () => {
  const [short, medium, long] = ['short', 'medium', 'long'].map((length) => {
    const dealt = decks({ length, playerCount: 20 }, EXTREME, 60);
    const rounds = mean(dealt.map(botRounds));
    expect(Math.abs(rounds - mean(dealt.map(expectedRounds)))).toBeLessThan(rounds / 10);
    return rounds;
  });
  expect(short).toBeLessThan(medium);
  expect(medium).toBeLessThan(long);
});

test('a plain deck lasts as long as chance says, by the moderator’s clocks', () => {
  // Day 1 has four voters, so three times in four the wolf gets a second night.
  expect(expectedRounds(rolesOf(cards('werewolf villager*4'), BUNDLED_ROLES))).toBeCloseTo(1.75);
  const clocks = { dayMs: 300_000, nightMs: 120_000, defenseMs: 60_000, dayShrinkMs: 0 };
  expect(expectedDuration(rolesOf(cards('werewolf villager*4'), BUNDLED_ROLES), clocks)).toEqual({
    days: 2,
    minutes: 15,
  });
});
