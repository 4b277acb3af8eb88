import { Platform } from 'react-native';
import { phoneStorage } from '../src/services/storage/phone';
import type { StorageServices } from '../src/services/storage/types';
import { photoTable } from './photoTable';

/** A switch for trying the app with a full disk. */
export const disk = { full: false };

function unlessFull<Args extends unknown[]>(write: (...args: Args) => Promise<void>): typeof write {
  return (...args) => (disk.full ? Promise.reject(new Error('The disk is full')) : write(...args));
}

export function devStorage(): StorageServices {
  const { repository, settingsStorage, photos: photoFiles } = phoneStorage();
  const photos = Platform.OS === 'web' ? photoTable : photoFiles;
  return {
    repository: { ...repository, write: unlessFull(repository.write) },
    settingsStorage: { ...settingsStorage, write: unlessFull(settingsStorage.write) },
    photos: { ...photos, save: unlessFull(photos.save) },
  };
}
