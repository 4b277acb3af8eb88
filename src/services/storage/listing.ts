import type { GameListing, SavedGame, WinCounts } from './types';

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

/** The order of `Repository.listGames`. */
export function compareListings(a: GameListing, b: GameListing): number {
  return (
    Number(a.phase === 'over') - Number(b.phase === 'over') ||
    Number(a.startedAt < b.startedAt) - Number(a.startedAt > b.startedAt)
  );
}

export function addWins(counted: WinCounts, games: readonly GameListing[]): WinCounts {
  const wins = { ...counted };
  for (const { winner } of games) if (winner) wins[winner] = (wins[winner] ?? 0) + 1;
  return wins;
}
