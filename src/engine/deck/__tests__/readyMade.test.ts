import { BUNDLED_ROLES } from '../../../data/catalog';
import { FAVORITE_IDS, STARTER_DECKS } from '../../../data/decks';
import { READY_MADE_DECKS } from '../../../data/readyMadeDecks';
import { inEnglish } from '../../messages/render';
import {
  deckNotes,
  estimatedLean,
  FAIR_LEAN,
  fitReadyMade,
  lackingCards,
  readyMadeStanding,
  rolesOf,
  startProblem,
} from '..';
import { without } from '../../lists';
import { BASE, cards, EVERYTHING, mean, NEVER, only, owning } from './helpers';

const [STARTER, ...THEMED] = READY_MADE_DECKS;
const named = (id) => READY_MADE_DECKS.find((deck) => deck.id === id);
const fit = (deck, playerCount, collection, requiredRoleIds = []) =>
  fitReadyMade(deck, { playerCount, requiredRoleIds }, collection);

test('every card that is named exists, and every deck has three for its picture', () => {
  const ids = [
    ...FAVORITE_IDS,
    ...READY_MADE_DECKS.flatMap((deck) => [...deck.cards, ...(deck.extras ?? [])]),
  ];
  expect(ids.filter((id) => !BUNDLED_ROLES.has(id))).toEqual([]);
  expect(READY_MADE_DECKS.filter((deck) => new Set(deck.cards).size < 3)).toEqual([]);
});

test.each(THEMED)('$id keeps its cards at any table, and is even at nearly all', (deck) => {
  const sizes = [0, 1, 2, 3, 4, 5].map((more) => deck.fewestPlayers + more);
  const fair = [...sizes, 35, 68].map((players) => {
    const { roleIds, targetBalance } = fit(deck, players, EVERYTHING);
    expect([startProblem(roleIds, BUNDLED_ROLES, players), targetBalance]).toEqual([null, 0]);
    expect([without(deck.cards, roleIds), deckNotes(roleIds, EVERYTHING).map(inEnglish)]).toEqual([[], []]);
    return Number(Math.abs(estimatedLean(rolesOf(roleIds, BUNDLED_ROLES))) <= FAIR_LEAN);
  });
  expect(mean(fair.slice(0, sizes.length))).toBeGreaterThan(0.8);
});

test.each([
  ['nightWatch', 10, BASE, false, null],
  ['starCrossed', 10, BASE, true, 'Needs the Extreme set.'],
  ['thingInTheWoods', 10, BASE, true, 'Needs 12 players or more.'],
  ['lodge', 10, owning(['base'], { mason: only(1) }), true, 'Needs Mason, which My box rules out.'],
  ['lodge', 10, owning(['base'], { seer: only(0) }), false, 'Without Sorceress and Seer, to suit My box.'],
])('%s for %i', (id, players, collection, isLocked, text) => {
  const { locked, note } = readyMadeStanding(named(id), players, collection);
  expect([locked, note && inEnglish(note)]).toEqual([isLocked, text]);
});

test('the starter is the rulebook’s when nothing stands in the way, and reaches any table', () => {
  expect(STARTER_DECKS.map(({ length }) => fit(STARTER, length, BASE).roleIds)).toEqual(STARTER_DECKS);
  for (const players of [5, 16, 68]) {
    const { roleIds } = fit(STARTER, players, BASE);
    expect([startProblem(roleIds, BUNDLED_ROLES, players), new Set(roleIds).size]).toEqual([null, 3]);
  }
});

test('decks do without a lost Seer, an unwanted Witch and a seventh Villager', () => {
  const collection = owning(['base'], { seer: only(0), witch: NEVER, villager: only(6) });
  for (const players of [6, 10, 15]) {
    const open = READY_MADE_DECKS.filter((deck) => !readyMadeStanding(deck, players, collection).locked);
    expect(open).toContain(STARTER);
    for (const { roleIds } of open.map((deck) => fit(deck, players, collection))) {
      expect(startProblem(roleIds, BUNDLED_ROLES, players)).toBeNull();
      expect(lackingCards(roleIds, collection)).toEqual([]);
      expect(roleIds).not.toContain('witch');
    }
  }
});

test('required roles come before a deck’s own, and those that find no seat are named', () => {
  const required = cards('seer witch hunter bodyguard tanner insomniac');
  expect(fit(STARTER, 6, BASE, required).unpinned).toHaveLength(1);
  expect(without(fit(STARTER, 7, BASE, required).roleIds, required)).toEqual(['werewolf']);
  const lodge = fit(named('lodge'), 9, BASE, required);
  expect(without(lodge.roleIds, required)).toEqual(cards('mason*2 werewolf'));
});
