import { answerLine } from '../../../../scripts/decks/answer';
import { BUNDLED_ROLES } from '../../../data/catalog';
import { DIFFICULTIES, GAME_LENGTHS } from '../../../data/types';
import { simulateGames, winShares } from '../../bots';
import { DEFAULT_HOUSE_RULES } from '../../game/record';
import { inEnglish } from '../../messages/render';
import { drawOne, seededRandom } from '../../random';
import { deckNotes, evenOut, fairnessAdvice, measuredLean, startProblem, suggestedTarget } from '..';
import { asking, BASE, cards, EVERYTHING, EXTREME, generate, mean, NEVER, owning, times } from './helpers';

const FULL = process.env.SWEEP === 'full';
const STYLES = GAME_LENGTHS.flatMap((length) => DIFFICULTIES.map((difficulty) => ({ length, difficulty })));

const sharesOf = (roleIds, games, seed = 77) =>
  winShares(simulateGames({ roleIds, index: BUNDLED_ROLES, rules: DEFAULT_HOUSE_RULES }, games, seed));

test('9 in 10 decks for 6 to 20 at target 0 give the village 40–60%', () => {
  const random = seededRandom(2027);
  const boxes = [BASE, EXTREME, EVERYTHING];
  const fair = times(FULL ? 225 : 10, (place) => {
    const request = { playerCount: 6 + (place % 15), ...drawOne(STYLES, random) };
    const { roleIds } = generate(request, boxes[(place + Math.floor(place / 15)) % 3], 5000 + place);
    return Number(Math.abs(sharesOf(roleIds, FULL ? 1000 : 200, place).village - 0.5) <= 0.1);
  });
  // With few games, chance alone puts a deck in ten outside.
  expect(mean(fair)).toBeGreaterThanOrEqual(FULL ? 0.9 : 0.7);
});

test('no card is drawn that could hand the wolves the game on night 1', () => {
  const drawn = times(60, (seed) => generate({ playerCount: 6, difficulty: 'hard' }, EXTREME, seed).roleIds)
    .filter((roleIds) => roleIds.filter((id) => BUNDLED_ROLES.get(id).wolf).length === 2)
    .flat();
  expect(drawn).toContain('seer');
  expect(drawn.filter((id) => cards('witch hunter huntress revealer cupid dire-wolf').includes(id))).toEqual(
    [],
  );
});

test('a deck that outlasts night 1 comes before one within ±2', () => {
  // Only a second wolf could reach the target, and then the Witch's poison could end the game.
  const { roleIds, warning } = generate({ playerCount: 6, targetBalance: -8, requiredRoleIds: ['witch'] });
  expect(roleIds.filter((id) => BUNDLED_ROLES.get(id).wolf)).toHaveLength(1);
  expect(warning).toMatch(/Dropping the required Witch would do/);
});

describe('with no fair deck within ±2', () => {
  const adviceOn = (request, collection) => {
    const advice = fairnessAdvice(generate(request, collection), asking(request), collection);
    return advice && inEnglish(advice);
  };

  test('it says which limit is to blame', () => {
    const specials = cards('bodyguard hunter insomniac mason spellcaster witch');
    const box = owning(['base'], Object.fromEntries(specials.map((id) => [id, NEVER])));
    expect(adviceOn({ playerCount: 7 }, box)).toMatch(
      /^No even deck comes within ±2 of 0, and this is the nearest\. My box never suggests \w+: allowing it would do\.$/,
    );
    expect(adviceOn({ playerCount: 7 }, BASE)).toBeNull();
  });

  test('the command gives the deck with advice, and no warning about its balance', () => {
    const request = asking({ playerCount: 6, requiredRoleIds: cards('seer mason*3') });
    expect(answerLine(JSON.stringify({ ...request, ownedSetIds: ['base'] }))).toMatchObject({
      warning: null,
      advice: expect.stringMatching(/^No even deck.* required/),
    });
  });
});

describe('evening out', () => {
  test.each([
    ['werewolf*2 seer village-idiot villager*3', BASE],
    ['werewolf*3 seer witch hunter bodyguard villager*5', BASE],
    ['werewolf*4 seer villager*13', EXTREME],
  ])('brings %s nearer, in simulated games', (text, collection) => {
    const before = sharesOf(cards(text), 300);
    const ways = evenOut(cards(text), measuredLean(before), [], collection);
    expect(ways).not.toEqual([]);
    for (const { roleIds } of ways) {
      expect(startProblem(roleIds, BUNDLED_ROLES, cards(text).length)).toBeNull();
      expect(deckNotes(roleIds, collection)).toEqual([]);
    }
    const gaps = ways.map(({ roleIds }) => Math.abs(sharesOf(roleIds, 250).village - 0.5));
    expect(Math.max(...gaps)).toBeLessThan(Math.abs(before.village - 0.5));
    expect(Math.min(...gaps)).toBeLessThan(0.1);
  });

  test('adds no card that could end the game on night 1', () => {
    const ways = evenOut(cards('werewolf*2 seer villager*3'), -1.2, cards('werewolf*2'), BASE);
    expect(ways).not.toEqual([]);
    expect(ways.flatMap(({ add }) => add).filter((id) => id === 'witch' || id === 'hunter')).toEqual([]);
  });

  test('takes one swap where one will do, and minds pins and My box', () => {
    const deck = cards('werewolf*2 seer village-idiot villager*5');
    const ways = evenOut(deck, -0.7, ['village-idiot'], owning(['base'], { bodyguard: NEVER }));
    expect(ways[0].add).toHaveLength(1);
    expect(ways.flatMap(({ remove }) => remove)).not.toContain('village-idiot');
    expect(ways.flatMap(({ add }) => add)).not.toContain('bodyguard');
    expect(evenOut(deck, -0.7, deck, BASE)).toEqual([]);
  });
});

test.each([
  ['werewolf*3', 3, 'The wolves won 3 of your last 3 games.'],
  ['village*2 werewolf village*3 werewolf*9', -4, 'The village won 5 of your last 6 games.'],
  ['werewolf*2 solo werewolf', 3, 'The wolves won 3 of your last 4 games.'],
  ['werewolf*2', undefined, undefined],
  ['werewolf*4 village*2', undefined, undefined],
])('the target suggested after %s', (winners, targetBalance, why) => {
  const suggestion = suggestedTarget([null, ...cards(winners)]) ?? undefined;
  expect([suggestion?.targetBalance, suggestion && inEnglish(suggestion.why)]).toEqual([targetBalance, why]);
});
