import { BUNDLED_ROLES } from '../../../data/catalog';
import { STARTER_DECKS } from '../../../data/decks';
import { fitToRequest, lackingCards, starterDecks, startProblem } from '..';
import { BASE, cards, EXTREME, NEVER, only, owning } from './helpers';

const NINE = cards('werewolf*2 seer villager*6');

test.each([
  ['cupid', 'cupid', 'villager'],
  ['mason', 'mason*2', 'villager*2'],
  ['wolf-cub', 'wolf-cub', 'werewolf'],
])('a newly required %s comes in as %s, for %s', (required, add, remove) => {
  expect(fitToRequest(NINE, { playerCount: 9, requiredRoleIds: [required] }, EXTREME)).toMatchObject({
    add: cards(add),
    remove: cards(remove),
    unpinned: [],
  });
});

test('a fit names the cards that My box bars, and not those that only followed them out', () => {
  const deck = cards('werewolf sorceress seer villager*4');
  const refit = fitToRequest(
    deck,
    { playerCount: 8, requiredRoleIds: [] },
    owning(['base'], { seer: only(0) }),
  );
  expect(refit).toMatchObject({ remove: cards('sorceress seer'), barred: ['seer'] });
});

describe('the starters', () => {
  test('are the rulebook’s when nothing stands in the way', () => {
    expect(starterDecks([], BASE).map((starter) => starter.roleIds)).toEqual(STARTER_DECKS);
  });

  test('do without a lost Seer, an unwanted Witch and a seventh Villager', () => {
    const collection = owning(['base'], { seer: only(0), witch: NEVER, villager: only(6) });
    starterDecks([], collection).forEach(({ roleIds }, place) => {
      expect(startProblem(roleIds, BUNDLED_ROLES, 6 + place)).toBeNull();
      expect(lackingCards(roleIds, collection)).toEqual([]);
      expect(roleIds).not.toContain('witch');
    });
  });

  test('hold the required roles, and name those that find no seat', () => {
    const starters = starterDecks(cards('seer witch hunter bodyguard tanner insomniac'), BASE);
    expect(starters.map(({ unpinned }) => unpinned.length)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
    expect(starters[1].roleIds.sort()).toEqual(
      cards('bodyguard hunter insomniac seer tanner werewolf witch'),
    );
  });
});
