import type { Role } from '../../data/types';
import { wolvesIn } from './cards';

export interface Clocks {
  dayMs: number;
  nightMs: number;
  defenseMs: number;
}

export interface Duration {
  days: number;
  minutes: number;
}

/** How much one point of a role's length effect slows the dying, fitted to the playtest bot's games. */
const SLOWING_PER_POINT = 0.05;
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
  const hunters = wolvesIn(cards) + cards.filter((role) => role.team === 'vampire').length;
  const lengthEffect = [...new Set(cards)].reduce((sum, role) => sum + role.lengthEffect, 0);
  return Math.max(1, plainRounds(hunters, cards.length) * Math.exp(SLOWING_PER_POINT * lengthEffect));
}

export function expectedDuration(cards: readonly Role[], { dayMs, nightMs, defenseMs }: Clocks): Duration {
  const rounds = expectedRounds(cards);
  const minutes = (rounds * (nightMs + dayMs + defenseMs)) / MINUTE_MS;
  return { days: Math.round(rounds), minutes: Math.ceil(minutes / ROUNDED_TO_MINUTES) * ROUNDED_TO_MINUTES };
}
