import { useCallback } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';

type GameScreen = 'Arrange' | 'ScanSetup' | 'Board';

/** Shows the Game tab's home, with at most one screen over it, so that Back never finds a stale one. */
export function useGameTab(): (screen?: GameScreen) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (screen) => {
      const routes = [{ name: 'GameHome' as const }, ...(screen ? [{ name: screen }] : [])];
      navigation.navigate('GameTab', { state: { routes } });
    },
    [navigation],
  );
}
