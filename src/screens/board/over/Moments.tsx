import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, RowLabel } from '../../../components/kit';
import type { Moment } from '../../../engine/moments';
import { t, words } from '../../../services/words';
import { colors, space } from '../../../theme';

export function Moments({ moments }: { moments: readonly Moment[] }): ReactElement {
  return (
    <Card role="list" aria-label={t('over.page.moments')} style={styles.card}>
      {moments.map(({ icon, title, detail }) => (
        <Row key={title.key} accessible role="listitem" gap={space.md}>
          <Icon name={icon} size={34} color={colors.cream} />
          <RowLabel label={words(title)} hint={words(detail)} style={styles.words} />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10, paddingVertical: space.md }, words: { flex: 1 } });
