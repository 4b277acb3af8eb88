import { create } from 'zustand';
import type { SeatSetup } from '../engine/game/record';
import { patchSeat, photoIdsOf } from '../engine/seating/seats';
import type { Seating } from '../engine/seating/types';
import { dropUnusedPhotos, saveChange } from '../services/storage/saveQueue';
import { SINGLETON_KEY } from '../services/storage/types';
import { keepPhoto } from './photos';

interface SeatingStore {
  /** The set-up in progress. */
  seating: Seating | null;
  replace: (seating: Seating | null) => void;
  change: (edit: (seating: Seating) => Seating) => void;
  updateSeat: (seat: number, patch: Partial<SeatSetup>) => void;
  /** Null removes the face. */
  setFace: (seat: number, jpegBase64: string | null) => void;
  discard: () => void;
}

export const useSeating = create<SeatingStore>((set, get) => ({
  seating: null,

  replace(seating) {
    const kept = new Set(photoIdsOf(seating?.seats ?? []));
    if (photoIdsOf(get().seating?.seats ?? []).some((id) => !kept.has(id))) dropUnusedPhotos();
    set({ seating });
    saveChange({ place: 'seating', key: SINGLETON_KEY, value: seating });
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

  discard: () => get().replace(null),
}));
