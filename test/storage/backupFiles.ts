import type { BackupFiles } from '../../src/services/backup/types';

/** A folder outside the app, which holds one file: the one saved last, and the one that is picked. */
export const outside: { file: Buffer | null } = { file: null };

export const fakeBackupFiles: BackupFiles = {
  async create() {
    outside.file = Buffer.of();
    return {
      append: async (bytes) => void (outside.file = Buffer.concat([outside.file!, bytes])),
      finish: async () => {},
      discard: async () => void (outside.file = null),
    };
  },

  pick: async () =>
    outside.file && {
      size: outside.file.length,
      read: async (offset, length) => outside.file!.subarray(offset, offset + length),
      close() {},
    },
};
