import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { Appear } from './Appear';
import { Medal } from './Medal';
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
      <Medal icon={icon} size={96} style={styles.medal} />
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
  medal: { marginBottom: space.md },
  message: { maxWidth: 320 },
  next: { marginTop: space.md, gap: 10, maxWidth: '100%' },
});
