import { CARD_SETS, MAX_PLAYERS, MIN_PLAYERS } from '../../data/catalog';
import type { Difficulty, GameLength, Information } from '../../data/types';
import { phrase, type Phrase } from '../messages/phrase';
import { signed } from './cards';

export const MAX_TARGET = 10;
/** A deck this close to its target needs no warning. */
export const TOLERANCE = 2;

export interface DeckStyle {
  length: GameLength;
  difficulty: Difficulty;
  information: Information;
}

export interface DeckRequest extends DeckStyle {
  playerCount: number;
  targetBalance: number;
  /** An id appears once for each copy wanted. */
  requiredRoleIds: readonly string[];
  wildCards: boolean;
}

export function playerCountProblem(playerCount: number): Phrase | null {
  return Number.isInteger(playerCount) && playerCount >= MIN_PLAYERS && playerCount <= MAX_PLAYERS
    ? null
    : phrase('decks.choosePlayers', { min: MIN_PLAYERS, max: MAX_PLAYERS });
}

export function targetProblem(targetBalance: number): Phrase | null {
  return Number.isInteger(targetBalance) && Math.abs(targetBalance) <= MAX_TARGET
    ? null
    : phrase('decks.chooseBalance', { min: signed(-MAX_TARGET), max: signed(MAX_TARGET) });
}

export function setsProblem(ownedSetIds: readonly string[]): Phrase | null {
  const coreSets = CARD_SETS.filter((set) => set.core);
  return coreSets.some((set) => ownedSetIds.includes(set.id))
    ? null
    : phrase('decks.chooseCoreBox', { sets: coreSets.map((set) => phrase(set.label)) });
}

/** How far a balance lies beyond the tolerance around its target. */
export function missOf(balance: number, targetBalance: number): number {
  return Math.max(0, Math.abs(balance - targetBalance) - TOLERANCE);
}

/** Says so when cards were `picked` for another style than is now `asked`. */
export function styleProblem(picked: DeckStyle, asked: DeckStyle): Phrase | null {
  if (picked.length !== asked.length) {
    return phrase('decks.otherLength', {
      picked: phrase(`decks.length.${picked.length}`),
      asked: phrase(`decks.length.${asked.length}`),
    });
  }
  if (picked.information !== asked.information) {
    return phrase('decks.otherInformation', {
      picked: phrase(`decks.information.${picked.information}`),
      asked: phrase(`decks.information.${asked.information}`),
    });
  }
  if (picked.difficulty === asked.difficulty) return null;
  return phrase('decks.otherDifficulty', {
    picked: phrase(`decks.difficulty.${picked.difficulty}`),
    asked: phrase(`decks.difficulty.${asked.difficulty}`),
  });
}
