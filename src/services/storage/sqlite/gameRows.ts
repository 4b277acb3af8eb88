// The cells that follow from a game, and that lists and figures are read from.
import type { SavedGame } from '../types';
import type { Row } from './database';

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

export function playerRows({ record: { setup }, summary }: SavedGame): Row[] {
  return summary.players.map((player, seat) => {
    const { id, name, photoId, roleId, cardCode, personId, alive, statuses, result } = player;
    return {
      gameId: setup.id,
      number: id,
      seat,
      name,
      photoUri: photoId,
      roleId,
      cardCode,
      personId,
      alive: Number(alive),
      statuses: JSON.stringify(statuses),
      startedAt: setup.startedAt,
      team: result && result.team,
      dealtRoleId: result && result.dealtRoleId,
      won: result && Number(result.won),
      diedFirst: result && Number(result.diedFirst),
    };
  });
}
