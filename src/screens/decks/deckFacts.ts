import type { Deck } from '../../data/types';
import { capitalized } from '../../engine/wording';

/** "12 players · Medium · Easy" */
export function deckFacts({
  playerCount,
  length,
  difficulty,
}: Pick<Deck, 'playerCount' | 'length' | 'difficulty'>): string {
  return `${playerCount} players · ${capitalized(length)} · ${capitalized(difficulty)}`;
}
