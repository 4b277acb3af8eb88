import type { StorageServices } from '../../src/services/storage/types';
import { fakeRepository } from './fakeRepository';

interface FakeStorage extends StorageServices {
  /** While one is true, writes of that kind throw. */
  faults: { records: boolean; settings: boolean; photos: boolean };
  /** Each saved photo, by id. */
  photoFolder: Map<string, string>;
}

export function fakeStorage(): FakeStorage {
  const faults = { records: false, settings: false, photos: false };
  const photoFolder = new Map<string, string>();
  let settings: string | null = null;

  function attempt(kind: keyof typeof faults): void {
    if (faults[kind]) throw new Error('The disk is full');
  }

  return {
    faults,
    photoFolder,
    repository: fakeRepository(() => attempt('records')),
    settingsStorage: {
      read: async () => settings,
      async write(json) {
        attempt('settings');
        settings = json;
      },
    },
    photos: {
      async save(id, jpegBase64) {
        attempt('photos');
        photoFolder.set(id, jpegBase64);
      },
      uriOf: async (id) => (photoFolder.has(id) ? `file:///faces/${id}` : null),
      async keepOnly(ids) {
        attempt('photos');
        for (const id of photoFolder.keys()) if (!ids.includes(id)) photoFolder.delete(id);
      },
    },
  };
}
