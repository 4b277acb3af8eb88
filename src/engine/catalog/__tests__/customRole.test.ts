import {
  BLANK_ROLE_FORM,
  buildCustomRole,
  changeRoleForm,
  customRoleProblems,
  decksChangedBy,
  formOf,
  weightWarning,
} from '..';
import { indexRoles } from '../../../data/catalog';
import { CUSTOM_POWERS, CUSTOM_WAKINGS, TEAMS } from '../../../data/types';
import { inEnglish } from '../../messages/render';

const form = (fields) => ({ ...BLANK_ROLE_FORM, name: 'Knight', ...fields });
const build = (fields) => buildCustomRole('own', form(fields));

describe('refusals', () => {
  test.each([
    ['', 'Give the role a name.'],
    [' \u200b\u00a0', 'Give the role a name.'],
    ['x'.repeat(25), 'Keep the name to 24 characters.'],
    [' seer ', 'There is already a role called Seer.'],
    ['Doppelganger', 'There is already a role called Doppelgänger.'],
    ["frankenstein's  monster", 'There is already a role called Frankenstein’s Monster.'],
    ['KNIGHT', 'There is already a role called Knight.'],
    ['👩‍🚒'.repeat(24), null],
    ['预言家', null],
    ['<b>Bob</b>; DROP TABLE', null],
  ])('the name %j', (name, problem) => {
    const refusal = customRoleProblems(form({ name }), [build()]).name;
    expect(refusal && inEnglish(refusal)).toBe(problem);
  });

  test('a tower of accents, or a megabyte, is too long for the name and for the words', () => {
    for (const text of [`a${'\u0301'.repeat(50_000)}`, 'x'.repeat(1e6)]) {
      const problems = customRoleProblems(form({ name: text, words: text, power: 'kill' }), []);
      expect(Object.values(problems).map((problem) => inEnglish(problem))).toEqual([
        'Keep the name to 24 characters.',
        'Keep the words to 140 characters.',
      ]);
    }
  });

  test('long words are refused only when they would be read', () => {
    const words = 'x'.repeat(141);
    expect(inEnglish(customRoleProblems(form({ words, power: 'kill' }), []).words)).toMatch(/140 characters/);
    expect(customRoleProblems(form({ words: words.slice(1), power: 'kill' }), []).words).toBeNull();
    expect(customRoleProblems(form({ words }), []).words).toBeNull();
  });
});

