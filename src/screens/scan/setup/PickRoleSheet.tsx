import { useState, type ReactElement } from 'react';
import { LinkRow, RowsCard, Sheet, toast } from '../../../components/kit';
import { seatName } from '../../../engine/names';
import type { ScanTurn } from '../../../engine/scan';
import type { Seating } from '../../../engine/seating';
import { playerName, t } from '../../../services/words';
import { useScan } from '../../../stores/scan';
import { PlayerList } from './PlayerList';
import { RolesLeft } from './RolesLeft';

interface Props {
  turn: ScanTurn;
  /** The code to remember the role by, if there is one. */
  cardCode: string | null;
  seating: Seating;
  onClose: () => void;
}

export function PickRoleSheet({ turn, cardCode, seating, onClose }: Props): ReactElement {
  const { pick, swap } = useScan.getState();
  const [swapping, setSwapping] = useState(false);
  const nameAt = (seat: number): string => playerName(seatName(seating.seats[seat]?.name ?? '', seat));
  const holders = seating.seats.flatMap(({ roleId }, seat) => (roleId === null ? [] : seat));
  const others = holders.includes(turn.seat) ? holders.filter((seat) => seat !== turn.seat) : [];

  function swapWith(other: number): void {
    onClose();
    swap(turn.seat, other, cardCode);
    toast.info(t('scan.swap.done', { player: nameAt(turn.seat), other: nameAt(other) }));
  }

  function pickRole(roleId: string): void {
    onClose();
    pick(turn, { roleId, cardCode });
  }

  return swapping ? (
    <Sheet
      key="swap"
      title={t('scan.swap.title')}
      subtitle={t('scan.swap.question', { player: nameAt(turn.seat) })}
      onClose={onClose}
    >
      <PlayerList
        seating={seating}
        only={others}
        currentSeat={null}
        tapping={(seat) => ({ onPress: () => swapWith(seat) })}
      />
    </Sheet>
  ) : (
    <Sheet title={t('scan.pickRole')} subtitle={t('scan.outOfSight')} onClose={onClose}>
      <RolesLeft seating={seating} seat={turn.seat} onPick={pickRole} />
      {others.length > 0 && (
        <RowsCard>
          <LinkRow icon="swap-horizontal" label={t('scan.swap')} onPress={() => setSwapping(true)} />
        </RowsCard>
      )}
    </Sheet>
  );
}
