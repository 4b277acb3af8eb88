import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, goldRim, radius, space } from '../../theme';
import { Appear } from './Appear';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: string;
  title: string;
  message?: string;
  /** The next step, when the screen's footer doesn't offer it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <Appear style={styles.empty}>
      <View style={styles.medal}>
        <Icon name={icon} size={48} color={colors.cream} />
      </View>
      <Text variant="title" role="heading" aria-level={2} center>
        {title}
      </Text>
      {message ? (
        <Text center color={colors.muted} style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.next}>{children}</View> : null}
    </Appear>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
  medal: {
    ...goldRim,
    width: 96,
    height: 96,
    marginBottom: space.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.raised,
    boxShadow: '0 0 0 10px rgba(255,210,120,0.06), 0 0 48px rgba(255,170,60,0.25)',
  },
  message: { maxWidth: 320 },
  next: { marginTop: space.md, gap: 10, maxWidth: '100%' },
});
