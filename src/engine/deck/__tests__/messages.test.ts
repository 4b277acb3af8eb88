import { inEnglish } from '../../messages/render';
import { checkRequest, missWarning } from '../generator/generate';
import { setsProblem } from '../request';
import { asking, BASE, cards, EVERYTHING, EXTREME, generate, NEVER, only, owning, worded } from './helpers';

test.each([
  [{ playerCount: 4 }, BASE, 'Choose 5 to 68 players.'],
  [{ playerCount: 69 }, BASE, 'Choose 5 to 68 players.'],
  [{ playerCount: 7.5 }, BASE, 'Choose 5 to 68 players.'],
  [{ targetBalance: -11 }, BASE, 'Choose a balance from −10 to +10.'],
  [{ requiredRoleIds: ['cupid'] }, BASE, 'Cupid is not in your card sets.'],
  [{ requiredRoleIds: ['constructor'] }, BASE, 'There is no role "constructor".'],
  [{ requiredRoleIds: cards('seer*2') }, BASE, 'A deck holds at most 1 Seer card.'],
  [
    { playerCount: 5, requiredRoleIds: cards('seer witch hunter bodyguard tanner werewolf') },
    BASE,
    '6 required roles are too many for 5 players. Drop 1 role, or play with 6.',
  ],
  [
    { playerCount: 68, requiredRoleIds: cards('villager*69') },
    BASE,
    '69 required roles are too many for 68 players.',
  ],
  [
    { playerCount: 68, requiredRoleIds: cards('villager*60') },
    BASE,
    'The deck needs 13 wolves, and the required roles leave no room. Drop 5 roles.',
  ],
  [
    { playerCount: 5, requiredRoleIds: cards('seer witch hunter mason') },
    BASE,
    'The deck needs 1 wolf and 2 Mason cards, and the required roles leave no room. Drop 1 role, or play with 6.',
  ],
  [
    { playerCount: 8, requiredRoleIds: cards('werewolf*4') },
    BASE,
    '4 wolves among 8 players would win at the deal. Drop 1 wolf, or play with 9.',
  ],
  [
    { playerCount: 5, requiredRoleIds: ['wolf-cub'] },
    BASE,
    'Wolf Cub needs 2 wolves in the deck, too many for 5 players. Drop Wolf Cub, or play with 6.',
  ],
  [
    { requiredRoleIds: ['mason'] },
    owning(['base'], { mason: only(1) }),
    'This deck needs 2 Mason cards, and My box has 1. Change that, or drop Mason.',
  ],
  [
    { requiredRoleIds: ['sorceress'] },
    owning(['base'], { seer: NEVER }),
    'Sorceress needs 1 Seer card, which My box never suggests. Change that, or drop Sorceress.',
  ],
  [
    { playerCount: 30 },
    owning(['base'], { villager: only(5) }),
    'There are too few cards for 30 players. My box has 5 Villager cards: 13 would do.',
  ],
  [
    {},
    owning(['base'], { werewolf: NEVER }),
    'There are too few cards for 12 players. My box never suggests Werewolf: allowing it would do.',
  ],
  [
    { playerCount: 30 },
    owning(['base'], { werewolf: NEVER, villager: NEVER }),
    'There are too few cards for 30 players. The limits in My box are the cause: lift some of them.',
  ],
])('refuses %j', (request, collection, error) => {
  expect(generate(request, collection)).toEqual({ error });
});

test.each([
  [
    { playerCount: 68 },
    BASE,
    'No deck comes within ±2 of 0; the nearest is −4. Add a card set, or aim for −2.',
  ],
  [
    { playerCount: 10, targetBalance: -10 },
    owning(['base'], { werewolf: only(1) }),
    'No deck comes within ±2 of −10; the nearest is −6. My box has 1 Werewolf card: 2 would do.',
  ],
  [
    { playerCount: 60 },
    owning(['base'], { seer: NEVER, spellcaster: NEVER }),
    'No deck comes within ±2 of 0; the nearest is −4. My box never suggests Seer: allowing it would do.',
  ],
  [
    { playerCount: 5, requiredRoleIds: cards('hunter seer') },
    BASE,
    'No deck comes within ±2 of 0; the nearest is +6. Dropping the required Seer would do.',
  ],
])('warns of %j', (request, collection, warning) => {
  expect(generate(request, collection).warning).toBe(warning);
});

