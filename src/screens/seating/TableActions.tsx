import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ask, Pill, Row } from '../../components/kit';
import { isTaken, seatPlayers } from '../../engine/seating';
import { t } from '../../services/words';
import { useSeating } from '../../stores/seating';
import { space } from '../../theme';

async function clearNames(): Promise<void> {
  const sure = await ask({
    title: t('seating.clearTitle'),
    message: t('seating.clearMessage'),
    confirmLabel: t('seating.clear'),
    danger: true,
  });
  if (sure) useSeating.getState().change((seating) => seatPlayers(seating, []));
}

export function TableActions(): ReactElement {
  const anyoneSeated = useSeating((store) => store.seating?.seats.some(isTaken));
  return (
    <Row wrap style={styles.actions}>
      {anyoneSeated && <Pill label={t('seating.clearNames')} icon="eraser" onPress={clearNames} />}
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'center', paddingVertical: space.md } });
