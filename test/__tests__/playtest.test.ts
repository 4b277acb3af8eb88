import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { playBatch } from '../../scripts/playtest/run';
import { ROLES } from '../../src/data/catalog';
import { teamClaim } from '../../src/engine/game/winning';
import { aloud } from '../../src/engine/messages/message';
import { RULEBOOK } from '../../src/engine/rulebook';

test('a seeded slice of bot games holds every role and breaks no rule', () => {
  const { violations, rolesSeen } = playBatch({ games: ROLES.length, seed: 1 });
  expect(violations).toEqual([]);
  expect(rolesSeen).toHaveLength(ROLES.length);
});

test.each([
  ['a Flipper goes home', 3984],
  ['a victim goes home while a question is open', 15016],
  ['a Reanimator is revived while being asked', 15333],
])('no rule is broken when %s', (_, seed) => {
  expect(playBatch({ games: 1, seed }).violations).toEqual([]);
});

test('one wolf among five loses a quarter of its games to a random vote', () => {
  const { winners } = playBatch({ games: 800, seed: 1, deck: ['werewolf', ...Array(4).fill('villager')] });
  expect(winners.filter((winner) => winner === 'village').length / 800).toBeCloseTo(0.25, 1);
});

test('the referee takes only types from the engine', () => {
  const folder = join(__dirname, '../../scripts/playtest/referee');
  const imports = readdirSync(folder).flatMap((file) =>
    readFileSync(join(folder, file), 'utf8').match(/^import [^;]+/gm),
  );
  expect(imports.filter((line) => !/^import type |'\.\/\w+'|src\/data\/catalog/.test(line))).toEqual([]);
});

describe('a rule that is broken on purpose', () => {
  /** The rulebook with these parts of each power and mark replaced. */
  function rulebookWith(change) {
    const changed = (part) =>
      Object.fromEntries(Object.entries({ ...part, ...change(part) }).filter(([, value]) => value));
    const powers = new Map(ROLES.map((role) => [role.id, RULEBOOK.powersOf(role).map(changed)]));
    const marks = new Map([...RULEBOOK.marks].map(([kind, rule]) => [kind, changed(rule)]));
    return { ...RULEBOOK, powersOf: ({ id }) => powers.get(id), marks };
  }

  const toWolves = ({ game }, claims) =>
    claims.map((claim) => (claim.winner === 'village' ? teamClaim(game, 'werewolf', claim.reason) : claim));
  const unlimited = ({ call }) =>
    call?.choices?.some(({ once }) => once) && {
      call: { ...call, choices: call.choices.map((choice) => ({ ...choice, once: undefined })) },
    };
  const blurt = ({ self, role }) => aloud('mark.exposed.notice', { player: self, role: role.id });

  test.each([
    ['no defense works', 'bodyguard witch', () => ({ defense: undefined }), 'died in spite of'],
    ['deaths set nothing off', 'hunter', () => ({ death: undefined }), 'set nothing off'],
    ['lovers die alone', 'cupid', ({ kind }) => kind && { death: undefined }, 'linked to'],
    [
      'the village’s wins go to the wolves',
      'seer',
      () => ({ amend: { order: 0, ending: toWolves } }),
      'werewolf team won without',
    ],
    ['no team can win', 'seer', () => ({ veto: () => true }), 'play goes on'],
    ['nothing is ever spent', 'huntress', unlimited, 'once-only power twice'],
    ['every vote weighs the same', 'mayor the-mummy', () => ({ ballot: undefined }), 'the wrong result'],
    ['dawn names the living’s cards', 'seer', () => ({ notice: blurt }), 'a hidden role is read aloud'],
    ['the dead wake', 'seer', () => ({ posthumous: true }), 'an absent player is'],
  ])('is found: %s', (_, roles, change, violation) => {
    const cards = [...roles.split(' '), 'werewolf', ...Array(5).fill('villager')];
    const rulebook = rulebookWith(change);
    const fails = (seed) => playBatch({ games: 1, seed, cards, rulebook }).violations[0]?.includes(violation);
    expect([...Array(100).keys()].some(fails)).toBe(true);
  });
});
