import { countTonightsCalls, isClockEvent, viewFor, type BoardView, type Game } from '../engine';
import { lengthsOf, type GameMoment, type Timer } from '../engine/timer';
import { useLiveGame } from './liveGame';
import { useTimer } from './timer';

/** The table sees the clock, and learns whether a vote is left only from the day's card. */
function floorOf({ prompt, day }: BoardView): GameMoment['floor'] {
  if (prompt?.kind === 'day') return day?.eliminationsLeft === 0 ? 'closed' : 'open';
  return prompt?.kind === 'defense' ? 'defense' : null;
}

function momentOf(game: Game | null): GameMoment | null {
  if (!game) return null;
  const board = viewFor(game, 'moderator');
  const { phase, round, day } = board;
  if (phase === 'over') return null;
  const { plan } = game.setup;
  return {
    gameId: game.setup.id,
    eventCount: game.events.length,
    phase: phase === 'day' || phase === 'dawn' ? 'day' : 'night',
    round,
    floor: floorOf(board),
    eliminations: day?.eliminations ?? 0,
    dayLimitMs: day?.clockLimitMs ?? null,
    lengths: plan && lengthsOf(plan, countTonightsCalls(game)),
  };
}

function tellIfDayIsUp(): void {
  const { clocks, moment } = useTimer.getState();
  if (clocks.day.status === 'done' && moment?.phase === 'day')
    useLiveGame.getState().sendToGameInPlay({ type: 'dayClockRanOut' });
}

export function moveClocksWithGame(game: Game | null, before: Game | null): void {
  useTimer.getState().follow(momentOf(game));
  const takenBack = game && game.setup.id === before?.setup.id ? before.events.slice(game.events.length) : [];
  // The clock's event went only because it came after what the moderator took back.
  if (takenBack.findIndex(isClockEvent) > 0) tellIfDayIsUp();
}

export function moveGameWithClocks({ moment }: Timer, before: Timer): void {
  if (before.clocks.day.status === 'running' && moment?.gameId === before.moment?.gameId) tellIfDayIsUp();
}
