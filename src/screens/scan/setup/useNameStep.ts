import { Keyboard } from 'react-native';
import { seatNameProblem, type Turn } from '../../../engine/scan/turn';
import { useScan } from '../../../stores/scan';
import { useSeating } from '../../../stores/seating';

interface NameStep {
  /** Shown in the field, and not the player's until it is confirmed or edited. */
  readName: string | null;
  usable: boolean;
  adoptReadName: () => void;
  confirm: () => void;
  skip: () => void;
  finishWith: (name: string) => void;
}

export function useNameStep(turn: Turn): NameStep {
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
    skip: () => finishWith(turn.formerName),
  };
}
