import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, RowLabel } from '../../../components/kit';
import { t } from '../../../services/words';
import { colors, space } from '../../../theme';

export interface AlertWords {
  icon: string;
  title: string;
  detail: string;
}

/** For a frame that no card can be taken from. */
export function unreadableFrame(kind: 'oversized' | 'crowded'): AlertWords {
  const icon = kind === 'crowded' ? 'cards' : 'qrcode-remove';
  return { icon, title: t(`scan.${kind}`), detail: t(`scan.${kind}.detail`) };
}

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
