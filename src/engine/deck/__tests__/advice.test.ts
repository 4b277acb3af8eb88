import { BUNDLED_ROLES } from '../../../data/catalog';
import { SMALLEST_TABLES } from '../../../data/decks';
import { READY_MADE_DECKS } from '../../../data/readyMadeDecks';
import {
  boxStanding,
  copyName,
  countCards,
  deckBalance,
  deckNameProblem,
  estimatedLean,
  evenOut,
  FAIR_LEAN,
  fairnessAdvice,
  fitReadyMade,
  isPlain,
  readyMadeStanding,
  refitDeck,
  rolesOf,
  sameCards,
  withoutBox,
} from '..';
import { knight } from '../../__tests__/helpers';
import { canJudge } from '../../bots';
import { inEnglish } from '../../messages';
import { asking, BASE, cards, EVERYTHING, EXTREME, generate, NEVER, only, owning } from './helpers';

const leanOf = (roleIds) => estimatedLean(rolesOf(roleIds, BUNDLED_ROLES));
const offering = (ids) => ({ ...BASE, offered: rolesOf(cards(ids), BUNDLED_ROLES) });

describe('evening out', () => {
  const THREE_WOLVES = cards('werewolf*3 seer villager*8');

  test.each([
    ['werewolf*3 seer villager*8', 1],
    ['werewolf*4 seer villager*7', 2],
    ['werewolf seer witch bodyguard hunter villager*7', 2],
  ])('%s has three ways of %i swaps, each by another card, the first within ±2', (text, swaps) => {
    const ways = evenOut(cards(text), leanOf(cards(text)), [], EXTREME);
    expect(ways.map(({ add }) => add.length)).toEqual([swaps, swaps, swaps]);
    expect(new Set(ways.map(({ add }) => add[0])).size).toBe(3);
    expect(Math.abs(deckBalance(ways[0].roleIds, BUNDLED_ROLES))).toBeLessThanOrEqual(2);
    for (const { roleIds, add } of ways) {
      expect(Math.abs(leanOf(roleIds))).toBeLessThanOrEqual(FAIR_LEAN / 2);
      expect(rolesOf(add, BUNDLED_ROLES).every(canJudge)).toBe(true);
    }
  });

  test.each([
    ['none of a lean that the estimate only understates', 1.4, 0],
    ['three quarters of what goes beyond that', 2, 0.375],
    ['three quarters of what falls short', 0.5, -0.375],
    ['none of a lean that says no more', 9, 0],
  ])('allows for %s', (_, measured, lasting) => {
    const estimated = leanOf(THREE_WOLVES);
    const [{ roleIds, lean }] = evenOut(THREE_WOLVES, measured * estimated, [], EXTREME);
    expect(lean - leanOf(roleIds)).toBeCloseTo(lasting * estimated);
  });

  test('stops at four swaps, and lists the nearest to even first', () => {
    const deck = cards('werewolf*8 seer villager*11');
    const ways = evenOut(
      deck,
      leanOf(deck),
      cards('werewolf*8'),
      offering('prince priest diseased beholder tough-guy empath'),
    );
    const gaps = ways.map(({ roleIds }) => Math.abs(leanOf(roleIds)));
    expect([ways[0].add.length, gaps]).toEqual([4, [...new Set(gaps)].sort((a, b) => a - b)]);
  });

  test.each([
    ['an even deck', 'werewolf*2 seer lycan villager*8', 'lycan villager hunter mayor'],
    ['a pack that would be too small', 'werewolf*3 pacifist minion seer villager*14', 'villager'],
    ['a card whose need is unmet', 'werewolf*3 villager*9', 'apprentice-seer'],
  ])('offers nothing for %s', (_, text, offered) => {
    expect(evenOut(cards(text), leanOf(cards(text)), cards('pacifist minion'), offering(offered))).toEqual(
      [],
    );
  });
});

describe('advice on a deck that is not even', () => {
  const PLAIN = offering('werewolf seer villager');
  const adviceOn = (roleIds, request, collection = PLAIN) => {
    const deck = { roleIds, balance: deckBalance(roleIds, BUNDLED_ROLES) };
    const advice = fairnessAdvice(deck, asking({ playerCount: roleIds.length, ...request }), collection);
    return advice && inEnglish(advice);
  };

  test('is to add a set, and is given only where an even deck was asked for and the points are right', () => {
    const deck = cards('werewolf*2 seer villager*4');
    expect(adviceOn(deck, {})).toMatch(/Add a card set\.$/);
    expect([adviceOn(deck, { targetBalance: -1 }), adviceOn(cards('werewolf*2 villager*5'), {})]).toEqual([
      null,
      null,
    ]);
  });

  test('blames all of My box when no one limit is the cause', () => {
    const box = owning(['base'], Object.fromEntries(BASE.offered.map(({ id }) => [id, NEVER])));
    expect(generate({}, box).error).toMatch(/lift some of them\.$/);
  });
});

