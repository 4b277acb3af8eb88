import { use, useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { services } from '../services';
import { Preloaded } from './kit';

function useDisplayHold(kind: 'keepAwake' | 'hideFromAppSwitcher', wanted: boolean): void {
  const held = !use(Preloaded) && wanted;
  useEffect(() => (held ? services().display[kind]() : undefined), [kind, held]);
}

export function useScreenAwake(wanted = true): void {
  useDisplayHold('keepAwake', wanted);
}

export function useHiddenFromAppSwitcher(wanted = true): void {
  useDisplayHold('hideFromAppSwitcher', wanted);
}

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useForeground(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState === 'active');
}
