import { useCallback } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';

type GameScreen = 'Arrange' | 'ScanSetup' | 'Board';

/** Shows the Game tab's home, with at most one screen over it, so that Back never finds a stale one. */
export function useGameTab(): (screen?: GameScreen) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (screen) => {
      const tab = navigation
        .getParent()
        ?.getState()
        .routes.find(({ name }) => name === 'GameTab');
      // Under its old key, the home stays as it is drawn.
      const home = { name: 'GameHome' as const, key: tab?.state?.routes[0]?.key };
      const routes = [home, ...(screen ? [{ name: screen }] : [])];
      navigation.navigate('GameTab', { state: { routes } });
    },
    [navigation],
  );
}
