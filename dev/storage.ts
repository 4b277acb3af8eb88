import { Platform } from 'react-native';
import { phoneStorage } from '../src/services/storage/phone';
import type { StorageServices } from '../src/services/storage/types';
import { browserBackupFiles } from './browser/backupFiles';
import { photoTable } from './photoTable';

/** A switch for trying the app with a full disk. */
export const disk = { full: false };

function unlessFull<Args extends unknown[]>(write: (...args: Args) => Promise<void>): typeof write {
  return (...args) => (disk.full ? Promise.reject(new Error('The disk is full')) : write(...args));
}

export function devStorage(): StorageServices {
  const standIns = Platform.OS === 'web' && { photos: photoTable, backupFiles: browserBackupFiles };
  const { repository, settingsStorage, photos, ...others } = { ...phoneStorage(), ...standIns };
  return {
    ...others,
    repository: { ...repository, write: unlessFull(repository.write) },
    settingsStorage: { ...settingsStorage, write: unlessFull(settingsStorage.write) },
    photos: { ...photos, save: unlessFull(photos.save) },
  };
}
