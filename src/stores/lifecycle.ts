import { create } from 'zustand';
import { services } from '../services';
import { toast } from '../services/feedback/toast';
import { reportDamage } from '../services/storage/reportDamage';
import {
  dropUnusedPhotos,
  forgetWaiting,
  saveChange,
  saveFile,
  saveNow,
  saveQuietly,
} from '../services/storage/saveQueue';
import { DEFAULT_SETTINGS, parseSettings } from '../services/storage/settings';
import { noRecords } from '../services/storage/schemas/keyValueRecords';
import { withSoundReferences } from '../services/storage/schemas/references';
import { NewerFormatError, SINGLETON_KEY, type Library } from '../services/storage/types';
import { t } from '../services/words';
import { useBoard } from './board';
import { useBox } from './box';
import { useBuilder } from './builder';
import { customRolesOf, useCustomRoles } from './customRoles';
import { stopWaitingForDecks, useDecks } from './decks';
import { useGroups } from './groups';
import { loadSavedLanguages, switchLanguages } from './language';
import { useLiveGame } from './liveGame';
import { usePastGames } from './pastGames';
import { unloadPeople } from './people';
import { usePhotoUris } from './photos';
import { useScan } from './scan';
import { useSeating } from './seating';
import { useSettings } from './settings';
import { useTaughtCards } from './taughtCards';
import { useTimer } from './timer';
import { useViewpoints } from './viewpoints';
import { wireStores } from './wiring';

/** `newer`: a later version of the app wrote the data. Unless it is `ready`, nothing was changed. */
export type OpenOutcome = 'ready' | 'newer' | 'broken';

/** How often all data has been deleted since the start. No screen outlives a change of it. */
export const useErasures = create<number>(() => 0);

/** Leaves alone whatever is under way: the game, its clocks and the builder's draft. */
export function showLibrary({ decks, records }: Pick<Library, 'decks' | 'records'>): void {
  const custom = [...records.customRoles.values()];
  const customRoles = customRolesOf(
    custom.flatMap(({ role, retired }) => (retired ? [] : role)),
    custom.flatMap(({ role, retired }) => (retired ? role : [])),
  );
  useViewpoints.setState({ saved: records.viewpoints });
  useBox.setState({ box: Object.fromEntries(records.box) });
  useTaughtCards.setState({ cards: records.taughtCards });
  useGroups.setState({ groups: records.groups });
  useCustomRoles.setState(customRoles);
  useDecks.setState({ decks, unread: 0, readAgain: null });
  useSeating.getState().open(records.seating.get(SINGLETON_KEY) ?? null);
}

function fillStores(library: Library): void {
  useLiveGame.setState(useLiveGame.getInitialState());
  useBoard.setState(useBoard.getInitialState());
  useBuilder.setState(useBuilder.getInitialState());
  useScan.setState(useScan.getInitialState());
  useTimer.getState().clear();
  usePastGames.getState().unload();
  unloadPeople();
  stopWaitingForDecks();
  usePhotoUris.setState({}, true);
  showLibrary(library);
  reportDamage(library);
}

/** Removes the unpacked backup, and the photos of a restore that did not finish. */
export function clearAfterRestore(): void {
  saveFile('scratchDatabase', () => services().scratchDatabase.discard());
  dropUnusedPhotos();
}

const DECKS_A_READ = 100;
const LONGEST_WAIT_MS = 1000;

/** They follow the first screen, a few at a time, so that neither the start nor a tap waits for them. */
async function readOlderDecks(library: Library, rows: readonly number[]): Promise<void> {
  useDecks.setState({ unread: rows.length, readAgain: null });
  const older: Library = { ...library, decks: [], damage: [] };
  let failed = false;
  await new Promise((drawn) => requestIdleCallback(drawn, { timeout: LONGEST_WAIT_MS }));
  try {
    for (let from = 0; from < rows.length; from += DECKS_A_READ) {
      const read = await services().repository.readDecks(rows.slice(from, from + DECKS_A_READ));
      // All data was deleted, or read afresh.
      if (useDecks.getState().unread === 0) return;
      const { decks, damage } = withSoundReferences({ ...library, ...read });
      older.decks.push(...decks);
      older.damage.push(...damage);
    }
  } catch {
    if (useDecks.getState().unread === 0) return;
    failed = true;
    toast.error(t('storage.damaged'));
  }
  const { decks } = useDecks.getState();
  const listed = new Set(decks.map(({ id }) => id));
  useDecks.setState({
    decks: [...decks, ...older.decks.filter(({ id }) => !listed.has(id))],
    unread: 0,
    readAgain: failed ? () => readOlderDecks(library, rows) : null,
  });
  reportDamage(older);
}

export async function openStores(): Promise<OpenOutcome> {
  const { repository, settingsStorage, scratchDatabase } = services();
  const languages = loadSavedLanguages();
  try {
    const [library, settings, wasRestoring] = await Promise.all([
      repository.open(),
      settingsStorage.read().catch(() => null),
      scratchDatabase.exists().catch(() => false),
      languages,
    ]);
    wireStores();
    useErasures.setState(0);
    useSettings.setState(parseSettings(settings));
    const sound = withSoundReferences(library);
    fillStores(sound);
    if (wasRestoring) clearAfterRestore();
    if (library.runningGameId !== null) await useLiveGame.getState().open(library.runningGameId);
    if (library.unreadDeckRows.length > 0) void readOlderDecks(sound, library.unreadDeckRows);
    return 'ready';
  } catch (error) {
    await languages;
    return error instanceof NewerFormatError ? 'newer' : 'broken';
  }
}

/** For leaving the app and coming back: no timeout fires in between, and the phone may close it. */
export function onAppStateChange(): void {
  useTimer.getState().tick();
  void saveQuietly();
  // Android lets the app live on through a change of the phone's language.
  void switchLanguages(useSettings.getState());
}

/** Empties memory at once, and tells whether the disk has followed. */
export function deleteAllData(): Promise<boolean> {
  forgetWaiting();
  fillStores({ decks: [], records: noRecords(), runningGameId: null, damage: [] });
  useSettings.getState().update(DEFAULT_SETTINGS);
  useErasures.setState((count) => count + 1);
  saveChange({ place: 'everything', key: SINGLETON_KEY, value: null });
  saveFile('scratchPictures', async () => services().scratchPictures.discardAll());
  dropUnusedPhotos();
  return saveNow();
}
