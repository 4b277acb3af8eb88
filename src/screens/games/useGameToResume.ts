import type { GameListing } from '../../services/storage/types';
import { useLiveGame } from '../../stores/liveGame';
import { useSeating } from '../../stores/seating';

/** The game in play if it is unfinished; with nothing else under way, the newest game if that is. */
export function useGameToResume(games: readonly GameListing[]): string | undefined {
  const inPlay = useLiveGame((store) => store.inPlay?.setup.id);
  const settingUp = useSeating((store) => store.seating !== null);
  const unfinished = games.filter((game) => game.phase !== 'over');
  if (unfinished.some((game) => game.id === inPlay)) return inPlay;
  const lastFinished = games[unfinished.length]?.startedAt ?? '';
  return settingUp ? undefined : unfinished.find((game) => game.startedAt > lastFinished)?.id;
}
