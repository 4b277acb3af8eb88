import { ask } from '../../components/kit';
import { t } from '../../services/words';
import { usePastGames } from '../../stores/pastGames';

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
