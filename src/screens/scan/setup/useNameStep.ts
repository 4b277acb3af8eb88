import { Keyboard } from 'react-native';
import { seatNameProblem, type ScanTurn } from '../../../engine/scan';
import { useScan } from '../../../stores/scan';
import { useSeating } from '../../../stores/seating';

interface NameStep {
  /** Shown in the field, and not the player's until it is confirmed or edited. */
  readName: string | null;
  usable: boolean;
  adoptReadName: () => void;
  confirm: () => void;
  /** Ends the step if a pasted list has named this player, since Skip would undo that. */
  keepListedName: () => void;
  skip: () => void;
  finishWith: (name: string) => void;
}

export function useNameStep(turn: ScanTurn): NameStep {
  const { readName, offerName, finishStep } = useScan();
  const { seating, updateSeat } = useSeating();
  const seats = seating?.seats ?? [];
  const name = readName ?? seats[turn.seat]?.name ?? '';
  const valid = seatNameProblem(name, turn.seat, seats) === null;

  function finishWith(taken: string): void {
    Keyboard.dismiss();
    updateSeat(turn.seat, { name: taken });
    finishStep(turn);
  }

  return {
    readName,
    finishWith,
    usable: valid && name.trim() !== '',
    adoptReadName() {
      updateSeat(turn.seat, { name });
      offerName(null);
    },
    confirm: () => valid && finishWith(name),
    keepListedName() {
      const listed = useSeating.getState().seating?.seats[turn.seat]?.name;
      if (listed) finishWith(listed);
    },
    skip: () => finishWith(turn.formerName),
  };
}
