import { boardView, type Game } from '../engine';
import type { GameMoment } from '../engine/timer/timer';
import type { Release } from '../services/feedback/types';
import { useLiveGame } from './liveGame';
import { useTimer } from './timer';

function momentOf(game: Game | null): GameMoment | null {
  if (!game) return null;
  const { phase, round, prompt, day } = boardView(game);
  if (phase === 'over') return null;
  return {
    gameId: game.setup.id,
    phase: phase === 'day' || phase === 'dawn' ? 'day' : 'night',
    round,
    inDefense: prompt?.kind === 'defense',
    dayLimitMs: day?.clockLimitMs ?? null,
  };
}

/** Keeps the clocks and the game in step, whichever screen is showing. */
export function linkClocksToGame(): Release {
  const follow = (): void => useTimer.getState().follow(momentOf(useLiveGame.getState().game));
  follow();
  const stopFollowing = useLiveGame.subscribe(follow);
  const stopTelling = useTimer.subscribe(({ clocks, moment }, before) => {
    const ranOut = clocks.day.status === 'done' && before.clocks.day.status === 'running';
    if (ranOut && moment?.phase === 'day') useLiveGame.getState().send({ type: 'dayClockRanOut' });
  });
  return () => {
    stopFollowing();
    stopTelling();
  };
}
