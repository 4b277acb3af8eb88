import type { ReactElement } from 'react';
import type { Turn } from '../../../engine/scan/turn';
import type { Seating } from '../../../engine/seating/types';
import { useScan } from '../../../stores/scan';
import { OneTap } from '../OneTap';
import { ObjectionAlert } from './ObjectionAlert';
import { Prompt } from './Prompt';
import { RolesLeft } from './RolesLeft';
import { SeatNameField } from './SeatNameField';

/** Scan Setup without a camera: one tap a player. */
export function ManualPick({ turn, seating }: { turn: Turn; seating: Seating }): ReactElement {
  const { objection, pick } = useScan();
  if (objection) return <ObjectionAlert objection={objection} />;
  return (
    <Prompt turn={turn} advice="Pick their role, with the screen out of sight.">
      {!seating.rematch && <SeatNameField seat={turn.seat} />}
      <OneTap key={turn.seat}>
        <RolesLeft seating={seating} onPick={(roleId) => pick(turn, { roleId, cardCode: null })} />
      </OneTap>
    </Prompt>
  );
}
