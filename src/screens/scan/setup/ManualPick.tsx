import type { ReactElement } from 'react';
import { Section } from '../../../components/kit';
import { seatName } from '../../../engine/names';
import type { Turn } from '../../../engine/scan/turn';
import type { Seating } from '../../../engine/seating/types';
import { useScan } from '../../../stores/scan';
import { NoCamera } from '../camera/NoCamera';
import { OneTap } from '../OneTap';
import { ObjectionAlert } from './ObjectionAlert';
import { RolesLeft } from './RolesLeft';
import { SeatNameField } from './SeatNameField';

/** Scan Setup without a camera: one tap a player. */
export function ManualPick({ turn, seating }: { turn: Turn; seating: Seating }): ReactElement {
  const { objection, pick } = useScan();
  if (objection) return <ObjectionAlert objection={objection} />;
  return (
    <>
      <NoCamera />
      <Section
        title={`Pick ${seatName(turn.formerName, turn.seat)}’s role`}
        hint="Look at their card, and keep the screen to yourself."
      >
        <OneTap key={turn.seat}>
          {!seating.rematch && <SeatNameField seat={turn.seat} />}
          <RolesLeft seating={seating} onPick={(roleId) => pick(turn, { roleId, cardCode: null })} />
        </OneTap>
      </Section>
    </>
  );
}
