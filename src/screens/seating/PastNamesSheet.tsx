import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, IconButton, Row, Sheet, Text } from '../../components/kit';
import { t } from '../../services/words';
import { usePastNames } from '../../stores/pastNames';
import { SHEET_ROW_HEIGHT, SheetList } from './SheetList';

export function PastNamesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { names, forget } = usePastNames();
  return (
    <Sheet fill title={t('seating.pastNames')} subtitle={t('seating.pastNamesHint')} onClose={onClose}>
      {names.length === 0 ? (
        <EmptyState
          icon="account-clock"
          title={t('seating.noPastNames')}
          message={t('seating.noPastNamesHint')}
        />
      ) : (
        <SheetList
          items={names}
          keyOf={(name) => name}
          renderRow={(name) => (
            <Row style={styles.row}>
              <Text variant="strong" style={styles.name}>
                {name}
              </Text>
              <IconButton
                bare
                icon="trash-can-outline"
                label={t('seating.forgetName', { name })}
                onPress={() => forget(name)}
              />
            </Row>
          )}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SHEET_ROW_HEIGHT },
  name: { flex: 1, minWidth: 0, textAlign: 'left' },
});
