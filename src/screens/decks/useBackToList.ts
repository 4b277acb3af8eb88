import { useEffect } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Returns to the Deck List once a screen is `done`. As an effect, it runs after the builder's leave guard has lifted. */
export function useBackToList(done: boolean): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (done && navigation.getState().index > 0) navigation.popToTop();
  }, [done, navigation]);
}
