import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useForeground(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState === 'active');
}
