import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';
import { Text } from './Text';

interface RowProps extends ViewProps {
  gap?: number;
  wrap?: boolean;
}

export function Row({ gap, wrap, style, ...rest }: RowProps): ReactElement {
  return <View style={[styles.row, wrap && styles.wrap, gap !== undefined && { gap }, style]} {...rest} />;
}

interface SectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Section({ title, hint, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text variant="eyebrow" role="heading" aria-level={2}>
          {title}
        </Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  section: { gap: space.sm, marginTop: space.xs },
  heading: { paddingHorizontal: space.xs, gap: 2 },
});
