import { runScenario } from '../../scripts/scenario/run';

const seats = { Ann: 'werewolf', Bo: 'seer', Cy: 'villager', Di: 'villager', Ed: 'villager' };

test.each([
  [{ night: {}, expect: { death: [] } }, 'unknown key at play.0.expect.death'],
  [{ night: { sear: 'Ann' } }, 'unknown role sear'],
  [{ night: { seer: 'Zed' } }, 'unknown name Zed'],
  [{ night: {}, expect: { barred: { seer: ['Zed'] } } }, 'unknown name Zed'],
  [{ night: { hunter: 'Ann' } }, 'no prompt took hunter: Ann'],
  [{ night: { werewolf: ['Cy', 'Di'] } }, 'no prompt took werewolf: Di'],
  [{ day: {} }, 'day 1: expected day, actual night'],
  [{ expect: {} }, 'each step needs one of night and day'],
  [{ night: { werewolf: 'Cy' }, expect: { deaths: [] } }, 'night 1: deaths: expected [], actual ["Cy"]'],
  [{ night: {}, expect: { calls: ['seer', 'werewolf'] } }, 'calls: expected'],
  [{ night: {}, expect: { uncalled: ['seer'] } }, 'uncalled: expected'],
  [{ night: {}, expect: { pretend: ['seer'] } }, 'pretend: expected'],
  [{ night: {}, expect: { barred: { seer: ['Ann'] } } }, 'barred seer: expected'],
  [{ night: { seer: 'Cy' }, expect: { told: { seer: true } } }, 'told seer: expected true, actual [false]'],
  [{ night: {}, expect: { roles: { Bo: 'witch' } } }, 'roles Bo: expected'],
  [{ night: null, expect: { over: true } }, 'over: expected true'],
  [{ night: {}, expect: { winners: ['Ann'] } }, 'winners: expected'],
])('%j fails with “%s”', (step, failure) => {
  expect(runScenario({ name: 'A game', seats, play: [step] })).toContain(failure);
});

test('a game that ends unannounced fails', () => {
  expect(runScenario({ name: 'A game', seats, play: [{ night: {} }, { day: { eliminate: 'Ann' } }] })).toBe(
    'day 1: over: expected false, actual true',
  );
});
