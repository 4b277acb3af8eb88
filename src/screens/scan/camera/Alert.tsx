import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, RowLabel } from '../../../components/kit';
import { colors, space } from '../../../theme';

export interface AlertWords {
  icon: string;
  title: string;
  detail: string;
}

export const OVERSIZED_CODE: AlertWords = {
  icon: 'qrcode-remove',
  title: 'That is not a card',
  detail: 'Its code is far too long to be on one.',
};

export function Alert({
  icon,
  title,
  detail,
  children,
}: AlertWords & { children?: ReactNode }): ReactElement {
  return (
    <Card selected>
      <Row role="alert" aria-live="assertive" gap={space.md}>
        <Icon name={icon} size={28} color={colors.cream} />
        <RowLabel label={title} hint={detail} style={styles.words} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
