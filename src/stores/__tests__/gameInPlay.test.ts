import { answerTo } from '../../../test/quietGame';
import { bytesOf, columnOf } from '../../../test/storage/nodeSql';
import { setupFor, SEVEN_ROLES } from '../../../test/storage/samples';
import { liveGame, openOnSql, restartStores } from '../../../test/storage/storeHarness';
import { summarize, viewFor } from '../../engine';
import { isClockEvent } from '../../engine/game/history';
import { formatClock } from '../../components/timer/clockText';
import type { Preset } from '../../engine/timer/timer';
import { act, hideSecrets, useBoard } from '../board';
import { useLiveGame } from '../liveGame';
import { usePastGames } from '../pastGames';
import { useSettings } from '../settings';
import { useTimer } from '../timer';

const { begin, open, reopen, send } = useLiveGame.getState();
const { start, tick, clear } = useTimer.getState();

const prompt = () => viewFor(liveGame(), 'moderator').prompt!;
const choose = (optionId?: string, players?: number[]) =>
  expect(send(answerTo(liveGame(), optionId, players))).toBeNull();
const undo = () => expect(send({ type: 'undo' })).toBeNull();
const hidden = () => useBoard.getState().hidden;
const clockEvents = () => liveGame().events.filter(isClockEvent).length;

function passUntil(kind: string) {
  while (prompt().kind !== kind) choose();
}

function pass(seconds: number) {
  jest.mocked(Date.now).mockReturnValue(Date.now() + seconds * 1000);
  tick();
}

function face(preset: Preset) {
  const { remainingMs, status } = useTimer.getState().clocks[preset];
  return `${formatClock(remainingMs)} ${status}`;
}

/** A past game that the village won, and tonight's on its first day. In both the wolf is in the first seat. */
async function onFirstDay(roles = SEVEN_ROLES) {
  const opened = await openOnSql();
  begin(setupFor({ id: 'past', roles: SEVEN_ROLES }));
  passUntil('day');
  choose('eliminate', [0]);
  begin(setupFor({ id: 'tonight', roles }));
  passUntil('day');
  await restartStores();
  return opened;
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(0));
afterEach(() => clear());

describe('a past game', () => {
  it('is not changed by a look at it, and neither is the game that a restart opens', async () => {
    const { file } = await onFirstDay();
    const before = bytesOf(file);
    await open('past');
    hideSecrets(true);
    for (const command of [{ type: 'undo' }, { type: 'rewind', actionId: 0 }] as const) {
      expect(send(command)).not.toBeNull();
      act(command);
      expect(useBoard.getState().sheets).toEqual([{ kind: 'reopen', command }]);
    }
    await restartStores();
    expect([liveGame().setup.id, bytesOf(file).equals(before)]).toEqual(['tonight', true]);
  });

  it('leaves the totals once it is reopened, and is a past game again when it is next opened', async () => {
    await onFirstDay();
    await open('past');
    reopen();
    undo();
    await usePastGames.getState().refresh();
    expect([summarize(liveGame()).phase, usePastGames.getState().wins]).toEqual(['day', {}]);
    choose('eliminate', [0]);
    await open('past');
    expect(send({ type: 'undo' })).not.toBeNull();
  });

  it('can be looked at and deleted while the clock runs on, and runs out, for the game in play', async () => {
    await onFirstDay();
    start('day');
    await open('past');
    pass(20);
    expect(face('day')).toBe('4:40 running');
    pass(280);
    expect([liveGame().setup.id, clockEvents()]).toEqual(['past', 0]);
    await usePastGames.getState().remove('past');
    await open('tonight');
    expect([face('day'), clockEvents()]).toEqual(['0:00 done', 1]);
  });
});

