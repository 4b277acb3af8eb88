import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { quoted, t } from '../../services/words';
import { colors, maxTextScale, radius, space } from '../../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Hushed } from './useAnnouncement';

interface CardProps {
  title?: string;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

interface ReadAloudProps extends CardProps {
  /** Without quotation marks. */
  words: string;
  icon?: string;
  iconColor?: string;
  /** Small, at the right of the title: "Step 2 of 4". */
  aside?: string;
  /** For a step of the game: a screen reader says the words as they come. */
  live?: boolean;
}

export function ReadAloudCard(props: ReadAloudProps): ReactElement {
  const { title = t('kit.readAloud'), icon = 'bullhorn', iconColor = colors.cream } = props;
  return (
    <Card style={props.style}>
      <Row>
        <Icon name={icon} size={18} color={iconColor} />
        <Text variant="eyebrow" maxFontSizeMultiplier={maxTextScale.control} style={styles.fill}>
          {title}
        </Text>
        {props.aside ? <Text variant="caption">{props.aside}</Text> : null}
      </Row>
      <Text
        variant="speech"
        aria-live={props.live ? 'polite' : undefined}
        style={props.compact && styles.compactSpeech}
      >
        {quoted(props.words)}
      </Text>
      {props.children}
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
          <Hushed value>{children}</Hushed>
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
      <Hushed value>{children}</Hushed>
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
