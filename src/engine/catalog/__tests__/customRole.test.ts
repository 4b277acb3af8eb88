import {
  BLANK_ROLE_FORM,
  buildCustomRole,
  customRoleProblems,
  decksStoppedBy,
  formOf,
  withRoleReplaced,
} from '..';
import { indexRoles } from '../../../data/catalog';
import { CUSTOM_POWERS, CUSTOM_WAKINGS, TEAMS } from '../../../data/types';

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
    expect(customRoleProblems(form({ name }), [build()]).name).toBe(problem);
  });

  test('long words are refused only when they would be read', () => {
    const words = 'x'.repeat(141);
    expect(customRoleProblems(form({ words, power: 'kill' }), []).words).toMatch(/140 characters/);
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
    [' ', 'Point to your victim.'],
  ])('the words %j are read as %j', (words, spoken) => {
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

describe('an edit and the saved decks', () => {
  const deck = (...roleIds) => ({
    roleIds: [...roleIds, ...Array(6).fill('villager')],
    requiredRoleIds: roleIds,
  });

  test('only a deck that the edit itself would stop is named', () => {
    const index = indexRoles([build({ team: 'werewolf' })]);
    const decks = [deck('own'), deck('own', 'werewolf'), deck('seer')];
    expect(decksStoppedBy(build({ team: 'village' }), decks, index)).toEqual([deck('own')]);
    expect(decksStoppedBy(build({ team: 'werewolf', weight: -9 }), decks, index)).toEqual([]);
  });

  test('a deck that could not start anyway is not blamed on the edit', () => {
    expect(decksStoppedBy(build({ weight: 2 }), [deck('own')], indexRoles([build()]))).toEqual([]);
  });

  test('a deck can be moved to another copy of the role', () => {
    expect(withRoleReplaced(deck('own', 'seer'), 'own', 'old')).toEqual(deck('old', 'seer'));
  });
});
