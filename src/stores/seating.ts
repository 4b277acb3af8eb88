import { useMemo } from 'react';
import { create } from 'zustand';
import type { SeatSetup } from '../engine';
import type { Collection } from '../engine/deck';
import { collectionFor, completeDeck, patchSeat, photoIdsOf, type Seating } from '../engine/seating';
import { dropUnusedPhotos, saveChange } from '../services/storage/saveQueue';
import { SINGLETON_KEY } from '../services/storage/types';
import { ownedCollection, useCollection } from './collection';
import { keepPhoto } from './photos';

interface SeatingStore {
  /** The set-up in progress. */
  seating: Seating | null;
  /** Takes the set-up that was stored. The other stores must be filled first. */
  open: (stored: Seating | null) => void;
  replace: (seating: Seating | null, saving?: { isDelete: boolean }) => void;
  /** For an edit that reaches no further than was asked. Any other goes through `changeSetUp`. */
  change: (edit: (seating: Seating) => Seating) => void;
  updateSeat: (seat: number, patch: Partial<SeatSetup>) => void;
  /** Null removes the face. */
  setFace: (seat: number, jpegBase64: string | null) => void;
  /** Null ends the walk round the table. */
  walkTo: (seat: number | null) => void;
  /** Ticks a role off the pull list, or back on. */
  togglePulled: (roleId: string) => void;
  discard: () => void;
}

export const useSeating = create<SeatingStore>((set, get) => ({
  seating: null,

  open(stored) {
    set({ seating: stored });
    if (stored && completeDeck(stored, ownedCollection()) !== stored) get().replace(stored);
  },

  replace(next, saving) {
    const seating = next && completeDeck(next, ownedCollection());
    const kept = new Set(photoIdsOf(seating?.seats ?? []));
    if (photoIdsOf(get().seating?.seats ?? []).some((id) => !kept.has(id))) dropUnusedPhotos();
    set({ seating });
    saveChange({ place: 'seating', key: SINGLETON_KEY, value: seating }, saving);
  },

  change(edit) {
    const { seating, replace } = get();
    if (seating) replace(edit(seating));
  },

  updateSeat: (seat, patch) => get().change((seating) => patchSeat(seating, seat, patch)),

  setFace(seat, jpegBase64) {
    get().updateSeat(seat, { photoId: jpegBase64 === null ? null : keepPhoto(jpegBase64) });
    // The seat may have gone while the camera was working.
    if (!get().seating?.seats[seat]) dropUnusedPhotos();
  },

  walkTo: (walkAt) => get().change((seating) => ({ ...seating, walkAt })),

  togglePulled(roleId) {
    get().change(({ pulled, ...seating }) => ({
      ...seating,
      pulled: pulled.includes(roleId) ? pulled.filter((id) => id !== roleId) : [...pulled, roleId],
    }));
  },

  discard: () => get().replace(null),
}));

/** The moderator's cards as the set-up sees them, with its own copies of custom roles. */
export function setUpCollection(): Collection {
  const { seating } = useSeating.getState();
  return seating ? collectionFor(seating, ownedCollection()) : ownedCollection();
}

export function useSetUpCollection(): Collection {
  const collection = useCollection();
  const mode = useSeating((store) => store.seating?.mode);
  const customRoles = useSeating((store) => store.seating?.customRoles);
  return useMemo(
    () => (mode && customRoles ? collectionFor({ mode, customRoles }, collection) : collection),
    [collection, mode, customRoles],
  );
}
