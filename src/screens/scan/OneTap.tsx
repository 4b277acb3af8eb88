import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJustOpened } from '../../components/kit';

/** Controls that have just replaced others let the second half of a double tap go by. Give it a new `key` then. */
export function OneTap({ children }: { children: ReactNode }): ReactElement {
  const tooSoon = useJustOpened();
  return <View style={[styles.controls, tooSoon && styles.deaf]}>{children}</View>;
}

const styles = StyleSheet.create({ controls: { gap: 10 }, deaf: { pointerEvents: 'none' } });
