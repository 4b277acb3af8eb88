import { BUNDLED_ROLES } from '../../../data/catalog';
import { simulateGames } from '../../bots';
import { offeredRoles } from '../../catalog';
import { generateDeck } from '../../deck';
import { DEFAULT_HOUSE_RULES } from '../../game/record';
import { seededRandom } from '../../random';
import { GAMES_A_PACE, pacesFor, proposePlan, restOf, punctualityOf } from '../pacing';

const USUAL = {
  dayMs: 300_000,
  nightMs: 120_000,
  defenseMs: 60_000,
  dayShrinkMs: 0,
  clockRunsInDefense: false,
};

function tableOf(playerCount: number, set = 'base') {
  const request = {
    playerCount,
    targetBalance: 0,
    length: 'medium',
    difficulty: 'medium',
    information: 'normal',
    requiredRoleIds: [],
    wildCards: false,
  };
  const collection = { index: BUNDLED_ROLES, offered: offeredRoles([set], []), box: {} };
  const { roleIds } = generateDeck(request, collection, seededRandom(1));
  const play = (doubleUntil, count, seed?) =>
    simulateGames(
      { roleIds, index: BUNDLED_ROLES, rules: { ...DEFAULT_HOUSE_RULES, doubleUntil } },
      count,
      seed,
    ).map(({ phases }) => phases);
  const samples = pacesFor(playerCount, null).map((doubleUntil) => ({
    doubleUntil,
    games: play(doubleUntil, GAMES_A_PACE),
  }));
  return { play, planFor: (minutes: number, usual = USUAL) => proposePlan(samples, minutes, usual)! };
}

test.each(['base', 'extreme'])(
  '35 players with 60 minutes and a %s deck finish in time in 9 games of 10',
  (set) => {
    const { play, planFor } = tableOf(35, set);
    const { fits, clocks, doubleUntil } = planFor(60);
    const unseen = play(doubleUntil, 100, 2027);
    const msOf = ({ phase, steps }, defenses) =>
      phase === 'night'
        ? Math.max(clocks.nightMs, steps * 15_000)
        : clocks.dayMs + defenses * steps * clocks.defenseMs;
    const minutesWith = (defenses) =>
      unseen.map((phases) => phases.reduce((sum, phase) => sum + msOf(phase, defenses), 0) / 60_000);
    const inTimeWith = (defenses) => minutesWith(defenses).filter((minutes) => minutes <= 60).length;
    expect(fits).toBe(true);
    expect(inTimeWith(1)).toBeGreaterThanOrEqual(90);
    // There is room to spare someone before each vote, unless the day can't be any shorter.
    expect(inTimeWith(2) >= 90 || clocks.dayMs === 120_000).toBe(true);
    // The plan uses the hour, and doesn't just rush.
    expect(Math.max(...minutesWith(2))).toBeGreaterThan(50);
  },
);

test('ample time changes nothing, and with too little the clocks stop at their shortest', () => {
  const { planFor } = tableOf(12);
  expect(planFor(120)).toMatchObject({
    fits: true,
    doubleUntil: null,
    clocks: { dayMs: 300_000, nightMs: 120_000, defenseMs: 60_000 },
  });
  const shortest = { dayMs: 120_000, defenseMs: 20_000 };
  expect(planFor(5)).toMatchObject({ fits: false, doubleUntil: 8, clocks: shortest });
  const { clocks } = planFor(120, { ...USUAL, dayMs: 30_000, nightMs: 5000, defenseMs: 5000 });
  expect(clocks).toEqual(planFor(5).clocks);
  expect(clocks.nightMs).toBeGreaterThanOrEqual(30_000);
});

test('only quicker paces are tried, and none that would change nothing', () => {
  expect([pacesFor(35, null), pacesFor(35, 12), pacesFor(12, null), pacesFor(8, null)]).toEqual([
    [null, 16, 8],
    [12, 8],
    [null, 8],
    [null],
  ]);
});

test('a game under way is measured against what simulated games had left with as many alive', () => {
  const phases = [9, 8, 7, 6, 5, 4].map((alive, at) => ({
    phase: at % 2 ? 'day' : 'night',
    alive,
    round: 1,
    steps: 1,
  }));
  const left = (phase, alive) => restOf(phases, { phase, alive }).length;
  expect([left('night', 9), left('day', 6), left('day', 7), left('night', 10)]).toEqual([6, 3, 5, 6]);
  expect([30, 25, 19].map((minutes) => punctualityOf({ likely: 20, most: 30 }, minutes))).toEqual([
    'onTime',
    'tight',
    'late',
  ]);
});
