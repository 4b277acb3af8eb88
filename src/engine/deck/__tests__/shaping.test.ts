import { BUNDLED_ROLES } from '../../../data/catalog';
import { SMALLEST_TABLES, STARTER_DECKS } from '../../../data/decks';
import { inEnglish } from '../../messages/render';
import {
  copyName,
  countCards,
  deckBalance,
  deckNameProblem,
  deckNotes,
  rankChoices,
  refitDeck,
  startProblem,
} from '..';
import { BASE, cards, EVERYTHING, EXTREME, generate, owning, times } from './helpers';

const notesOn = (roleIds, collection) => deckNotes(roleIds, collection).map(inEnglish);

test('cards are shown wolves first and Villagers last', () => {
  const counts = countCards(
    cards('villager*2 hunter tanner seer wolf-cub sorceress werewolf'),
    BUNDLED_ROLES,
  );
  expect(counts.map(({ role, count }) => `${role.id}*${count}`).join(' ')).toBe(
    'werewolf*1 wolf-cub*1 sorceress*1 tanner*1 seer*1 hunter*1 villager*2',
  );
});

test.each([
  ['werewolf*4 villager*4', 8, /wolves win at the deal/],
  ['vampire*4 villager*4', 8, /vampires win at the deal/],
  ['sorceress seer villager*6', 8, /no wolf or vampire/],
  ['werewolf*2 villager*7', 8, /Take out 1/],
  ['werewolf*2 villager*4', 8, /Add 2/],
  ['werewolf villager*3', 4, /5 to 68 players/],
])('%s can’t start for %i', (deck, players, reason) => {
  expect(inEnglish(startProblem(cards(deck), BUNDLED_ROLES, players))).toMatch(reason);
});

test.each([
  'werewolf*3 minion villager*4',
  'vampire villager*4',
  'werewolf*3 vampire villager*2',
  'werewolf mason villager*3',
])('%s can start', (deck) => {
  expect(startProblem(cards(deck), BUNDLED_ROLES)).toBeNull();
});

test.each([
  ['werewolf*2 apprentice-seer villager*6', 'Apprentice Seer needs the Seer, and this deck has none.'],
  ['werewolf*2 seer mason villager*5', 'A lone Mason has nobody to meet. Add another.'],
  ['wolf-cub seer villager*5', 'Wolf Cub needs at least 2 wolves in the deck.'],
  ['werewolf*3 seer villager*3', 'The wolves win with their first kill. Swap a wolf out.'],
  ['werewolf*4 seer villager*7', 'That is a big pack for 12 players. 3 would be plenty.'],
  ['werewolf seer villager*18', 'With 1 wolf the game may drag. Try 3.'],
  ['werewolf villager*5', 'With no Seer, the village has only talk to go on.'],
  ['werewolf seer ghost villager*3', 'Ghost plays best with 14 or more.'],
  ['werewolf seer witch hunter prince', 'With no plain Villager, the wolves have no safe role to claim.'],
])('the note on %s', (deck, note) => {
  expect(notesOn(cards(deck), EVERYTHING)).toEqual([note]);
});

test('notes name the cards that the moderator lacks', () => {
  expect(
    notesOn(
      cards('werewolf seer prince villager*4'),
      owning(['base'], { villager: { suggest: true, owned: 3 } }),
    ),
  ).toEqual(['Prince is not in your card sets.', 'This deck takes 4 Villager cards, and My box has 3.']);
});

test('swaps are ranked by the balance that they give, after those that leave no game', () => {
  const ranked = (deck, target) => rankChoices(cards(deck), target, BASE).map((role) => role.id);
  expect(ranked('werewolf*2 seer villager', 0).slice(0, 2)).toEqual(['witch', 'chupacabra']);
  expect(ranked('werewolf*2 seer villager', 0)).not.toContain('seer');
  expect(ranked('seer villager*3', 10).slice(0, 2)).toEqual(['werewolf', 'wolf-cub']);
});

test.each([
  ['werewolf*2 seer witch villager*5', 10, 'villager', ''],
  ['werewolf*2 seer witch villager*5', 8, '', 'villager'],
  ['werewolf*2 seer villager*9', 18, 'villager*5 werewolf', ''],
  ['werewolf*2 seer villager*3', 5, '', 'werewolf'],
  ['werewolf wolf-cub seer villager*3', 5, '', 'wolf-cub'],
  ['werewolf seer mason*2 hunter witch', 5, '', 'hunter'],
])('%s refits to %i', (deck, players, add, remove) => {
  const refit = refitDeck(cards(deck), players, BASE);
  expect({ add: refit.add.sort(), remove: refit.remove }).toEqual({
    add: add ? cards(add) : [],
    remove: remove ? cards(remove) : [],
  });
});

