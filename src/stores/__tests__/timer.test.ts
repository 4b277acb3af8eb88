import { fakeFeedback } from '../../../test/fakeFeedback';
import { answerTo, quietGameOnDay } from '../../../test/quietGame';
import { fakeStorage } from '../../../test/storage/fakeStorage';
import { sqliteFile } from '../../../test/storage/nodeSql';
import type { Game } from '../../engine';
import { isClockEvent } from '../../engine/game/history';
import { formatClock } from '../../components/timer/clockText';
import type { Preset } from '../../engine/timer/timer';
import { provideServices, type Services } from '../../services';
import { DEFAULT_SETTINGS } from '../../services/storage/settings';
import { useLiveGame } from '../liveGame';
import { useSettings } from '../settings';
import { useTimer } from '../timer';
import { wireStores } from '../wiring';

let feedback: ReturnType<typeof fakeFeedback>;
const { start, pause, reset, extend, tick, follow } = useTimer.getState();

const wait = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

/** The app is suspended: time passes, and no timeout fires. */
function leaveFor(seconds: number) {
  jest.setSystemTime(Date.now() + seconds * 1000);
  tick();
}

function face(preset: Preset) {
  const { remainingMs, status } = useTimer.getState().clocks[preset];
  return `${formatClock(remainingMs)} ${status}`;
}

beforeEach(async () => {
  const storage = fakeStorage(await sqliteFile());
  jest.useFakeTimers();
  feedback = fakeFeedback();
  provideServices({ ...storage, ...feedback } as unknown as Services);
  wireStores();
  useSettings.setState(DEFAULT_SETTINGS);
  useTimer.getState().clear();
  jest.clearAllMocks();
});

test('a phone locked past zero shows 0:00, stopped, and signals once', async () => {
  feedback.alarm.allow.mockResolvedValue(false);
  start('defense');
  await wait(1);
  leaveFor(90);
  await wait(5);
  leaveFor(5);
  expect(face('defense')).toBe('0:00 done');
  expect(feedback.sound.play.mock.calls).toEqual([['alarm']]);
  expect(feedback.haptics.buzz.mock.calls).toEqual([['alarm']]);
});

test('leaving and returning 8 times ends with the stopwatch', async () => {
  start('defense');
  for (let trip = 0; trip < 8; trip++) {
    await wait(1.25);
    leaveFor(5.5);
  }
  await wait(5.99);
  expect(face('defense')).toBe('0:01 running');
  await wait(0.01);
  expect(face('defense')).toBe('0:00 done');
});

test('a pause holds the time, and wakes no JavaScript', async () => {
  start('defense');
  await wait(15);
  pause('defense');
  expect(jest.getTimerCount()).toBe(0);
  leaveFor(20);
  expect(face('defense')).toBe('0:45 paused');
  start('defense');
  await wait(5);
  expect(face('defense')).toBe('0:40 running');
});

test('a running clock changes once a second', async () => {
  start('day');
  const changed = jest.fn();
  const stop = useTimer.subscribe(changed);
  await wait(10);
  stop();
  expect(changed).toHaveBeenCalledTimes(10);
});

test('setting the phone’s time back adds no time', async () => {
  start('defense');
  await wait(10);
  leaveFor(-3600);
  await wait(10);
  expect(face('defense')).toBe('0:40 running');
});

test('30 seconds can be added while it runs, or at zero', async () => {
  start('defense');
  await wait(10);
  extend('defense');
  expect(face('defense')).toBe('1:20 running');
  await wait(100);
  extend('defense');
  expect(face('defense')).toBe('0:30 running');
  reset('defense');
  expect(face('defense')).toBe('1:00 idle');
});

test('a new length leaves a started clock alone', () => {
  start('day');
  useSettings.setState({ dayMs: 60_000, nightMs: 45_000 });
  expect([face('day'), face('night')]).toEqual(['5:00 running', '0:45 idle']);
});

test('with sound off it only vibrates', async () => {
  useSettings.setState({ sound: false });
  start('defense');
  await wait(60);
  expect(feedback.sound.play).not.toHaveBeenCalled();
  expect(feedback.haptics.buzz).toHaveBeenCalledWith('alarm');
  expect(feedback.alarm.set).toHaveBeenCalledWith(expect.objectContaining({ audible: false }));
});

