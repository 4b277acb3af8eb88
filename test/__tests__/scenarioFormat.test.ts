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
  [{ night: { werewolf: 'Cy' }, expect: { alive: Object.keys(seats) } }, 'alive: expected'],
  [{ night: {}, expect: { picks: { werewolf: 2 } } }, 'picks werewolf: expected 2, actual 1'],
  [{ night: {}, expect: { picks: { witch: 0 } } }, 'picks witch: that role had no prompt'],
  [{ night: {}, expect: { barred: { witch: 'Ann' } } }, 'barred witch: that role had no prompt'],
  [{ night: {}, expect: { awake: { witch: [] } } }, 'awake witch: that role had no prompt'],
  [{ night: {}, expect: { told: { witch: [] } } }, 'told witch: expected'],
  [{ night: {}, expect: { unsaid: [] } }, 'an empty list tests nothing'],
  [{ night: { werewolf: 'Ann' }, expect: { over: true, clockLimit: null } }, 'clockLimit: expected'],
  [{ night: { mend: { revive: 'Cy' } } }, 'night 1: Cy'],
  [{ night: { mend: { eliminate: 'Cy' } } }, 'no vote at dawn'],
  [{ night: { mend: { home: 'Cy', revive: 'Cy' } } }, 'a correction has one key'],
])('%j fails with “%s”', (step, failure) => {
  expect(runScenario({ name: 'A game', seats, play: [step] })).toContain(failure);
});

test('each kind of correction is made, in the order written', () => {
  const mend = [
    { join: { name: 'Zed', role: 'villager', after: 'Ed' } },
    { role: { Zed: 'mad-bomber' } },
    { swap: ['Zed', 'Di'] },
    { chairs: ['Ann', 'Ed'] },
    { revive: 'Cy' },
    { home: 'Bo' },
  ];
  const play = [
    {
      night: { werewolf: 'Cy', mend },
      expect: { deaths: [], unsaid: 'Cy', alive: ['Ann', 'Cy', 'Di', 'Ed', 'Zed'] },
    },
    { day: { mend: { eliminate: 'Di' } }, expect: { deaths: ['Ann', 'Cy', 'Di'], over: true } },
  ];
  expect(runScenario({ name: 'A game', seats, play })).toBeNull();
});

test('a game that ends unannounced fails', () => {
  expect(runScenario({ name: 'A game', seats, play: [{ night: {} }, { day: { eliminate: 'Ann' } }] })).toBe(
    'day 1: over: expected false, actual true',
  );
});
