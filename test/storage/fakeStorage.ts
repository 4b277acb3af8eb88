import type { Database } from 'sql.js';
import type { StorageServices } from '../../src/services/storage/types';
import { fakeBackupFiles } from './backupFiles';
import { nodeRepository, nodeSql, sqliteFile } from './nodeSql';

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
  let scratch: Database | null = null;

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
    backupFiles: fakeBackupFiles,
    scratchDatabase: {
      open: async () =>
        nodeSql((scratch = await sqliteFile()), (...statement) => disk.beforeStatement(...statement)),
      exists: async () => scratch !== null,
      async discard() {
        scratch?.close();
        scratch = null;
      },
    },
    photos: {
      async save(id, jpegBase64) {
        attempt('photos');
        photoFolder.set(id, jpegBase64);
      },
      uriOf: async (id) => (photoFolder.has(id) ? `file:///faces/${id}` : null),
      ids: async () => [...photoFolder.keys()],
      read: async (id) => photoFolder.get(id)!,
      async keepOnly(ids) {
        attempt('photos');
        for (const id of photoFolder.keys()) if (!ids.includes(id)) photoFolder.delete(id);
      },
    },
  };
}
