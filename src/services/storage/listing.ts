import type { GameListing, SavedGame } from './types';

export function listingOf({ record: { setup }, summary }: SavedGame): GameListing {
  return {
    id: setup.id,
    deckName: setup.deckName,
    playerCount: setup.seats.length,
    phase: summary.phase,
    round: summary.round,
    winner: summary.winner,
    headline: summary.headline,
    startedAt: setup.startedAt,
  };
}
