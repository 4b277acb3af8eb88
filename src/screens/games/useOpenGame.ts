import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLiveGame } from '../../stores/liveGame';
import { askToDeleteGame } from './askToDeleteGame';

export function useOpenGame(): (id: string) => Promise<void> {
  const navigation = useAppNavigation();
  return async (id) => {
    if (await useLiveGame.getState().open(id)) navigation.navigate('Board');
    else await askToDeleteGame(id, 'damaged');
  };
}
