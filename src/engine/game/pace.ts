// The quick pace for big tables: one more victim a night, and one more vote a day.
import { MAX_PLAYERS } from '../../data/catalog';
import { aloud, type Speech } from '../messages/message';
import { phrase, type Phrase } from '../messages/phrase';
import type { GameContext, GameSnapshot } from './context';

/** What the pace adds to this night's victims, or to this day's votes. */
export function paceBonus({ state }: GameSnapshot): number {
  const { alive, doubleUntil } = state.phaseStart;
  return Number(doubleUntil !== null && alive > doubleUntil);
}

/** Changes the pace, or says why not. */
export function setPace(game: GameContext, doubleUntil: number | null): Phrase | null {
  if (
    doubleUntil !== null &&
    !(Number.isInteger(doubleUntil) && doubleUntil >= 0 && doubleUntil <= MAX_PLAYERS)
  )
    return phrase('refusal.pace', { count: MAX_PLAYERS });
  if (doubleUntil !== game.state.doubleUntil) game.record({ kind: 'paced', doubleUntil });
  return null;
}

export function paceNews(doubleUntil: number | null): Speech {
  return doubleUntil === null ? aloud('news.usualPace') : aloud('news.quickPace', { count: doubleUntil });
}
