import type { Role } from '../../data/types';
import { dayLengthMs, type TimerSettings } from '../timer/timer';
import { vampiresIn, wolvesIn } from './cards';

interface Duration {
  days: number;
  minutes: number;
}

/** The share of a game that one point of length effect takes or adds, fitted to the playtest bot's games. */
const SHORTENING = 0.05;
const LENGTHENING = 0.025;
const MINUTE_MS = 60_000;
const ROUNDED_TO_MINUTES = 5;

/** The mean number of rounds when the pack kills every night and the village votes at random. */
function plainRounds(wolves: number, players: number): number {
  let rounds = 0;
  // The chance that the game is still on with each number of wolves.
  let chances = Array.from({ length: wolves + 1 }, (_, left) => Number(left === wolves));
  for (let voters = players - 1; voters > 1; voters -= 2) {
    const playing = chances.map((chance, left) => (left > 0 && left * 2 <= voters ? chance : 0));
    rounds += playing.reduce((sum, chance) => sum + chance, 0);
    const voting = playing.map((chance, left) => (left * 2 < voters ? chance : 0));
    chances = voting.map(
      (chance, left) => chance * (1 - left / voters) + ((voting[left + 1] ?? 0) * (left + 1)) / voters,
    );
  }
  return rounds;
}

export function expectedRounds(cards: readonly Role[]): number {
  const hunters = wolvesIn(cards) + vampiresIn(cards);
  const stretch = [...new Set(cards)].reduce(
    (sum, { lengthEffect }) => sum + lengthEffect * (lengthEffect < 0 ? SHORTENING : LENGTHENING),
    0,
  );
  return Math.max(1, plainRounds(hunters, cards.length) * Math.exp(stretch));
}

/** A night, a day and one defense. */
function roundMs(round: number, settings: TimerSettings): number {
  return (
    settings.nightMs + dayLengthMs(round, settings) + (settings.clockRunsInDefense ? 0 : settings.defenseMs)
  );
}

export function expectedDuration(cards: readonly Role[], settings: TimerSettings): Duration {
  const rounds = expectedRounds(cards);
  let totalMs = 0;
  for (let played = 0; played < rounds; played++)
    totalMs += Math.min(1, rounds - played) * roundMs(played + 1, settings);
  return {
    days: Math.round(rounds),
    minutes: Math.ceil(totalMs / MINUTE_MS / ROUNDED_TO_MINUTES) * ROUNDED_TO_MINUTES,
  };
}