test('a refit adds no card that the box lacks', () => {
  const { add } = refitDeck(
    cards('werewolf seer villager*4'),
    7,
    owning(['base'], { villager: { suggest: true, owned: 4 } }),
  );
  expect(add).toEqual(['village-idiot']);
});

test('a deck refitted to any size can start', () => {
  times(64, (step) => {
    const { roleIds } = refitDeck(generate({ playerCount: 68 - step }, EXTREME).roleIds, 5 + step, EXTREME);
    expect(startProblem(roleIds, BUNDLED_ROLES, 5 + step)).toBeNull();
  });
});

test('the starter decks run from 6 to 15 players, with the published sums and no trouble', () => {
  expect(STARTER_DECKS.map((deck) => deck.length)).toEqual(times(10, (step) => 6 + step));
  expect(STARTER_DECKS.map((deck) => deckBalance(deck, BUNDLED_ROLES))).toEqual([
    5, 6, 7, 1, 2, 3, -3, -2, -1, 0,
  ]);
  expect(STARTER_DECKS.flatMap((deck) => notesOn(deck, BASE))).toEqual([]);
});

test('every role with a smallest table exists', () => {
  expect([...SMALLEST_TABLES.keys()].filter((id) => !BUNDLED_ROLES.has(id))).toEqual([]);
});

test('a deck’s name has 1 to 40 characters as a person counts them', () => {
  expect(inEnglish(deckNameProblem(' \u200b '))).toMatch(/Give the deck a name/);
  expect(deckNameProblem('👨‍👩‍👧'.repeat(40))).toBeNull();
  for (const name of [
    'x'.repeat(41),
    `a${'\u0301'.repeat(50_000)}`,
    `a${'\u0301'.repeat(200)}`,
    'x'.repeat(1e6),
  ])
    expect(inEnglish(deckNameProblem(name))).toMatch(/40 characters/);
});

test('a copy takes the first free name that fits', () => {
  expect(copyName('Friday', ['Friday'], inEnglish)).toBe('Friday copy');
  expect(copyName('Friday copy', ['Friday', 'friday copy'], inEnglish)).toBe('Friday copy 2');
  expect(copyName('🐺'.repeat(40), [], inEnglish)).toBe(`${'🐺'.repeat(35)} copy`);
});

test('a game has 68 players at most', () => {
  expect(inEnglish(startProblem(cards('werewolf*13 villager*56'), BUNDLED_ROLES))).toBe(
    'A game needs 5 to 68 players.',
  );
});

test('a wolf keeps half a table of Vampires from winning at the deal', () => {
  expect(startProblem(cards('vampire*3 werewolf villager*2'), BUNDLED_ROLES)).toBeNull();
  expect(startProblem(cards('vampire werewolf villager*4'), BUNDLED_ROLES)).toBeNull();
});

test.each([
  ['a deck that can’t start anyway', 'werewolf*4 seer villager*3'],
  ['a pack with Vampires against it', 'werewolf vampire*2 seer villager*16'],
  ['a pack at the top of its range', 'werewolf*3 seer villager*8'],
  ['a table three short of the Ghost’s liking', 'werewolf*2 seer ghost villager*7'],
  ['a village with another way to learn', 'werewolf aura-seer villager*4'],
])('there is no note on %s', (_, deck) => {
  expect(notesOn(cards(deck), EVERYTHING)).toEqual([]);
});

test('a note says when My box has none of a card', () => {
  const collection = owning(['base'], { seer: { suggest: true, owned: 0 } });
  expect(notesOn(cards('werewolf seer villager*4'), collection)).toEqual([
    'This deck takes 1 Seer card, and My box has none.',
  ]);
});

test('a refit counts Vampires as the hunters of a deck with no wolf', () => {
  expect(refitDeck(cards('vampire seer villager*4'), 7, EXTREME).add).toEqual(['villager']);
  expect(refitDeck(cards('vampire*2 seer villager*3'), 5, EXTREME).remove).toEqual(['vampire']);
});

test.each([
  ['Friday copy 12', 'Friday copy'],
  ['Table 2', 'Table 2 copy'],
  ['A copy of Friday', 'A copy of Friday copy'],
  [`${'x'.repeat(34)} yyyyy`, `${'x'.repeat(34)} copy`],
])('a first copy of %j is %j', (name, copy) => {
  expect(copyName(name, [], inEnglish)).toBe(copy);
});
