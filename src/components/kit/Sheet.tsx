import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../services/words';
import { colors, contentColumn, GUTTER, maxTextScale, radius, space } from '../../theme';
import { Appear } from './Appear';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Overlay, useDialogProps } from './Overlay';
import { admitPress } from './TapGuard';
import { Text } from './Text';

interface PanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Before the title. */
  leading?: ReactNode;
  /** Beside Close. */
  actions?: ReactNode;
  /** Full height and not scrolled, for a body that holds its own list. */
  fill?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

export function Sheet(panel: PanelProps): ReactElement {
  return (
    <Overlay onClose={panel.onClose}>
      <Stage onClose={panel.onClose}>
        <Panel {...panel} />
      </Stage>
    </Overlay>
  );
}

function Stage({ onClose, children }: Pick<PanelProps, 'onClose' | 'children'>): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.stage, { paddingTop: top + space.xxl }]}
    >
      <Appear motion="fade" style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => admitPress(event) && onClose()}
          style={styles.scrim}
        />
      </Appear>
      {children}
    </KeyboardAvoidingView>
  );
}

function Panel({
  title,
  subtitle,
  onClose,
  leading,
  actions,
  fill,
  footer,
  children,
}: PanelProps): ReactElement {
  const dialog = useDialogProps(title);
  const { bottom } = useSafeAreaInsets();
  return (
    <Appear
      motion="slide"
      {...dialog}
      onAccessibilityEscape={onClose}
      style={[styles.panel, fill && styles.fill, { paddingBottom: bottom }]}
    >
      <Row style={styles.header}>
        {leading}
        <View style={styles.fill}>
          <Text variant="heading" role="heading" aria-level={2} maxFontSizeMultiplier={maxTextScale.control}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" maxFontSizeMultiplier={maxTextScale.control}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      {fill ? (
        <View style={styles.filledBody}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          tabIndex={0}
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Appear>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
    backgroundColor: colors.sheet,
    boxShadow: `0 0 0 1.5px ${colors.rimBright}`,
  },
  fill: { flex: 1 },
  header: { padding: GUTTER, paddingLeft: space.lg, paddingBottom: space.sm },
  body: { gap: space.md, paddingHorizontal: GUTTER, paddingTop: space.xs, paddingBottom: space.lg },
  filledBody: { flex: 1, gap: space.sm, paddingHorizontal: GUTTER },
  footer: { gap: 10, paddingHorizontal: GUTTER, paddingTop: space.sm, paddingBottom: space.lg },
});
