import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, IconButton, Row, Sheet, Text } from '../../components/kit';
import { usePastNames } from '../../stores/pastNames';
import { SHEET_ROW_HEIGHT, SheetList } from './SheetList';

export function PastNamesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { names, forget } = usePastNames();
  return (
    <Sheet fill title="Past names" subtitle="Offered when you seat a game" onClose={onClose}>
      {names.length === 0 ? (
        <EmptyState icon="account-clock" title="No past names" message="Names are kept when a game begins." />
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
                label={`Forget ${name}`}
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
