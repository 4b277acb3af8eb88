import type { ReactElement } from 'react';
import type { ScanTurn } from '../../../engine/scan';
import type { Seating } from '../../../engine/seating';
import { t } from '../../../services/words';
import { useScan } from '../../../stores/scan';
import { ObjectionAlert } from './ObjectionAlert';
import { Prompt } from './Prompt';
import { RolesLeft } from './RolesLeft';
import { SeatNameField } from './SeatNameField';

/** Scan Setup without a camera: one tap a player. */
export function ManualPick({ turn, seating }: { turn: ScanTurn; seating: Seating }): ReactElement {
  const { objection, pick } = useScan();
  if (objection) return <ObjectionAlert objection={objection} />;
  return (
    <Prompt turn={turn} advice={t('scan.advice.byHand')}>
      {!seating.scan.returning.includes(turn.seat) && <SeatNameField seat={turn.seat} />}

      <RolesLeft
        seating={seating}
        seat={turn.seat}
        onPick={(roleId) => pick(turn, { roleId, cardCode: null })}
      />
    </Prompt>
  );
}
