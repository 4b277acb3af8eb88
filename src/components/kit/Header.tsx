import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../services/words';
import { colors, contentColumn, GUTTER, maxTextScale, space } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** An icon's name, or something of your own, before the title. */
  icon?: string | ReactElement;
  onBack?: () => void;
  actions?: ReactNode;
}

export function Header({ title, subtitle, icon, onBack, actions }: HeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      {onBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
      {typeof icon === 'string' ? <Icon name={icon} size={30} color={colors.cream} /> : icon}
      <View style={styles.titles}>
        <Text variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={maxTextScale.title}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={3} maxFontSizeMultiplier={maxTextScale.control}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <Row gap={6}>{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { ...contentColumn, minHeight: 64, paddingHorizontal: GUTTER, paddingVertical: space.sm },
  titles: { flex: 1 },
});
