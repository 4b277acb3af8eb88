import { useMemo } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ReadyMadeDeck } from '../data/readyMadeDecks';
import type { Deck } from '../data/types';
import {
  deckBalance,
  deckNameProblem,
  fairnessAdvice,
  generateDeck,
  pinsIn,
  type Collection,
  type DeckAnswer,
  type DeckRequest,
  type DeckStyle,
  type FittedDeck,
} from '../engine/deck';
import { without } from '../engine/lists';
import type { Phrase } from '../engine/messages';
import { cleanText } from '../engine/names';
import { seededRandom } from '../engine/random';
import { newSeed } from '../services/entropy';
import { DEFAULT_SETTINGS } from '../services/storage/settings';
import { deckCollection } from './collection';
import { useDecks, type DeckFields } from './decks';
import { useSettings } from './settings';

export type DeckDraft = Omit<DeckFields, 'balance'>;
type DeckForm = Omit<DeckDraft, 'roleIds'>;

interface Building {
  draft: DeckDraft;
  /** What the cards were picked for. The form may have moved on since. */
  pickedFor: DeckStyle;
  /** The saved deck that is being edited. */
  deckId: string | null;
  progress: 'untouched' | 'changed' | 'saved';
  /** The generator's warning, until something is changed by hand. */
  warning: Phrase | null;
  /** What would help when it found no even deck, for as long. */
  advice: Phrase | null;
  /** The latest decks generated, which the next should differ from. */
  seen: string[][];
}

interface BuilderStore extends Building {
  open: (deck?: Deck) => void;
  change: (patch: Partial<DeckDraft>) => void;
  /** `unpinned` are the required cards that the moderator agreed to give up. */
  setCards: (roleIds: string[], unpinned: readonly string[]) => void;
  /** Requires exactly this many copies of a role. */
  pin: (roleId: string, copies: number) => void;
  generate: () => DeckAnswer;
  chooseReadyMade: (deck: ReadyMadeDeck, fitted: FittedDeck) => void;
  /** Gives the reason when the name is refused. */
  save: (name: string) => Phrase | null;
}

const DECKS_REMEMBERED = 20;
const USUAL_STYLE: DeckStyle = { length: 'medium', difficulty: 'medium', information: 'normal' };

const FRESH: Building = {
  draft: {
    ...USUAL_STYLE,
    name: '',
    playerCount: DEFAULT_SETTINGS.playerCount,
    targetBalance: 0,
    showRoleInfo: false,
    requiredRoleIds: [],
    roleIds: [],
  },
  pickedFor: USUAL_STYLE,
  deckId: null,
  progress: 'untouched',
  warning: null,
  advice: null,
  seen: [],
};

/** What the form asks for. Required roles from sets that aren't owned are left out. */
function requestOf(form: DeckForm, wildCards: boolean, { offered }: Collection): DeckRequest {
  const { playerCount, targetBalance } = form;
  const requiredRoleIds = form.requiredRoleIds.filter((id) => offered.some((role) => role.id === id));
  return { playerCount, targetBalance, ...styleOf(form), requiredRoleIds, wildCards };
}

function styleOf({ length, difficulty, information }: DeckStyle): DeckStyle {
  return { length, difficulty, information };
}

export const useBuilder = create<BuilderStore>((set, get) => ({
  ...FRESH,

  open(deck) {
    if (deck) set({ ...FRESH, draft: deck, pickedFor: styleOf(deck), deckId: deck.id, seen: [deck.roleIds] });
    else set({ ...FRESH, draft: { ...FRESH.draft, playerCount: useSettings.getState().playerCount } });
  },

  change(patch) {
    set({ draft: { ...get().draft, ...patch }, progress: 'changed', warning: null, advice: null });
    if (patch.playerCount) useSettings.getState().update({ playerCount: patch.playerCount });
  },

  setCards(roleIds, unpinned) {
    const { draft, change } = get();
    // An unchanged list spares the form, which checks its request again whenever that changes.
    change(
      unpinned.length > 0
        ? { roleIds, requiredRoleIds: without(draft.requiredRoleIds, unpinned) }
        : { roleIds },
    );
  },

  pin(roleId, copies) {
    const others = get().draft.requiredRoleIds.filter((id) => id !== roleId);
    get().change({ requiredRoleIds: [...others, ...Array<string>(copies).fill(roleId)] });
  },

  generate() {
    const { draft, seen, change } = get();
    const collection = deckCollection();
    const request = requestOf(draft, useSettings.getState().wildCards, collection);
    const answer = generateDeck(request, collection, seededRandom(newSeed()), seen);
    if ('error' in answer) return answer;
    const { roleIds, warning } = answer;
    change({ roleIds });
    const advice = fairnessAdvice(answer, request, collection);
    set({ pickedFor: styleOf(request), warning, advice, seen: [...seen, roleIds].slice(-DECKS_REMEMBERED) });
    return answer;
  },

  chooseReadyMade({ style }, { roleIds, targetBalance, unpinned }) {
    get().change({ ...style, playerCount: roleIds.length, targetBalance });
    get().setCards(roleIds, unpinned);
    set({ pickedFor: style });
  },

  save(name) {
    const { draft, deckId } = get();
    const { decks, save } = useDecks.getState();
    const takenNames = decks.filter(({ id }) => id !== deckId).map((deck) => deck.name);
    const problem = deckNameProblem(name, takenNames);
    if (problem) return problem;
    const balance = deckBalance(draft.roleIds, deckCollection().index);
    // A required role from a set that isn't owned is hidden, and may not be among the cards.
    const fields = { ...draft, name: cleanText(name), requiredRoleIds: pinsIn(draft), balance };
    const deck = save(fields, deckId ?? undefined);
    set({ draft: deck, deckId: deck.id, progress: 'saved' });
    return null;
  },
}));

/** The same object until the form changes. */
export function useDeckRequest(collection: Collection): DeckRequest {
  const form = useBuilder(useShallow(({ draft: { roleIds, ...fields } }) => fields));
  const wildCards = useSettings((settings) => settings.wildCards);
  return useMemo(() => requestOf(form, wildCards, collection), [form, wildCards, collection]);
}
