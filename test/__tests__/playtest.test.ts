import { playBatch } from '../../scripts/playtest/run';
import { ROLES } from '../../src/data/catalog';

test('a seeded slice of bot games holds every role and breaks no invariant', () => {
  const { violations, rolesSeen } = playBatch({ games: 60, seed: 1 });
  expect(violations).toEqual([]);
  expect(rolesSeen).toHaveLength(ROLES.length);
});

test('one wolf among five loses a quarter of its games to a random vote', () => {
  const { winners } = playBatch({ games: 800, seed: 1, deck: ['werewolf', ...Array(4).fill('villager')] });
  expect(winners.filter((winner) => winner === 'village').length / 800).toBeCloseTo(0.25, 1);
});