describe('how the board is looked at', () => {
  const VIEWPOINT = { hidden: true, standingAt: 3, clockwise: false };

  it('outlasts a look at a past game, another game and a restart', async () => {
    await onFirstDay();
    useBoard.setState(VIEWPOINT);
    await open('past');
    expect(hidden()).toBe(false);
    await open('tonight');
    expect(useBoard.getState()).toMatchObject(VIEWPOINT);
    await restartStores();
    expect(useBoard.getState()).toMatchObject(VIEWPOINT);
    begin(setupFor({ roles: SEVEN_ROLES }));
    expect(hidden()).toBe(false);
    useBoard.setState({ standingAt: 5 });
    await open('tonight');
    expect(useBoard.getState()).toMatchObject(VIEWPOINT);
  });

  it('is kept only while its game is unfinished', async () => {
    const { file } = await onFirstDay();
    const kept = () =>
      restartStores().then(() => columnOf(file, "SELECT key FROM keyValueRecords WHERE kind = 'viewpoints'"));
    hideSecrets(true);
    choose('eliminate', [0]);
    undo();
    begin(setupFor({ roles: SEVEN_ROLES }));
    hideSecrets(true);
    send({ type: 'endEarly' });
    expect(await kept()).toEqual(['"tonight"']);
    await usePastGames.getState().remove('tonight');
    expect(await kept()).toEqual([]);
  });

  it('with "Hide secrets at daybreak", shows roles only after "close your eyes"', async () => {
    await onFirstDay();
    useSettings.getState().update({ hideAtDaybreak: true });
    choose('end-day');
    passUntil('day');
    expect(hidden()).toBe(true);
    choose('end-day');
    expect([prompt().kind, hidden()]).toEqual(['nightfall', true]);
    choose();
    expect(hidden()).toBe(false);
    undo();
    expect(hidden()).toBe(true);
  });
});

describe('a day clock that has run for a minute', () => {
  async function aMinuteIn(roles?: string[]) {
    const opened = await onFirstDay(roles);
    start('day');
    pass(60);
    return opened;
  }

  it('goes on after going back from the night, whose own clock then starts afresh', async () => {
    await aMinuteIn();
    const actionId = liveGame().events.length;
    choose('end-day');
    start('night');
    choose();
    pass(30);
    send({ type: 'rewind', actionId });
    pass(5);
    expect(face('day')).toBe('3:55 running');
    choose('end-day');
    expect(face('night')).toBe('2:00 idle');
  });

  it('goes on after another unfinished game was in play', async () => {
    await aMinuteIn();
    begin(setupFor({ roles: SEVEN_ROLES }));
    pass(600);
    await open('tonight');
    expect(face('day')).toBe('4:00 running');
  });

  it.each([
    ['a Spare', 'spare', 3],
    ['an elimination', 'eliminate', 3],
    ['Game Over', 'eliminate', 0],
  ])('waits again for the same defense when %s is undone', async (_, verdict, seat) => {
    await aMinuteIn();
    choose('accuse', [seat]);
    pass(20);
    choose(verdict);
    pass(3);
    undo();
    expect([face('day'), face('defense')]).toEqual(['4:00 paused', '0:40 running']);
    undo();
    expect([face('day'), face('defense')]).toEqual(['4:00 running', '1:00 idle']);
  });

  it('stops without ringing when no vote is left', async () => {
    const { feedback } = await aMinuteIn();
    choose('eliminate', [3]);
    pass(600);
    expect([face('day'), clockEvents()]).toEqual(['4:00 paused', 0]);
    expect(feedback.sound.play).not.toHaveBeenCalledWith('alarm');
    expect(feedback.sound.play).toHaveBeenLastCalledWith('toll');
    undo();
    expect([face('day'), viewFor(liveGame(), 'moderator').alive]).toEqual(['4:00 running', 7]);
  });

  it('runs out, and Undo then takes back what the moderator last did', async () => {
    await aMinuteIn();
    send({ type: 'rename', player: 3, name: 'Dee' });
    pass(240);
    undo();
    expect([summarize(liveGame()).players[3]!.name === 'Dee', clockEvents()]).toEqual([false, 1]);
    expect(viewFor(liveGame(), 'moderator').canUndo).toBe(false);
    send({ type: 'rewind', actionId: liveGame().events.findIndex(isClockEvent) });
    expect(clockEvents()).toBe(0);
  });
});

it.each([
  [false, '5:00 paused'],
  [true, '5:00 running'],
])('the clock shows a secret second vote (%s) no sooner than the day’s card does', async (stirred, after) => {
  await openOnSql();
  begin(setupFor({ roles: [...SEVEN_ROLES, 'hunter', 'troublemaker'] }));
  while (prompt().role?.id !== 'troublemaker') choose();
  choose(stirred ? 'stir' : undefined);
  passUntil('day');
  start('day');
  choose('eliminate', [7]);
  expect([prompt().role?.id, face('day')]).toEqual(['hunter', '5:00 paused']);
  passUntil('day');
  expect(face('day')).toBe(after);
});
