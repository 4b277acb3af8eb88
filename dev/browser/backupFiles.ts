import type { BackupFiles } from '../../src/services/backup/types';

const DOWNLOAD_STARTS_WITHIN_MS = 10_000;

function download(name: string, parts: Blob[]): void {
  const href = URL.createObjectURL(new Blob(parts, { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}

function upload(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = input.oncancel = (): void => resolve(input.files?.[0]);
    input.click();
  });
}

/** A browser has no folder to pick, so there a backup is a download, and is restored from an upload. */
export const browserBackupFiles: BackupFiles = {
  async create(name) {
    const parts: Blob[] = [];
    return {
      append: async (bytes) => void parts.push(new Blob([bytes])),
      finish: async () => download(name, parts),
      discard: async () => {},
    };
  },

  async pick() {
    const file = await upload();
    if (!file) return null;
    return {
      size: file.size,
      read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close() {},
    };
  },
};
