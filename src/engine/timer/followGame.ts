import {
  newTimer,
  refitClocks,
  resetClock,
  startClock,
  type Conditions,
  type GameMoment,
  type Timer,
} from './timer';

function beginDefense(timer: Timer, conditions: Conditions): Timer {
  const started = startClock(resetClock(timer, 'defense', conditions), 'defense', conditions);
  return { ...started, dayInterrupted: started.clocks.day.status !== timer.clocks.day.status };
}

function endDefense(timer: Timer, conditions: Conditions): Timer {
  const ended: Timer = { ...resetClock(timer, 'defense', conditions), preset: 'day', dayInterrupted: false };
  return timer.dayInterrupted && timer.clocks.day.status === 'paused'
    ? startClock(ended, 'day', conditions)
    : ended;
}

/** A new phase resets every clock. Only an accusation starts one, so no alarm surprises a sleeping table. */
export function followGame(timer: Timer, moment: GameMoment | null, conditions: Conditions): Timer {
  const last = timer.moment;
  if (!last && !moment) return timer;
  const samePhase =
    last &&
    moment &&
    last.gameId === moment.gameId &&
    last.phase === moment.phase &&
    last.round === moment.round;
  if (!samePhase) return newTimer(moment, conditions.settings);

  const fitted =
    last.dayLimitMs === moment.dayLimitMs ? timer : refitClocks({ ...timer, moment }, conditions);
  if (last.inDefense === moment.inDefense) return fitted;
  return (moment.inDefense ? beginDefense : endDefense)({ ...fitted, moment }, conditions);
}
