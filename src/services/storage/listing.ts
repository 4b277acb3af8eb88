import type { Row } from './sqlite/database';
import type { SavedGame } from './types';

/** The cells from which a game is listed. */
export function listingCells({ record: { setup }, summary }: SavedGame): Row {
  const { phase, round, winner, winnerRoleId, players } = summary;
  // A list doesn't read a game's setup, so a moderator's own role is copied out of it.
  const winnerRole = setup.customRoles.find(({ id }) => id === winnerRoleId) ?? winnerRoleId;
  return {
    id: setup.id,
    deckName: setup.deckName,
    playerCount: players.length,
    phase,
    round,
    winner,
    winnerRole: winnerRole && JSON.stringify(winnerRole),
    startedAt: setup.startedAt,
  };
}
