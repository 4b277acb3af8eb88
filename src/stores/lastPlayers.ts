import { create } from 'zustand';
import { resumeGame, type SeatSetup } from '../engine';
import { isTaken, playersOf } from '../engine/seating';
import { services } from '../services';
import { useLiveGame } from './liveGame';
import { usePastGames } from './pastGames';
import { withTodaysNames } from './playersAsPeople';

/** The players of the game that began last, read from that game so that their faces go when it is deleted. */
export async function readLastPlayers(): Promise<SeatSetup[]> {
  await usePastGames.getState().refresh();
  const [latest] = [...(usePastGames.getState().games ?? [])].sort((a, b) =>
    b.startedAt.localeCompare(a.startedAt),
  );
  if (!latest) return [];
  const { game } = useLiveGame.getState();
  try {
    const last =
      game?.setup.id === latest.id ? game : resumeGame(await services().repository.readGame(latest.id));
    return playersOf(await withTodaysNames(last));
  } catch {
    // A damaged game is reported when the moderator opens it.
    return [];
  }
}

/** How many seats those players take, as last counted; none if they were all nameless. */
export const useLastTableSize = create(() => 0);

export async function countLastPlayers(): Promise<void> {
  const players = await readLastPlayers();
  useLastTableSize.setState(players.some(isTaken) ? players.length : 0);
}