describe('a ready-made deck', () => {
  const THEMED = READY_MADE_DECKS.filter(({ extras }) => extras);
  const fitted = (deck, playerCount) =>
    fitReadyMade(deck, { playerCount, requiredRoleIds: [] }, EVERYTHING).roleIds;
  const strangers = (deck, roleIds) =>
    rolesOf(roleIds, BUNDLED_ROLES).filter(
      (role) => !isPlain(role) && !['seer', ...deck.cards, ...deck.extras].includes(role.id),
    );

  test('opens at its smallest table', () => {
    const [deck] = THEMED;
    expect(
      [-1, 0].map((more) => readyMadeStanding(deck, deck.fewestPlayers + more, EVERYTHING).locked),
    ).toEqual([true, false]);
  });

  test('mostly needs no card from outside its theme, and takes none that is too much for the table', () => {
    const added = THEMED.flatMap((deck) =>
      [0, 1, 2].map((more) => {
        const players = deck.fewestPlayers + more;
        const outside = strangers(deck, fitted(deck, players));
        expect(outside.filter(({ id }) => SMALLEST_TABLES.get(id) > players)).toEqual([]);
        return outside.length;
      }),
    );
    expect(added.filter((count) => count === 0).length).toBeGreaterThan(added.length / 2);
  });
});

test('a refit gives up any card before the Seer, and a plain one before a special one of about its weight', () => {
  expect(
    refitDeck(cards('werewolf seer mayor witch hunter prince'), 5, EVERYTHING, { balance: 0 }).remove,
  ).toEqual(['witch']);
  expect(refitDeck(cards('werewolf seer spellcaster villager*3'), 5, EXTREME).remove).toEqual(['villager']);
});

test('cards are listed as wolves, their allies, vampires, loners, the village, and Villagers last', () => {
  const listed = cards('werewolf fruit-brute minion vampire tanner old-man villager');
  expect(countCards([...listed].reverse(), BUNDLED_ROLES).map(({ role }) => role.id)).toEqual(listed);
  expect(sameCards(listed.slice(1), listed)).toBe(false);
});

test('a custom role is at hand with no cards, and after it has been deleted', () => {
  const own = knight();
  expect(withoutBox(owning(['base'], {}, [own])).offered).toContain(own);
  expect(boxStanding(own, 1, BASE)).toBe('available');
});

test('a deck’s name is its own, and only a copy’s last number counts', () => {
  expect(inEnglish(deckNameProblem('friday', ['Friday']))).toBe('You already have a deck called “Friday”.');
  expect(copyName('For 12 copy 2', ['For 12 copy', 'For 12 copy 2'], inEnglish)).toBe('For 12 copy 3');
});

describe('of many limits, or many required cards, the one to blame is found', () => {
  test('where it is the Villagers', () => {
    const limits = Object.fromEntries(
      cards('hunter witch bodyguard insomniac spellcaster mason').map((id) => [id, NEVER]),
    );
    expect(generate({ playerCount: 30 }, owning(['base'], { ...limits, villager: only(2) })).error).toMatch(
      /My box has 2 Villager cards: \d+ would do\.$/,
    );
  });

  test('where it is the strongest card of the side that is short', () => {
    const barred = cards('pacifist lycan old-man mayor sheepdog mystic-seer');
    const box = Object.fromEntries(barred.map((id) => [id, NEVER]));
    const collection = { ...offering(`werewolf seer villager ${barred.join(' ')}`), box };
    expect(generate({ playerCount: 5, targetBalance: 10 }, collection).warning).toMatch(
      /never suggests Mystic Seer/,
    );
  });

  test('where it is the required card that weighs most against the target', () => {
    const requiredRoleIds = cards('old-man spellcaster old-woman robber ghost innocent');
    const request = { playerCount: 8, targetBalance: 7, requiredRoleIds };
    expect(
      generate(request, offering(`werewolf seer villager ${requiredRoleIds.join(' ')}`)).warning,
    ).toMatch(/Dropping the required Innocent/);
  });
});
