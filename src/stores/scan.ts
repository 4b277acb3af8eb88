import { create } from 'zustand';
import { codeBook } from '../engine/scan/codeBook';
import { redealtDeck } from '../engine/scan/redealtDeck';
import { afterStep, CARDS_ONLY, nextTurn, withoutUnwanted, type Step, type Turn } from '../engine/scan/turn';
import {
  judgeCard,
  judgeFrame,
  makeRoomFor,
  unscannedRoles,
  type Card,
  type Objection,
  type Table,
  type Verdict,
} from '../engine/scan/verdict';
import { services } from '../services';
import { chime } from './chime';
import { useCustomRoles } from './customRoles';
import { useDecks } from './decks';
import { useSeating } from './seating';
import { useSettings } from './settings';
import { useTaughtCards } from './taughtCards';

interface ScanState {
  /** A turn that has begun, or that the moderator asked for. Without one, it is the next player's. */
  openTurn: Turn | null;
  objection: Objection | null;
  displaced: string[];
  lastSeat: number | null;
  /** What the name reader made out. */
  readName: string | null;
  /** The secret that the moderator has asked to see. */
  showing: 'roles' | 'unscanned' | 'card' | null;
}

interface ScanStore extends ScanState {
  scan: (turn: Turn, codes: readonly string[]) => void;
  /** A role chosen by hand; a code that came with it is remembered. */
  pick: (turn: Turn, card: Card) => void;
  accept: (turn: Turn, card: Card) => void;
  dismiss: () => void;
  offerName: (name: string | null) => void;
  finishStep: (turn: Turn) => void;
  dropUnwantedSteps: () => void;
  redo: (seat: number, step: Step) => Turn;
  /** Seats are about to move, so nothing may point at one. */
  interrupt: () => void;
  show: (secret: ScanState['showing']) => void;
  reset: () => void;
}

const BETWEEN_TURNS = { openTurn: null, objection: null, lastSeat: null, readName: null };
const FRESH: ScanState = { ...BETWEEN_TURNS, displaced: [], showing: null };

/** The same for every role, since the table can hear it. */
export function signalCardTaken(): void {
  chime('blip');
  services().haptics.buzz('success');
}

function updateDeck(roleIds: string[]): void {
  const { seating, change } = useSeating.getState();
  const { decks, save } = useDecks.getState();
  const deck = decks.find(({ id }) => id === seating?.deckId);
  const updated =
    deck && seating && redealtDeck(deck, seating.roleIds, roleIds, useCustomRoles.getState().index);
  if (updated) save(updated, updated.id);
  change((old) => ({ ...old, roleIds }));
}

export const useScan = create<ScanStore>((set, get) => {
  function table(): Table {
    const { roleIds = [], seats = [] } = useSeating.getState().seating ?? {};
    return { roleIds, seats, displaced: get().displaced, index: useCustomRoles.getState().index };
  }

  function follow(turn: Turn, verdict: Verdict): void {
    if (verdict.kind === 'fits') return get().accept(turn, verdict.card);
    if (verdict.kind !== 'crowded') services().haptics.buzz('warning');
    set({ objection: verdict, lastSeat: null, showing: null });
  }

  return {
    ...FRESH,

    scan(turn, codes) {
      const verdict = judgeFrame(codes, codeBook(table().index, useTaughtCards.getState().cards), table());
      if (verdict) follow(turn, verdict);
    },

    pick(turn, card) {
      if (card.cardCode !== null) useTaughtCards.getState().teach(card.cardCode, card.roleId);
      follow(turn, judgeCard(card, table()));
    },

    accept(turn, card) {
      if (!unscannedRoles(table()).includes(card.roleId)) {
        const { roleIds, displaced } = makeRoomFor(card.roleId, table());
        updateDeck(roleIds);
        set({ displaced });
      }
      useSeating.getState().updateSeat(turn.seat, card);
      set({ openTurn: afterStep(turn), objection: null, lastSeat: turn.seat, showing: null });
      signalCardTaken();
    },

    dismiss: () => set({ objection: null }),

    offerName: (readName) => set({ readName }),

    finishStep: (turn) => set({ openTurn: afterStep(turn), readName: null, lastSeat: null }),

    dropUnwantedSteps: () =>
      set(({ openTurn }) => ({
        openTurn: openTurn && withoutUnwanted(openTurn, useSettings.getState()),
        readName: null,
      })),

    redo(seat, step) {
      const { seating, updateSeat } = useSeating.getState();
      if (step === 'card') updateSeat(seat, { roleId: null, cardCode: null });
      const openTurn = { seat, step, steps: [step], formerName: seating?.seats[seat]?.name ?? '' };
      set({ ...BETWEEN_TURNS, openTurn, showing: null });
      return openTurn;
    },

    interrupt: () => set(BETWEEN_TURNS),

    show: (showing) => set({ showing }),

    reset: () => set(FRESH),
  };
});

/** Whose turn it is, and for what. Without a camera there are no names to read or faces to take. */
export function useTurn(hasCamera: boolean): Turn | null {
  const seating = useSeating((store) => store.seating);
  const openTurn = useScan((store) => store.openTurn);
  const settings = useSettings();
  if (openTurn && (hasCamera || openTurn.step === 'card')) return openTurn;
  return seating && nextTurn(seating, hasCamera ? settings : CARDS_ONLY);
}