test('required roles come first, and bring what they need', () => {
  const { roleIds } = generate({ requiredRoleIds: cards('tanner apprentice-seer mason') }, EXTREME);
  expect(roleIds.slice(0, 5)).toEqual(cards('tanner apprentice-seer mason seer mason'));
});

test('an expansion needs a core box', () => {
  expect(inEnglish(setsProblem(['bonus', 'pro']))).toMatch(/core box/);
  expect(setsProblem(['crowdfunded'])).toBeNull();
});

test('the core boxes are named when none is owned', () => {
  expect(inEnglish(setsProblem([]))).toBe(
    'Choose at least one core box. They are Fourth Edition, Extreme and Crowdfunded printing.',
  );
});

test('a form learns beforehand what generating would say', () => {
  expect([12, 4, 68].map((playerCount) => worded(checkRequest(asking({ playerCount }), BASE)))).toEqual([
    { error: null, warning: null },
    { error: 'Choose 5 to 68 players.', warning: null },
    { error: null, warning: generate({ playerCount: 68 }).warning },
  ]);
});

test.each([
  [
    'a needed card that is not owned',
    { requiredRoleIds: cards('hunter mason sorceress') },
    owning(['base'], { seer: only(0) }),
    'Sorceress needs 1 Seer card, and My box has none. Change that, or drop Sorceress.',
  ],
  [
    'a role that needs both a Seer and a pack',
    { requiredRoleIds: ['kamikaze-wolf'] },
    owning(['crowdfunded'], { seer: NEVER }),
    'Kamikaze Wolf needs 1 Seer card, which My box never suggests. Change that, or drop Kamikaze Wolf.',
  ],
  [
    'a table full of required Villagers',
    { playerCount: 68, requiredRoleIds: cards('seer witch hunter bodyguard tanner mason*3 villager*60') },
    BASE,
    'The deck needs 13 wolves, and the required roles leave no room. Drop 13 roles.',
  ],
  [
    'roles that only the largest table can seat',
    { playerCount: 66, requiredRoleIds: cards('werewolf*13 villager*55') },
    BASE,
    '68 required roles are too many for 66 players. Drop 2 roles, or play with 68.',
  ],
  [
    'a Mason with no seat for a second',
    { playerCount: 5, requiredRoleIds: cards('werewolf seer witch hunter mason') },
    BASE,
    'The deck needs 2 Mason cards, and the required roles leave no room. Drop 1 role, or play with 6.',
  ],
  [
    'two wolves too many',
    { playerCount: 6, requiredRoleIds: cards('werewolf*4') },
    BASE,
    '4 wolves among 6 players would win at the deal. Drop 2 wolves, or play with 9.',
  ],
])('the refusal of %s names the cure', (_, request, collection, error) => {
  expect(generate(request, collection)).toEqual({ error });
});

test('a required role is dealt though My box never suggests it, and a needed one when it is owned', () => {
  const box = { sorceress: NEVER, seer: only(1) };
  const { roleIds } = generate({ requiredRoleIds: ['sorceress'] }, owning(['base'], box));
  expect(roleIds.slice(0, 2)).toEqual(['sorceress', 'seer']);
});

test.each([
  [
    'Fewer required roles would do.',
    { playerCount: 5, requiredRoleIds: cards('hunter seer witch bodyguard') },
    BASE,
  ],
  ['Add a card set, or aim for −2.', { playerCount: 68, requiredRoleIds: ['seer'] }, BASE],
  ['Add a card set, or aim for −2.', { playerCount: 68 }, owning(['base'], { 'wolf-cub': NEVER })],
])('a warning ends “%s” for %j', (remedy, request, collection) => {
  expect(generate(request, collection).warning.split('. ').at(-1)).toBe(remedy);
});

test('a warning offers no set when all are owned, and no target that is off the scale', () => {
  const request = asking({ playerCount: 5, targetBalance: 10 });
  expect(
    [-12, -13].map((nearest) =>
      inEnglish(missWarning(nearest, request, EVERYTHING))
        .split('. ')
        .at(-1),
    ),
  ).toEqual(['Change the number of players, or aim for −10.', 'Change the number of players.']);
});

test('with no card set, the cure for a shortage is a core box', () => {
  expect(generate({}, owning([], { villager: only(2) })).error).toBe(
    'There are too few cards for 12 players. Add a core box.',
  );
});
