import { use, useEffect } from 'react';
import { Preloaded } from '../../components/kit';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Returns to the Deck List once a screen is `done`. As an effect, it runs after the builder's leave guard has lifted. */
export function useBackToList(done: boolean): void {
  const navigation = useAppNavigation();
  const leaving = !use(Preloaded) && done;
  useEffect(() => {
    if (leaving && navigation.getState().index > 0) navigation.popToTop();
  }, [leaving, navigation]);
}
