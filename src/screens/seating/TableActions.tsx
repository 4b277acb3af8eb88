import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ask, Pill, Row } from '../../components/kit';
import { isTaken, seatPlayers } from '../../engine/seating/seats';
import { t } from '../../services/words';
import { usePastNames } from '../../stores/pastNames';
import { useSeating } from '../../stores/seating';
import { space } from '../../theme';
import { PastNamesSheet } from './PastNamesSheet';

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
  const anyPastNames = usePastNames((store) => store.names.length > 0);
  const [forgetting, setForgetting] = useState(false);
  return (
    <Row wrap style={styles.actions}>
      {anyoneSeated && <Pill label={t('seating.clearNames')} icon="eraser" onPress={clearNames} />}
      {anyPastNames && (
        <Pill label={t('seating.pastNames')} icon="account-edit" onPress={() => setForgetting(true)} />
      )}
      {forgetting && <PastNamesSheet onClose={() => setForgetting(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'center', paddingVertical: space.md } });
