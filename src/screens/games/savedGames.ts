import { ask } from '../../components/kit';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { GameListing } from '../../services/storage/types';
import { t } from '../../services/words';
import { useLiveGame } from '../../stores/liveGame';
import { usePastGames } from '../../stores/pastGames';
import { loadPeople } from '../../stores/people';

/** All that the Game tab shows. Reading it again costs little until something is saved. */
export async function readGameTab(): Promise<void> {
  await Promise.all([usePastGames.getState().refresh(), loadPeople()]);
}

export async function askToDeleteGame(
  id: string,
  state: 'finished' | 'unfinished' | 'damaged',
): Promise<void> {
  const sure = await ask({
    title: t(`games.deleteQuestion.${state}`),
    message: t('games.deleteDetail'),
    confirmLabel: t('common.delete'),
    danger: true,
  });
  if (sure) await usePastGames.getState().remove(id);
}

export function useOpenGame(): (id: string) => Promise<void> {
  const navigation = useAppNavigation();
  return async (id) => {
    if (await useLiveGame.getState().open(id)) navigation.navigate('Board');
    else await askToDeleteGame(id, 'damaged');
  };
}

/** The game in play if it is unfinished; with nothing else under way, the newest game if that is. */
export function useGameToResume(games: readonly GameListing[], settingUp: boolean): string | undefined {
  const inPlay = useLiveGame((store) => store.inPlay?.setup.id);
  const unfinished = games.filter((game) => game.phase !== 'over');
  if (unfinished.some((game) => game.id === inPlay)) return inPlay;
  const lastFinished = games[unfinished.length]?.startedAt ?? '';
  return settingUp ? undefined : unfinished.find((game) => game.startedAt > lastFinished)?.id;
}
