import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import wordmark from '../../assets/images/wordmark.png';
import { t } from '../../services/words';

export function Wordmark({ width }: { width: number }): ReactElement {
  return (
    <View accessible role="heading" aria-label={t('help.appName')}>
      <Image source={wordmark} accessibilityLabel="" style={{ width, height: width / 4 }} />
    </View>
  );
}
