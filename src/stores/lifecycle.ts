import { services } from '../services';
import {
  dropUnusedPhotos,
  forgetWaiting,
  saveChange,
  saveFile,
  saveNow,
} from '../services/storage/saveQueue';
import { DEFAULT_SETTINGS, parseSettings } from '../services/storage/settings';
import { noRecords } from '../services/storage/schemas/keyValueRecords';
import { NewerFormatError, SINGLETON_KEY, type Library } from '../services/storage/types';
import { useBox } from './box';
import { useBuilder } from './builder';
import { customRolesOf, useCustomRoles } from './customRoles';
import { reportDamage, withKnownRoles } from './damage';
import { useDecks } from './decks';
import { useLiveGame } from './liveGame';
import { usePastGames } from './pastGames';
import { usePastNames } from './pastNames';
import { usePhotoUris } from './photos';
import { useScan } from './scan';
import { useSeating } from './seating';
import { useSettings } from './settings';
import { useTaughtCards } from './taughtCards';
import { useTimer } from './timer';

/** `newer`: a later version of the app wrote the data. Unless it is `ready`, nothing was changed. */
export type OpenOutcome = 'ready' | 'newer' | 'broken';

function fillStores(found: Library): void {
  const custom = [...found.records.customRoles.values()];
  const customRoles = customRolesOf(
    custom.flatMap(({ role, retired }) => (retired ? [] : role)),
    custom.flatMap(({ role, retired }) => (retired ? role : [])),
  );
  const library = withKnownRoles(found, customRoles.index);
  const { box, taughtCards, pastNames, seating } = library.records;

  useLiveGame.setState({ game: null });
  usePastGames.getState().unload();
  useDecks.setState({ decks: library.decks });
  useBox.setState({ box: Object.fromEntries(box) });
  useTaughtCards.setState({ cards: taughtCards });
  usePastNames.setState({ names: pastNames.get(SINGLETON_KEY) ?? [] });
  useCustomRoles.setState(customRoles);
  useSeating.getState().open(seating.get(SINGLETON_KEY) ?? null);
  usePhotoUris.setState({}, true);
  reportDamage(library);
}

export async function openStores(): Promise<OpenOutcome> {
  const { repository, settingsStorage } = services();
  try {
    const [library, settings] = await Promise.all([
      repository.open(),
      settingsStorage.read().catch(() => null),
    ]);
    forgetWaiting();
    useSettings.setState(parseSettings(settings));
    fillStores(library);
    if (library.runningGameId !== null) await useLiveGame.getState().open(library.runningGameId);
    return 'ready';
  } catch (error) {
    return error instanceof NewerFormatError ? 'newer' : 'broken';
  }
}

/** Empties memory at once, and tells whether the disk has followed. */
export function deleteAllData(): Promise<boolean> {
  useBuilder.setState(useBuilder.getInitialState());
  useScan.setState(useScan.getInitialState());
  useTimer.getState().clear();
  forgetWaiting();
  fillStores({ decks: [], records: noRecords(), runningGameId: null, damage: [] });
  useSettings.getState().update(DEFAULT_SETTINGS);
  saveChange({ place: 'everything', key: SINGLETON_KEY, value: null });
  saveFile('scratchPictures', async () => services().scratchPictures.discardAll());
  dropUnusedPhotos();
  return saveNow();
}
