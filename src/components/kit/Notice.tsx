import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export const NOTICE_LOOKS = {
  info: { icon: 'information', color: colors.soft },
  success: { icon: 'check-circle', color: colors.green },
  warning: { icon: 'alert', color: colors.cream },
  error: { icon: 'alert-circle', color: colors.red },
} as const;
export type NoticeTone = keyof typeof NOTICE_LOOKS;

interface Props {
  /** Nothing is drawn without it. */
  text: string | null | undefined;
  tone?: NoticeTone;
}

/** Only an error is spoken unasked: a warning may name a role, or tell who would win. */
export function Notice({ text, tone = 'error' }: Props): ReactElement | null {
  if (!text) return null;
  const { icon, color } = NOTICE_LOOKS[tone];
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <Text
        variant="label"
        color={color}
        aria-live={tone === 'error' ? 'polite' : undefined}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  text: { flexShrink: 1, minWidth: 0, fontFamily: fonts.regular },
});
