import { inWords } from '../../../scripts/inWords';
import { BUNDLED_ROLES, ROLES } from '../../data/catalog';
import { drawSpareCard, houseRulesFor, nightOrder, roleScript } from '..';
import { seededRandom } from '../random';
import { RULEBOOK } from '../rulebook';

const roles = (ids) => ids.split(' ').map((id) => BUNDLED_ROLES.get(id));

test('the night order has one call for the pack, and none for a role that sleeps', () => {
  expect(inWords(nightOrder(roles('seer wolf-cub hunter werewolf mason')))).toEqual([
    { roleId: 'mason', title: 'Masons', firstNightOnly: true },
    { roleId: 'werewolf', title: 'Werewolves', firstNightOnly: false },
    { roleId: 'seer', title: 'Seer', firstNightOnly: false },
  ]);
});

test('the catalog and the role files agree on who wakes, and when', () => {
  for (const role of ROLES.filter(({ id }) => id !== 'apprentice-seer')) {
    const calls = nightOrder([role]);
    expect([role.id, calls.length > 0]).toEqual([role.id, role.nightOrder !== null]);
    expect([role.id, calls.length > 0 && calls.every((call) => call.firstNightOnly)]).toEqual([
      role.id,
      role.firstNightOnly,
    ]);
  }
});

test('a role’s calls have names that tell them apart in a saved game', () => {
  const namesOf = (role) => RULEBOOK.powersOf(role).flatMap(({ call }) => (call ? [call.name] : []));
  expect(ROLES.filter((role) => new Set(namesOf(role)).size < namesOf(role).length)).toEqual([]);
});

test.each([
  ['villager', 'Never'],
  ['seer', 'Every night'],
  ['dire-wolf', 'With the pack every night, and alone on night 1'],
  ['mystery-wolf', 'With the pack every night, and alone on nights 2 and 3'],
  ['dreamwolf', 'With the pack on some nights'],
  ['hunter', 'Never called; the board asks when it matters'],
  ['assassin', 'Never called; the board asks when it matters'],
  ['mason', 'On night 1'],
  ['apprentice-seer', 'Only at the call of a role that it has taken over'],
])('the guide says when the %s wakes', (id, wakes) => {
  expect(inWords(roleScript(BUNDLED_ROLES.get(id))).wakes).toBe(wakes);
});

test('the guide has the words and the hint for a role that is asked, not called', () => {
  expect(roles('hunter martyr').flatMap((role) => inWords(roleScript(role)).calls)).toEqual([
    {
      say: 'Silence, please. Hunter, you may take one player with you. Point to them now.',
      signal: 'The Hunter chooses now. Tap the player they point to.',
    },
    { say: null, signal: 'The Martyr may offer to die instead. Pause a moment before any card is shown.' },
  ]);
});

test('only the house rules that a deck can feel are listed', () => {
  expect(houseRulesFor(roles('werewolf seer'))).toEqual([
    'firstNightKill',
    'reveal',
    'voting',
    'callDeadRoles',
  ]);
  expect(houseRulesFor(roles(`werewolf${' villager'.repeat(8)}`))).toContain('doubleUntil');
  expect(houseRulesFor(roles('werewolf witch tanner bodyguard'))).toEqual([
    'firstNightKill',
    'guardSelf',
    'tannerEndsGame',
    'witchSeesVictim',
    'witchUses',
    'reveal',
    'voting',
    'callDeadRoles',
  ]);
});

test('the spare card comes from outside the deck, and is still of use on night 3', () => {
  const offered = roles('werewolf villager seer hunter cupid ghost tanner minion mayor lycan mad-destroyer');
  const drawn = Array.from({ length: 60 }, (_, seed) =>
    drawSpareCard(roles('werewolf drunk seer'), offered, seededRandom(seed)),
  );
  expect([...new Set(drawn)].sort()).toEqual(['hunter', 'lycan', 'villager', 'werewolf']);
  expect(drawSpareCard(roles('werewolf seer'), offered, seededRandom(1))).toBeNull();
  expect(drawSpareCard(roles('werewolf drunk'), [], seededRandom(1))).toBeNull();
});
