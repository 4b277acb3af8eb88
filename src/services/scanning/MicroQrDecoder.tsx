import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MicroQrPage from './MicroQrPage';
import type { CodeDecoderProps } from './types';

/** expo-camera reads no Micro QR on iOS or Android, so those are decoded from stills. */
export function MicroQrDecoder(props: CodeDecoderProps): ReactElement {
  return (
    <View aria-hidden style={styles.unseen}>
      <MicroQrPage {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A WebView with no size or no opacity counts as hidden, and has its timers slowed.
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0.02, pointerEvents: 'none' },
});
