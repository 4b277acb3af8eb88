import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { SimulatedDeck } from '../../engine/bots';
import { GAMES_A_DECK, NO_SIMULATION, simulationOf, type SimulationStore } from '../../stores/simulations';
import { useIsCovered } from '../kit';

const LONGEST_WAIT = { timeout: 500 };

/** Has the bots play a deck for as long as the caller is in view. Read the games with zustand's `useStore`. */
export function useSimulation(deck: SimulatedDeck | null, count: number = GAMES_A_DECK): SimulationStore {
  const store = deck ? simulationOf(deck) : NO_SIMULATION;
  const underSheet = useIsCovered();
  const inView = useIsFocused() && !underSheet;
  useEffect(() => {
    if (!inView) return undefined;
    // Not before the screen is drawn, which they would hold up.
    const waiting = requestIdleCallback(() => (stop = store.getState().playUpTo(count)), LONGEST_WAIT);
    let stop = (): void => cancelIdleCallback(waiting);
    return () => stop();
  }, [store, inView, count]);
  return store;
}
