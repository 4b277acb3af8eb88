// What the builder, the bots and the search read off a role.
import { BUNDLED_ROLES, ROLES } from '../../../data/catalog';
import { ENGLISH } from '../../../data/messages/en';
import { ENGLISH_GRAMMAR } from '../../../data/messages/en/grammar';
import { BLANK_ROLE_FORM, customRoleProblems, PRINTED_SETS, roleKey, searchRoles, weightWarning } from '..';
import { knight } from '../../__tests__/helpers';
import { inEnglish, renderer } from '../../messages';
import { mechanismsOf } from '../../roleMechanisms';

test.each([
  ['none', 'villager'],
  ['revenge', 'hunter'],
  ['protect', 'bodyguard'],
  ['kill', 'huntress'],
  ['inspect', 'seer'],
])('a custom role with the power “%s” has the traits of the %s', (power, id) => {
  const traitsOf = (role) => [role.ability, role.lengthEffect, new Set(mechanismsOf(role))];
  expect(traitsOf(knight({ power }))).toEqual(traitsOf(BUNDLED_ROLES.get(id)));
});

test('a custom role that marks has no other trait, and one that kills is described so', () => {
  expect(knight({ power: 'mark' })).toMatchObject({
    ability: 'other',
    mechanisms: ['mark'],
    custom: { words: '' },
  });
  expect(knight({ power: 'kill' }).description).toContain('Each night, may kill one player.');
});

test.each([
  ['mama-wolf', 'disguise', true],
  ['mummer', 'vote', true],
  ['mayor', 'vote', true],
  ['spoiler', 'win-rule', true],
  ['chupacabra', 'win-rule', true],
  ['tough-girl', 'solo-win', false],
])('the %s’s powers show the mechanism %s: %s', (id, mechanism, shown) => {
  expect(mechanismsOf({ ...BUNDLED_ROLES.get(id), mechanisms: [] }).includes(mechanism)).toBe(shown);
});

test('a blank form asks for a name, and a vampire is warned of a weight above zero', () => {
  expect(inEnglish(customRoleProblems(BLANK_ROLE_FORM, []).name)).toBe('Give the role a name.');
  const warns = (weight) => weightWarning({ ...BLANK_ROLE_FORM, team: 'vampire', weight }) !== null;
  expect([0, 1].map(warns)).toEqual([false, true]);
});

test('roles are listed under the sets that print them, and not under a box of sets', () => {
  expect(new Set(PRINTED_SETS.map(({ id }) => id))).toEqual(new Set(ROLES.flatMap(({ setIds }) => setIds)));
});

describe('in another language', () => {
  const roles = { hunter: { name: 'Chasseur du bois' }, 'eye-of-the-seer': { name: 'Œil' } };
  const inFrench = renderer({ ...ENGLISH_GRAMMAR, messages: ENGLISH, roles });
  const found = (query, among = ROLES) => searchRoles(among, query, inFrench).map(({ id }) => id);

  test.each([
    ['bois chasseur', 'hunter'],
    ['Chasseur du bois (Hunter)', 'hunter'],
    ['oeil', 'eye-of-the-seer'],
  ])('“%s” finds the %s', (query, id) => expect(found(query)).toEqual([id]));

  test('a name that begins with the search, in either language, comes first', () => {
    expect(found('chass', [knight({ name: 'Pourchasse' }), BUNDLED_ROLES.get('hunter')])).toEqual([
      'hunter',
      'own',
    ]);
  });

  test('a custom role can’t take a name that only that language has', () => {
    const { name } = customRoleProblems({ ...BLANK_ROLE_FORM, name: 'œil' }, [], [inEnglish, inFrench]);
    expect(inFrench(name)).toContain('Œil');
    expect(roleKey('L’œil')).toBe(roleKey('loeil'));
  });
});
