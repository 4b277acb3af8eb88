import { followGame } from '../followGame';
import { extendClock, newTimer, pauseClock, refitClocks, resetClock, startClock, timerAt } from '../timer';

const settings = {
  dayMs: 300_000,
  nightMs: 120_000,
  defenseMs: 60_000,
  dayShrinkMs: 0,
  clockRunsInDefense: false,
};
const day = {
  gameId: 'a',
  phase: 'day',
  round: 1,
  eventCount: 9,
  floor: 'open',
  eliminations: 0,
  dayLimitMs: null,
};
const defense = { ...day, floor: 'defense' };
const at = (seconds, changes = {}) => ({ settings: { ...settings, ...changes }, now: seconds * 1000 });
const shown = ({ preset, clocks }, which = preset) =>
  `${which} ${clocks[which].status} ${clocks[which].remainingMs / 1000}`;
const dayAt = (seconds) => timerAt(startClock(newTimer(day, settings), 'day', at(0)), seconds * 1000);

test('a clock goes by its end time, stops at zero and gains nothing from a clock set back', () => {
  expect([20, 300, 900].map((seconds) => shown(dayAt(seconds)))).toEqual([
    'day running 280',
    'day done 0',
    'day done 0',
  ]);
  expect(shown(timerAt(dayAt(20), 0))).toBe('day running 280');
  expect(shown(startClock(dayAt(900), 'day', at(900)))).toBe('day running 300');
});

test('a paused clock holds, and one that never ran stays idle', () => {
  const paused = timerAt(pauseClock(dayAt(20), 'day'), 90_000);
  expect([shown(paused), shown(pauseClock(paused, 'night'), 'night')]).toEqual([
    'day paused 280',
    'night idle 120',
  ]);
  expect(shown(timerAt(startClock(paused, 'day', at(90)), 100_000))).toBe('day running 270');
  expect(shown(resetClock(paused, 'day', at(90)))).toBe('day idle 300');
});

test('30 seconds can be added at any time, and restart a clock at zero', () => {
  const longer = extendClock(dayAt(20), 'day', at(20));
  expect([shown(timerAt(longer, 21_000)), longer.clocks.day.totalMs]).toEqual(['day running 309', 310_000]);
  expect(shown(extendClock(dayAt(900), 'day', at(900)))).toBe('day running 30');
  expect(shown(timerAt(extendClock(newTimer(null, settings), 'day', at(0)), 99_000))).toBe('day idle 330');
});

test.each([
  [{ round: 3 }, { dayShrinkMs: 30_000 }, 240],
  [{ round: 20 }, { dayShrinkMs: 30_000 }, 60],
  [{ round: 20 }, { dayShrinkMs: 30_000, dayMs: 40_000 }, 40],
  [{ dayLimitMs: 60_000 }, {}, 60],
])('at %j with %j a day lasts %i seconds', (moment, changes, seconds) => {
  const timer = newTimer({ ...day, ...moment }, { ...settings, ...changes });
  expect([shown(timer), shown(timer, 'night')]).toEqual([`day idle ${seconds}`, 'night idle 120']);
});

test('new lengths leave a started clock alone', () => {
  const timer = refitClocks(dayAt(20), at(20, { dayMs: 10_000, nightMs: 10_000 }));
  expect([shown(timer), shown(timer, 'night')]).toEqual(['day running 280', 'night idle 10']);
  expect(shown(followGame(newTimer(day, settings), { ...day, dayLimitMs: 60_000 }, at(0)))).toBe(
    'day idle 60',
  );
});

test('an accusation pauses the day, and the verdict resumes only a day that it paused', () => {
  const accused = followGame(dayAt(20), defense, at(20));
  expect([shown(accused), shown(accused, 'day')]).toEqual(['defense running 60', 'day paused 280']);
  const after = followGame(timerAt(accused, 50_000), day, at(50));
  expect([shown(after), shown(after, 'defense')]).toEqual(['day running 280', 'defense idle 60']);
  expect(shown(followGame(followGame(pauseClock(dayAt(20), 'day'), defense, at(20)), day, at(20)))).toBe(
    'day paused 280',
  );
  expect(shown(followGame(resetClock(accused, 'day', at(20)), day, at(20)))).toBe('day idle 300');
  expect(shown(newTimer(defense, settings))).toBe('defense idle 60');
});

test('a day can run through a defense, but never beside the night', () => {
  const through = at(20, { clockRunsInDefense: true });
  expect(shown(followGame(dayAt(20), defense, through), 'day')).toBe('day running 280');
  const night = startClock(dayAt(20), 'night', through);
  expect([shown(night, 'day'), shown(startClock(night, 'day', through), 'night')]).toEqual([
    'day paused 280',
    'night paused 120',
  ]);
});

test.each([[{ ...day, gameId: 'b' }], [{ ...day, round: 2 }], [{ ...day, phase: 'night' }], [null]])(
  'moving on to %j resets the clocks',
  (moment) => {
    expect(shown(followGame(dayAt(20), moment, at(20)), 'day')).toBe('day idle 300');
  },
);

test('the clocks run on within a phase, and with no game at all', () => {
  expect(shown(followGame(dayAt(20), { ...day }, at(20)))).toBe('day running 280');
  expect(shown(followGame(startClock(newTimer(null, settings), 'night', at(0)), null, at(0)))).toBe(
    'night running 120',
  );
});

test('each accusation gets a whole defense, whatever was left of the last', () => {
  const begun = timerAt(startClock(newTimer(day, settings), 'defense', at(0)), 20_000);
  expect(shown(followGame(begun, defense, at(20)))).toBe('defense running 60');
});

test('a step of the game that changes no clock leaves the clocks as the same object', () => {
  const accused = timerAt(followGame(dayAt(20), defense, at(20)), 50_000);
  expect(followGame(accused, { ...defense }, at(50)).clocks).toBe(accused.clocks);
});

test('the day counts as interrupted from the accusation to the verdict', () => {
  const accused = followGame(dayAt(20), defense, at(20));
  const timers = [dayAt(20), accused, followGame(accused, day, at(20))];
  expect(timers.map(({ dayInterrupted }) => dayInterrupted)).toEqual([false, true, false]);
});

test.each([
  ['runs on while a role is asked', { floor: null }, 'day running 280'],
  ['stops when the table is told that no vote is left', { floor: 'closed' }, 'day paused 280'],
])('the day %s', (_, change, clock) => {
  expect(shown(followGame(dayAt(20), { ...day, ...change }, at(20)))).toBe(clock);
});

test('an elimination stops the day while a role is still being asked', () => {
  const asking = followGame(dayAt(20), { ...day, floor: null }, at(20));
  expect(shown(followGame(asking, { ...day, floor: null, eliminations: 1 }, at(20)))).toBe('day paused 280');
});

test('a plan that changes one length reaches that clock, and leaves a running one alone', () => {
  const timer = followGame(dayAt(20), { ...day, lengths: { defenseMs: 20_000 } }, at(20));
  expect([shown(timer), shown(timer, 'defense')]).toEqual(['day running 280', 'defense idle 20']);
});

test('a defense clock that was started by hand is not reset by a question', () => {
  const timer = startClock(dayAt(20), 'defense', at(20));
  expect(shown(followGame(timer, { ...day, floor: null }, at(20)))).toBe('defense running 60');
});
