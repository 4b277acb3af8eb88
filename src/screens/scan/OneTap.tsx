import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useElapsed } from './useElapsed';

const DOUBLE_TAP_MS = 280;

/** Controls that have just replaced others let the second half of a double tap go by. Give it a new `key` then. */
export function OneTap({ children }: { children: ReactNode }): ReactElement {
  const ready = useElapsed(DOUBLE_TAP_MS);
  return <View style={[styles.controls, !ready && styles.deaf]}>{children}</View>;
}

const styles = StyleSheet.create({ controls: { gap: 10 }, deaf: { pointerEvents: 'none' } });
