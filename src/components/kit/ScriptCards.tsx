import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { quoted, t } from '../../services/words';
import { colors, maxTextScale, radius, space } from '../../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { InSecret } from './useAnnouncement';

interface CardProps {
  title?: string;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

interface ReadAloudProps extends Omit<CardProps, 'title'> {
  /** Without quotation marks. */
  words: string;
}

export function ReadAloudCard({ words, compact, style, children }: ReadAloudProps): ReactElement {
  return (
    <Card style={style}>
      <Row>
        <Icon name="bullhorn" size={18} color={colors.cream} />
        <Text variant="eyebrow" maxFontSizeMultiplier={maxTextScale.control} style={styles.fill}>
          {t('kit.readAloud')}
        </Text>
      </Row>
      <Text variant="speech" style={compact && styles.compactSpeech}>
        {quoted(words)}
      </Text>
      {children}
    </Card>
  );
}

/** What the table must not hear. Compact, it is one line behind a lock. */
export function SecretCard({
  title = t('kit.onlyForYou'),
  compact,
  style,
  children,
}: CardProps): ReactElement {
  if (compact) {
    return (
      <Row role="group" aria-label={title} style={[styles.secret, styles.compactSecret, style]}>
        <Icon name="lock" size={16} color={colors.soft} />
        <View style={styles.fill}>
          <InSecret value>{children}</InSecret>
        </View>
      </Row>
    );
  }
  return (
    <View role="group" aria-label={title} style={[styles.secret, style]}>
      <Row>
        <Icon name="lock" size={18} color={colors.cream} />
        <Text variant="eyebrow" maxFontSizeMultiplier={maxTextScale.control} style={styles.fill}>
          {title}
        </Text>
      </Row>
      <InSecret value>{children}</InSecret>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  compactSpeech: { fontSize: 18, lineHeight: 23 },
  secret: {
    padding: 14,
    gap: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.secretLine,
    borderRadius: radius.lg,
    backgroundColor: colors.secret,
  },
  compactSecret: { paddingHorizontal: 10, paddingVertical: space.sm, borderRadius: radius.md },
});
