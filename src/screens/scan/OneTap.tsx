import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function OneTap({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.controls}>{children}</View>;
}

const styles = StyleSheet.create({ controls: { gap: 10 } });
