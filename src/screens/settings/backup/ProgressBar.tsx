import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShareBar, Text } from '../../../components/kit';
import { t } from '../../../services/words';
import { colors, space } from '../../../theme';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text variant="display" color={colors.cream} center>
        {t('backup.percent', { percent })}
      </Text>
      <ShareBar share={percent / 100} color={colors.orange} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: space.md, paddingVertical: space.md } });
