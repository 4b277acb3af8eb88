import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, fonts } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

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

export function Notice({ text, tone = 'error' }: Props): ReactElement | null {
  useAnnouncement(tone === 'error' ? text : null);
  if (!text) return null;
  const { icon, color } = NOTICE_LOOKS[tone];
  return (
    <Row role={tone === 'error' ? 'alert' : undefined} aria-live="polite" gap={6} style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" color={color} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { flexShrink: 1, minWidth: 0, fontFamily: fonts.regular },
});
