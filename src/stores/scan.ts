import { create } from 'zustand';
import type { RoleIndex } from '../data/catalog';
import {
  codeBook,
  judgeCard,
  judgeFrame,
  withCard,
  withCardsSwapped,
  withoutUnwanted,
  withStepDone,
  withTurnFirst,
  type Objection,
  type ScannedCard,
  type ScannedCode,
  type ScanTurn,
  type StepChoice,
  type Verdict,
} from '../engine/scan';
import { vacateSeat, type Seating } from '../engine/seating';
import { services } from '../services';
import { setUpCollection, useSeating } from './seating';
import { useSettings } from './settings';
import { chime } from './sounds';
import { useTaughtCards } from './taughtCards';

/** What lasts only while Scan Setup is open. The rest is kept with the set-up. */
interface ScanState {
  objection: Objection | null;
  lastSeat: number | null;
  /** What the name reader made out. */
  readName: string | null;
  /** The secret that the moderator has asked to see. */
  showing: 'roles' | 'unscanned' | 'card' | null;
}

interface ScanStore extends ScanState {
  scan: (turn: ScanTurn, codes: readonly ScannedCode[]) => void;
  /** A role chosen by hand. A code that came with it is remembered once the card is accepted. */
  pick: (turn: ScanTurn, card: ScannedCard) => void;
  accept: (turn: ScanTurn, card: ScannedCard) => void;
  /** With `codeToCorrect`, the first seat's card is remembered as the role that it gets. */
  swap: (seat: number, other: number, codeToCorrect: string | null) => void;
  /** Takes an entry off the list, and gives back any card that its own had displaced. */
  remove: (seat: number) => void;
  offerName: (name: string | null) => void;
  /** The turn that was under way goes on afterwards. A seat keeps its card until another is accepted. */
  startTurn: (turn: ScanTurn) => void;
  finishStep: (turn: ScanTurn) => void;
  chooseSteps: (choice: Partial<StepChoice>) => void;
  show: (secret: ScanState['showing']) => void;
  clear: () => void;
}

const CLEARED = { objection: null, lastSeat: null, readName: null };
/** The phone is about to face the table again, so secrets fold. */
const FRESH: ScanState = { ...CLEARED, showing: null };

/** The same for every role, since the table can hear it. */
export function signalCardTaken(): void {
  chime('blip');
  services().haptics.buzz('success');
}

function changeTurns(edit: (turns: ScanTurn[]) => ScanTurn[]): void {
  useSeating.getState().change((old) => ({ ...old, scan: { ...old.scan, turns: edit(old.scan.turns) } }));
}

export const useScan = create<ScanStore>((set, get) => {
  /** The seat's old card doesn't count against the one that would replace it. */
  function judge(
    turn: ScanTurn,
    verdictOn: (seating: Seating, index: RoleIndex) => Verdict | undefined,
  ): void {
    const { seating } = useSeating.getState();
    const { index } = setUpCollection();
    const verdict = seating && verdictOn(withCard(seating, turn.seat, null, index), index);
    if (!verdict) return;
    if (verdict.kind === 'fits') return get().accept(turn, verdict.card);
    if (verdict.kind !== 'crowded') services().haptics.buzz('warning');
    set({ ...FRESH, objection: verdict });
  }

  return {
    ...FRESH,

    scan: (turn, codes) =>
      judge(turn, (seating, index) =>
        judgeFrame(codes, codeBook(index, useTaughtCards.getState().cards), seating, index),
      ),

    pick(turn, card) {
      // An objection is always about the turn that is under way.
      get().startTurn(turn);
      judge(turn, (seating, index) => judgeCard({ ...card, picked: true }, seating, index));
    },

    accept(turn, card) {
      if (card.picked && card.cardCode !== null) useTaughtCards.getState().teach(card.cardCode, card.roleId);
      useSeating.getState().change((old) => withCard(old, turn.seat, card, setUpCollection().index));
      get().finishStep(turn);
      set({ lastSeat: turn.seat });
      signalCardTaken();
    },

    swap(seat, other, codeToCorrect) {
      const { seating, change } = useSeating.getState();
      const roleId = seating?.seats[other]?.roleId;
      if (roleId && codeToCorrect !== null) useTaughtCards.getState().teach(codeToCorrect, roleId);
      change((old) => withCardsSwapped(old, seat, other, codeToCorrect !== null));
      changeTurns((turns) => turns.filter((turn) => turn.seat !== seat || turn.step !== 'card'));
      set(CLEARED);
    },

    remove(seat) {
      useSeating
        .getState()
        .change((old) => vacateSeat(withCard(old, seat, null, setUpCollection().index), seat));
      set(CLEARED);
    },

    offerName: (readName) => set({ readName }),

    startTurn(turn) {
      changeTurns((turns) => withTurnFirst(turns, turn));
      set(FRESH);
    },

    finishStep(turn) {
      changeTurns((turns) => withStepDone(turns, turn));
      set(FRESH);
    },

    chooseSteps(choice) {
      useSettings.getState().update(choice);
      changeTurns((turns) => withoutUnwanted(turns, useSettings.getState()));
      set({ readName: null });
    },

    show: (showing) => set({ showing }),

    clear: () => set(CLEARED),
  };
});
