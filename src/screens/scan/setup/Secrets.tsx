import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useHiddenFromAppSwitcher } from '../../../components/display';
import { Notice, Pill, Row, Section, Tag } from '../../../components/kit';
import { scannedCount, unscannedRoles } from '../../../engine/scan';
import type { Seating } from '../../../engine/seating';
import { t } from '../../../services/words';
import { useScan } from '../../../stores/scan';
import { colors } from '../../../theme';
import { SpareCardNote } from '../../seating';
import { useCardsLeft } from './useCardsLeft';

/** The roles still to scan: in the open until the first card is in, and from then on only on request. */
export function Secrets({ seating }: { seating: Seating }): ReactElement {
  const showing = useScan((store) => store.showing);
  useHiddenFromAppSwitcher(showing !== null);

  if (scannedCount(seating) === 0) {
    return (
      <Section title={t('scan.notScannedYet')}>
        <RedMarks seating={seating} />
      </Section>
    );
  }
  return (
    <>
      <Reveals unscanned={unscannedRoles(seating).length} />
      {showing === 'unscanned' && <RedMarks seating={seating} />}
      {showing === 'roles' && <SpareCardNote />}
    </>
  );
}

/** Both fold again at each scan: a mark that cleared in sight would give the role away. */
function Reveals({ unscanned }: { unscanned: number }): ReactElement {
  const { showing, show } = useScan();
  const rolesShown = showing === 'roles';
  return (
    <Row wrap style={styles.reveals}>
      {unscanned === 0 ? (
        <Notice tone="success" text={t('scan.allScanned')} />
      ) : (
        <Pill
          label={t('scan.notScanned', { count: unscanned })}
          icon="alert-circle"
          iconColor={colors.red}
          aria-expanded={showing === 'unscanned'}
          onPress={() => show(showing === 'unscanned' ? null : 'unscanned')}
          style={styles.count}
        />
      )}
      <Pill
        label={rolesShown ? t('scan.hideRoles') : t('scan.showRoles')}
        icon={rolesShown ? 'eye-off' : 'eye'}
        onPress={() => show(rolesShown ? null : 'roles')}
      />
    </Row>
  );
}

/** Under the viewfinder. */
const MARKS_IN_VIEW = 40;

function RedMarks({ seating }: { seating: Seating }): ReactElement {
  const cardsLeft = useCardsLeft(seating, MARKS_IN_VIEW);
  return (
    <Row wrap gap={6} role="group" aria-label={t('scan.notScannedYet')}>
      {cardsLeft.map((cards) => (
        <Tag key={cards.role.id} label={cards.label} icon="alert-circle" color={colors.red} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  reveals: { justifyContent: 'space-between' },
  count: { backgroundColor: colors.redWash },
});