describe('the role that a form builds', () => {
  test.each([
    ['protect', 'every-night', 240],
    ['kill', 'first-night', 480],
    ['kill', 'never', 480],
    ['inspect', 'every-night', 648],
    ['mark', 'every-night', 760],
    ['none', 'first-night', 760],
    ['none', 'never', null],
    ['revenge', 'never', null],
  ])('%s, waking %s, is called at %s', (power, wakes, nightOrder) => {
    expect(build({ power, wakes }).nightOrder).toBe(nightOrder);
  });

  test('a wolf with no call of its own has the pack’s place in the night', () => {
    expect(build({ team: 'werewolf' }).nightOrder).toBe(300);
    expect(build({ team: 'werewolf', hunts: false }).nightOrder).toBeNull();
  });

  test('only the werewolf team can hunt with the pack', () => {
    expect(TEAMS.filter((team) => build({ team, hunts: true }).wolf)).toEqual(['werewolf']);
    expect(build({ team: 'werewolf', hunts: false }).wolf).toBe(false);
  });

  test.each([
    ['  Draw your\r\n sword. ', 'Draw your sword.'],
    ['“Draw your sword.”', 'Draw your sword.'],
    ['"Yes" or "no"', '"Yes" or "no"'],
    ['« Dégaine. »', 'Dégaine.'],
    [' ', ''],
    ['Point to your victim.', ''],
  ])('the words %j are kept as %j', (words, spoken) => {
    expect(build({ power: 'kill', words }).custom.words).toBe(spoken);
  });

  test('it describes itself', () => {
    expect(build({ team: 'neutral', power: 'kill', wakes: 'first-night' }).description).toBe(
      'Plays alone, and wins by being alive at the end. On the first night, may kill one player.',
    );
    expect(build({ team: 'werewolf', power: 'revenge' }).description).toBe(
      'Hunts with the pack. When killed, may take any player along.',
    );
  });

  test.each([
    [{}, 'Plays for the village.'],
    [{ team: 'werewolf', hunts: false }, 'Sides with the wolves but is not one.'],
    [{ team: 'vampire' }, 'Counts as a Vampire, but takes no part in the bite.'],
    [{ wakes: 'every-night' }, 'Plays for the village. Each night, wakes when called.'],
  ])('%j is described as %j', (fields, description) => {
    expect(build(fields).description).toBe(description);
  });

  test('a role that sleeps is easy, needs no box or other card, and keeps no words', () => {
    expect(build({ words: 'Hello.' })).toMatchObject({
      difficulty: 'easy',
      setIds: [],
      needs: [],
      automation: 'full',
      custom: { wakes: 'never', words: '' },
    });
  });

  test('a night power wakes the role every night, which makes it harder', () => {
    expect(build({ power: 'kill' })).toMatchObject({
      difficulty: 'medium',
      custom: { wakes: 'every-night' },
    });
  });

  test.each([
    [{ wakes: 'first-night' }, true],
    [{ wakes: 'every-night' }, false],
    [{ wakes: 'first-night', team: 'werewolf' }, false],
  ])('%j is done after the first night: %j', (fields, done) => {
    expect(build(fields).firstNightOnly).toBe(done);
  });

  test.each([
    [{}, 'none'],
    [{ team: 'werewolf' }, 'kill'],
    [{ team: 'werewolf', power: 'inspect' }, 'inspect'],
  ])('%j has the ability %s', (fields, ability) => {
    expect(build(fields).ability).toBe(ability);
  });

  test('a village role that is moved to the werewolves starts as a hunter', () => {
    expect(buildCustomRole('own', { ...formOf(build()), team: 'werewolf' }).wolf).toBe(true);
  });

  test('opening any role and saving it changes nothing', () => {
    for (const team of TEAMS)
      for (const power of CUSTOM_POWERS)
        for (const wakes of CUSTOM_WAKINGS)
          for (const hunts of [true, false]) {
            const role = build({ team, power, wakes, hunts });
            expect(buildCustomRole('own', formOf(role))).toEqual(role);
          }
  });
});

describe('the weight', () => {
  const after = (...patches) => patches.reduce(changeRoleForm, BLANK_ROLE_FORM);

  test.each([
    [[{ team: 'werewolf' }], -6],
    [[{ team: 'werewolf' }, { hunts: false }], -3],
    [[{ team: 'vampire' }], -7],
    [[{ team: 'neutral' }], -2],
    [[{ team: 'werewolf' }, { team: 'village' }], 1],
    [[{ weight: -9 }, { team: 'werewolf' }], -9],
  ])('after %j is %i', (patches, weight) => {
    expect(after(...patches).weight).toBe(weight);
  });

  test('of an enemy gets a warning when it is above zero', () => {
    expect(inEnglish(weightWarning(after({ weight: 3 }, { team: 'werewolf' })))).toMatch(
      /below zero. Try −6/,
    );
    expect([after({ weight: 3 }), after({ team: 'vampire' })].map(weightWarning)).toEqual([null, null]);
  });
});

test('a deck that could not start anyway takes an edit like any other', () => {
  const deck = { roleIds: ['own', ...Array(6).fill('villager')] };
  expect(decksChangedBy(build({ weight: 2 }), [deck], indexRoles([build()]))).toEqual([
    { deck, balanceBefore: 7, balanceAfter: 8, keepsOldRole: false },
  ]);
});
