import type { ReactElement } from 'react';
import { Pill, Row } from '../../../components/kit';
import { roleOf } from '../../../data/catalog';
import type { Objection } from '../../../engine/scan';
import { cardName, t } from '../../../services/words';
import { useScan } from '../../../stores/scan';
import { useSetUpCollection } from '../../../stores/seating';
import { Alert, unreadableFrame, type AlertWords } from '../camera/Alert';

/** None of these names a role: the players can see the phone. */
function wordsFor(objection: Objection): AlertWords {
  switch (objection.kind) {
    case 'unknown':
      return {
        icon: 'help-rhombus',
        title: t('scan.unknown'),
        detail: objection.webAddress ? t('scan.unknown.webAddress') : t('scan.unknown.detail'),
      };
    case 'duplicate':
      return {
        icon: 'cards',
        title: t('scan.duplicate'),
        detail: objection.mayBeCopy ? t('scan.duplicate.mayBeCopy') : t('scan.duplicate.detail'),
      };
    case 'outside':
    case 'tooMany':
      return {
        icon: 'alert',
        title: t(`scan.${objection.kind}`),
        detail: t(`scan.${objection.kind}.detail`),
      };
    case 'crowded':
    case 'oversized':
      return unreadableFrame(objection.kind);
  }
}

export function ObjectionAlert({ objection }: { objection: Objection }): ReactElement {
  const aboutRole = objection.kind === 'outside' || objection.kind === 'tooMany';
  return <Alert {...wordsFor(objection)}>{aboutRole && <WhichRole roleId={objection.card.roleId} />}</Alert>;
}

function WhichRole({ roleId }: { roleId: string }): ReactElement {
  const role = roleOf(useSetUpCollection().index, roleId);
  const { showing, show } = useScan();
  const shown = showing === 'card';
  return (
    <Row>
      <Pill
        icon={shown ? role.icon : 'eye'}
        label={shown ? cardName(role) : t('scan.whichRole')}
        onPress={() => show(shown ? null : 'card')}
      />
    </Row>
  );
}
