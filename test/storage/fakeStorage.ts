import type { Database } from 'sql.js';
import type { StorageServices } from '../../src/services/storage/types';
import { nodeRepository } from './nodeSql';

interface FakeStorage extends StorageServices {
  /** While one is true, writes of that kind throw. */
  faults: { records: boolean; settings: boolean; photos: boolean };
  /** `beforeStatement` can throw, to fail one statement. */
  disk: { beforeStatement(source: string, params: unknown[]): void };
  /** Each saved photo, by id. */
  photoFolder: Map<string, string>;
}

/** Holds in memory all that a phone keeps on its disk. */
export function fakeStorage(file: Database): FakeStorage {
  const faults = { records: false, settings: false, photos: false };
  const disk: FakeStorage['disk'] = { beforeStatement() {} };
  const photoFolder = new Map<string, string>();
  let settings: string | null = null;

  function attempt(kind: keyof typeof faults): void {
    if (faults[kind]) throw new Error('The disk is full');
  }

  return {
    faults,
    disk,
    photoFolder,
    repository: nodeRepository(file, (source, params) => {
      if (source === 'COMMIT') attempt('records');
      disk.beforeStatement(source, params);
    }),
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
