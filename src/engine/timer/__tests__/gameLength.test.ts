import { gameOf } from '../../../../test/games';
import { clockedMs, phasesOf } from '../gameLength';
import { lengthsOf, minutesLeft, proposePlan } from '../pacing';

const USUAL = {
  dayMs: 300_000,
  nightMs: 120_000,
  defenseMs: 60_000,
  dayShrinkMs: 0,
  clockRunsInDefense: false,
};

/** A round takes 8 minutes by the usual clocks, and 2:50 by the shortest. */
const rounds = (count) =>
  Array.from({ length: count }, (_, at) => [
    { phase: 'night', round: at + 1, alive: 9, steps: 2 },
    { phase: 'day', round: at + 1, alive: 9, steps: 1 },
  ]).flat();

test('a game’s phases have their calls, their verdicts and who was left', () => {
  const { game } = gameOf('werewolf seer cupid')
    .night({ werewolf: 'Di' })
    .day({ accuse: 'Bo', eliminate: 'Ed' });
  const phases = phasesOf(game);
  expect(phases).toEqual([
    { phase: 'night', round: 1, alive: 8, steps: 4 },
    { phase: 'day', round: 1, alive: 7, steps: 2 },
    { phase: 'night', round: 2, alive: 6, steps: 0 },
  ]);
  const minutes = (changes) => clockedMs(phases, { ...USUAL, ...changes }) / 60_000;
  expect([{}, { clockRunsInDefense: true }, { nightMs: 30_000 }].map(minutes)).toEqual([11, 9, 8.5]);
});

test('what is left is told by the middle game and the longest', () => {
  expect(minutesLeft({ games: [13, 1, 2].map(rounds) }, USUAL)).toEqual({ likely: 16, most: 104 });
});

test('a plan’s night grows with its calls, and its days don’t shrink', () => {
  const clocks = { dayMs: 120_000, nightMs: 30_000, defenseMs: 20_000 };
  expect(lengthsOf(clocks, 4)).toEqual({ ...clocks, nightMs: 60_000, dayShrinkMs: 0 });
});

test.each([
  [54, { doubleUntil: null, fits: true, roomy: true, most: 48, clocks: { dayMs: 300_000 } }],
  [53, { doubleUntil: null, clocks: { dayMs: 285_000, nightMs: 105_000, defenseMs: 55_000 } }],
  [30, { doubleUntil: null, roomy: true, clocks: { dayMs: 180_000, nightMs: 60_000, defenseMs: 30_000 } }],
  [29, { doubleUntil: 8, roomy: true }],
  [19, { doubleUntil: 8, fits: true, roomy: false }],
  [12, { doubleUntil: 8, fits: true, clocks: { dayMs: 120_000, nightMs: 30_000, defenseMs: 20_000 } }],
  [11, { doubleUntil: 8, fits: false, roomy: false, most: 12 }],
])('the plan for %i minutes, with six rounds to go or four at a quick pace', (minutes, plan) => {
  const samples = [
    { doubleUntil: null, games: [rounds(6)] },
    { doubleUntil: 8, games: [rounds(4)] },
  ];
  expect(proposePlan(samples, minutes, USUAL)).toMatchObject(plan);
});

describe('a plan', () => {
  const sample = (doubleUntil, phases) => ({ doubleUntil, games: [phases] });

  test('with time to spare keeps the moderator’s own clocks to the second', () => {
    expect(proposePlan([sample(null, rounds(2))], 60, { ...USUAL, dayMs: 200_000 }).clocks.dayMs).toBe(
      200_000,
    );
  });

  test('leaves a night long enough for the calls of a later night, and not for all of the first’s', () => {
    const phases = rounds(2).map((phase, at) => ({ ...phase, steps: [9, 1, 4, 1][at] }));
    expect(proposePlan([sample(null, phases)], 1, USUAL).clocks.nightMs).toBe(60_000);
    expect(proposePlan([sample(null, rounds(3).slice(3))], 1, USUAL).clocks.nightMs).toBe(30_000);
    expect(proposePlan([sample(null, rounds(1))], 1, USUAL).clocks.nightMs).toBe(15_000);
  });
});
