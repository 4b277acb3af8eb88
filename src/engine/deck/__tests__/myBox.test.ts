import { BUNDLED_ROLES } from '../../../data/catalog';
import { inEnglish } from '../../messages/render';
import { drawOne, seededRandom } from '../../random';
import {
  boxStanding,
  countCards,
  fitToRequest,
  lackingCards,
  rankChoices,
  refitDeck,
  startProblem,
} from '..';
import { without } from '../../lists';
import { BASE, cards, EXTREME, generate, NEVER, only, owning, times } from './helpers';

const NO_SEER_OR_WITCH = owning(['base'], { seer: only(0), witch: NEVER });
const SIX_VILLAGERS = owning(['base'], { villager: only(6) });

test.each([
  ['villager', 6, SIX_VILLAGERS, 'available'],
  ['villager', 7, SIX_VILLAGERS, 'lacking'],
  ['seer', 1, NO_SEER_OR_WITCH, 'lacking'],
  ['witch', 1, NO_SEER_OR_WITCH, 'unwanted'],
  ['cupid', 1, BASE, 'lacking'],
])('the standing of %s × %i', (id, copies, collection, standing) => {
  expect(boxStanding(BUNDLED_ROLES.get(id), copies, collection)).toBe(standing);
});

test('a swap offers an unwanted card and a lost one last, however well they balance', () => {
  const ranked = rankChoices(cards('werewolf*2 villager*5'), 0, NO_SEER_OR_WITCH);
  expect(ranked.slice(-2).map((role) => role.id)).toEqual(['witch', 'seer']);
});

describe('a refit', () => {
  test('swaps out a lost card and an unwanted one, for the nearest in weight', () => {
    const { add, remove } = refitDeck(cards('werewolf*2 seer witch villager*5'), 10, NO_SEER_OR_WITCH);
    expect([remove, add.sort()]).toEqual([cards('seer witch'), cards('bodyguard hunter villager')]);
  });

  test('swaps out a role that needed the lost card', () => {
    const { remove } = refitDeck(cards('werewolf sorceress seer villager*4'), 7, NO_SEER_OR_WITCH);
    expect(remove).toEqual(cards('sorceress seer'));
  });

  test('asks for no more Villagers than are owned', () => {
    const { roleIds } = refitDeck(cards('werewolf*2 seer villager*6'), 18, SIX_VILLAGERS);
    expect(lackingCards(roleIds, SIX_VILLAGERS)).toEqual([]);
  });

  test('past the end of the box leaves a game to play, and the lacking cards are named', () => {
    const { roleIds } = refitDeck(cards('werewolf*2 seer villager*6'), 30, SIX_VILLAGERS);
    expect(startProblem(roleIds, BUNDLED_ROLES)).toBeNull();
    expect(lackingCards(roleIds, SIX_VILLAGERS).map(inEnglish)).toEqual([
      'This deck takes 13 Villager cards, and My box has 6.',
    ]);
  });

  test('keeps the only wolf, though the box has none', () => {
    const collection = owning(['base'], { werewolf: only(0), 'wolf-cub': only(0) });
    expect(refitDeck(cards('werewolf seer villager*4'), 6, collection).remove).toEqual([]);
  });

  test('keeps a pinned Tanner, whom it would otherwise take out', () => {
    const deck = cards('werewolf*2 tanner seer villager*8');
    expect(refitDeck(deck, 9, BASE).remove).toContain('tanner');
    expect(refitDeck(deck, 9, BASE, { pinned: ['tanner'] })).toMatchObject({
      remove: cards('villager*3'),
      unpinned: [],
    });
  });

  test('keeps pinned and dealt cards, whatever the box says', () => {
    const fixed = { keep: ['seer'], pinned: ['witch'] };
    expect(refitDeck(cards('werewolf*2 seer witch villager*5'), 9, NO_SEER_OR_WITCH, fixed).remove).toEqual(
      [],
    );
  });

  test('gives up a pin before a dealt card, and says which of each had to go', () => {
    const deck = cards('werewolf seer witch hunter tanner villager');
    expect(refitDeck(deck, 5, BASE, { keep: without(deck, ['seer']), pinned: ['seer'] })).toMatchObject({
      lost: [],
      unpinned: ['seer'],
    });
    const pack = cards('werewolf*3 villager*4');
    expect(refitDeck(pack, 6, BASE, { keep: pack.slice(0, 6) }).lost).toEqual(['werewolf']);
  });

  test('of any deck, to any size and box, can start, holds its pins and uses only the box', () => {
    const random = seededRandom(3);
    times(60, (seed) => {
      const deck = generate({ playerCount: 8 + random(12) }, owning(['extreme']), seed).roleIds;
      const pinned = [drawOne(deck, random)];
      const limits = times(3, () => [drawOne(deck, random), drawOne([NEVER, only(0), only(2)], random)]);
      const spared = [...pinned, 'werewolf'];
      const collection = owning(
        ['extreme'],
        Object.fromEntries(limits.filter(([id]) => !spared.includes(id))),
      );
      const players = 6 + random(14);
      const { roleIds } = refitDeck(deck, players, collection, { pinned });
      const needed = BUNDLED_ROLES.get(pinned[0]).needs.map((need) => need.roleId);
      const barred = countCards(roleIds, BUNDLED_ROLES).filter(
        ({ role, count }) =>
          !needed.includes(role.id) && boxStanding(role, count, collection) !== 'available',
      );
      expect([startProblem(roleIds, BUNDLED_ROLES, players), without(pinned, roleIds), barred]).toEqual([
        null,
        [],
        [],
      ]);
    });
  });
});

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