describe('the lock-screen alarm', () => {
  test('is set once for the end, moved by more time, and canceled by a pause', async () => {
    const request = (seconds: number) => ({
      endsAt: startedAt + seconds * 1000,
      title: 'Defense time is up',
      audible: true,
    });
    const startedAt = Date.now();
    start('defense');
    await wait(5);
    extend('defense');
    await wait(5);
    pause('defense');
    expect(feedback.alarm.set.mock.calls.flat()).toEqual([request(60), request(90), null]);
  });

  test('is not set for a clock that was paused during the permission prompt', async () => {
    start('day');
    pause('day');
    await wait(1);
    expect(feedback.alarm.set.mock.calls).toEqual([[null]]);
  });

  test('is the only signal of a zero that passed while the phone was locked', async () => {
    feedback.alarm.wasPresented.mockResolvedValue(true);
    start('defense');
    await wait(1);
    leaveFor(90);
    await wait(1);
    expect(face('defense')).toBe('0:00 done');
    expect(feedback.sound.play).not.toHaveBeenCalled();
  });

  test('can be refused, and the timer still rings', async () => {
    feedback.alarm.allow.mockResolvedValue(false);
    start('defense');
    await wait(60);
    expect(feedback.alarm.set.mock.calls).toEqual([[null]]);
    expect(feedback.sound.play).toHaveBeenCalledTimes(1);
  });

  test('asks for nothing when it is switched off', () => {
    useSettings.setState({ lockScreenAlarm: false });
    start('day');
    expect(feedback.alarm.allow).not.toHaveBeenCalled();
  });
});

describe('in a game', () => {
  const putInPlay = (game: Game) => useLiveGame.setState({ game, inPlay: game });
  const game = () => useLiveGame.getState().game!;
  const choose = (optionId: string, players?: number[]) =>
    expect(useLiveGame.getState().send(answerTo(game(), optionId, players))).toBeNull();
  const timesRunOut = () => game().events.filter(isClockEvent).length;

  beforeEach(() => putInPlay(quietGameOnDay(1)));

  test('the day waits for a defense, and each accusation gets a fresh one', async () => {
    start('day');
    await wait(110);
    choose('accuse', [3]);
    await wait(70);
    expect([face('day'), face('defense')]).toEqual(['3:10 paused', '0:00 done']);
    choose('spare');
    expect(face('day')).toBe('3:10 running');
    choose('accuse', [4]);
    expect(face('defense')).toBe('1:00 running');
    expect(timesRunOut()).toBe(0);
  });

  test('the day can be set to run through a defense', async () => {
    useSettings.setState({ clockRunsInDefense: true });
    start('day');
    choose('accuse', [3]);
    await wait(20);
    expect([face('day'), face('defense')]).toEqual(['4:40 running', '0:40 running']);
  });

  test('a verdict doesn’t start a day that the moderator paused', () => {
    start('day');
    pause('day');
    choose('accuse', [3]);
    choose('spare');
    expect(face('day')).toBe('5:00 paused');
  });

  test('undoing an accusation ends the defense', () => {
    start('day');
    choose('accuse', [3]);
    useLiveGame.getState().send({ type: 'undo' });
    expect([face('day'), face('defense')]).toEqual(['5:00 running', '1:00 idle']);
  });

  test('no alarm from the day rings in the night', async () => {
    start('day');
    choose('end-day');
    await wait(600);
    expect([useTimer.getState().preset, face('day'), face('night')]).toEqual([
      'night',
      '5:00 idle',
      '2:00 idle',
    ]);
    expect(feedback.sound.play.mock.calls).toEqual([['howl']]);
  });

  test('the game hears once that the day clock ran out', async () => {
    start('day');
    await wait(400);
    expect(timesRunOut()).toBe(1);
  });

  test.each([
    [1, '5:00'],
    [3, '2:00'],
    [5, '1:00'],
  ])('shrinking by 1:30, day %i lasts %s', (round, length) => {
    useSettings.setState({ dayShrinkMs: 90_000 });
    putInPlay(quietGameOnDay(round));
    expect(face('day')).toBe(`${length} idle`);
  });

  test('a role’s limit caps the day', () => {
    follow({ ...useTimer.getState().moment!, dayLimitMs: 60_000 });
    expect(face('day')).toBe('1:00 idle');
  });
});
