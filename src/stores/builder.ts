import { create } from 'zustand';
import type { Deck } from '../data/types';
import { generateDeck, without, type Collection, type DeckAnswer, type DeckRequest } from '../engine/deck';
import type { Phrase } from '../engine/messages/phrase';
import { seededRandom } from '../engine/random';
import { newSeed } from '../services/entropy';
import { useDecks, type DeckFields } from './decks';

export type DeckDraft = Omit<DeckFields, 'balance'>;

interface Building {
  draft: DeckDraft;
  /** The saved deck that is being edited. */
  deckId: string | null;
  progress: 'untouched' | 'changed' | 'saved';
  /** The generator's warning, until something is changed by hand. */
  warning: Phrase | null;
  /** The latest decks generated, which the next should differ from. */
  seen: string[][];
}

interface BuilderStore extends Building {
  open: (deck?: Deck) => void;
  change: (patch: Partial<DeckDraft>) => void;
  /** A card that leaves the deck loses its pin. */
  setCards: (roleIds: string[]) => void;
  /** Requires exactly this many copies of a role. */
  pin: (roleId: string, copies: number) => void;
  generate: (request: DeckRequest, collection: Collection) => DeckAnswer;
  save: (name: string, balance: number) => void;
}

const DECKS_REMEMBERED = 20;

const FRESH: Building = {
  draft: {
    name: '',
    playerCount: 12,
    targetBalance: 0,
    length: 'medium',
    difficulty: 'medium',
    showRoleInfo: false,
    requiredRoleIds: [],
    roleIds: [],
  },
  deckId: null,
  progress: 'untouched',
  warning: null,
  seen: [],
};

export const useBuilder = create<BuilderStore>((set, get) => ({
  ...FRESH,

  open(deck) {
    set(deck ? { ...FRESH, draft: deck, deckId: deck.id, seen: [deck.roleIds] } : FRESH);
  },

  change(patch) {
    set({ draft: { ...get().draft, ...patch }, progress: 'changed', warning: null });
  },

  setCards(roleIds) {
    const { requiredRoleIds } = get().draft;
    const gone = without(requiredRoleIds, roleIds);
    get().change(
      gone.length > 0 ? { roleIds, requiredRoleIds: without(requiredRoleIds, gone) } : { roleIds },
    );
  },

  pin(roleId, copies) {
    const others = get().draft.requiredRoleIds.filter((id) => id !== roleId);
    get().change({ requiredRoleIds: [...others, ...Array<string>(copies).fill(roleId)] });
  },

  generate(request, collection) {
    const { seen, setCards } = get();
    const answer = generateDeck(request, collection, seededRandom(newSeed()), seen);
    if ('error' in answer) return answer;
    setCards(answer.roleIds);
    set({ warning: answer.warning, seen: [...seen, answer.roleIds].slice(-DECKS_REMEMBERED) });
    return answer;
  },

  save(name, balance) {
    const { draft, deckId } = get();
    const deck = useDecks.getState().save({ ...draft, name, balance }, deckId ?? undefined);
    set({ draft: deck, deckId: deck.id, progress: 'saved' });
  },
}));
