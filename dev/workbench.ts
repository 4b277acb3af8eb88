// Handles on the running app, for browser tests and for a developer at the console.
import type { Command, GameSetup } from '../src/engine';
import type { Seating } from '../src/engine/seating';
import { services } from '../src/services';
import { saveNow, unsavedChanges, useSaving } from '../src/services/storage/saveQueue';
import type { Settings } from '../src/services/storage/settings';
import type { Change, SavedGame } from '../src/services/storage/types';
import { useLiveGame } from '../src/stores/liveGame';
import { keepPhoto } from '../src/stores/photos';
import { useSeating } from '../src/stores/seating';
import { useSettings } from '../src/stores/settings';
import { countPhotoRows } from './photoTable';
import { sampleHistory } from './sampleHistory';
import { disk } from './storage';

const workbench = {
  disk,
  saveNow,
  isSaving: (): boolean => unsavedChanges().length > 0 && !useSaving.getState().unsaved,
  isBehind: (): boolean => useSaving.getState().unsaved,
  keepPhoto,
  countPhotos: countPhotoRows,
  hasGame: (): boolean => useLiveGame.getState().game !== null,
  begin: (setup: GameSetup): void => useLiveGame.getState().begin(setup),
  send: (command: Command): string | null => useLiveGame.getState().send(command),
  seat: (seating: Seating): void => useSeating.getState().replace(seating),
  setSettings: (patch: Partial<Settings>): void => useSettings.getState().update(patch),
  /** Goes straight to the database, so the app sees it after a restart. */
  store: (changes: Change[]): Promise<void> => services().repository.write(changes),
  storeCopies: (games: SavedGame[], count: number, people = 0): Promise<void> =>
    workbench.store(sampleHistory(games, count, people)),
};

export type Workbench = typeof workbench;

export function exposeWorkbench(): void {
  Object.assign(globalThis, { workbench });
}
