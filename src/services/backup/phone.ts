import { Directory, File, FileMode, type FileHandle } from 'expo-file-system';
import { Platform } from 'react-native';
import type { BackupFiles, PickedFile } from './types';

function withHandle<T>(file: File, mode: FileMode, work: (handle: FileHandle) => T): T {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

function readAt(handle: FileHandle, offset: number, length: number): Uint8Array {
  handle.offset = offset;
  return handle.readBytes(length);
}

interface Access {
  append(file: File, bytes: Uint8Array, isFirst: boolean): void;
  open(file: File): PickedFile;
}

const ios: Access = {
  // Appending with `write` would crash on a full disk, where a handle throws.
  append: (file, bytes) => withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes)),

  // The picker hands over a copy. An open handle outlives its name, so not even a kill leaves it behind.
  open(copy) {
    try {
      const handle = copy.open(FileMode.ReadOnly);
      return {
        size: copy.size,
        read: async (offset, length) => readAt(handle, offset, length),
        close: () => handle.close(),
      };
    } finally {
      copy.delete();
    }
  },
};

// A handle on a content URI loses its descriptor to the garbage collector, so none is kept. Some providers
// can't append or seek, and a small backup asks neither of them.
const android: Access = {
  append: (file, bytes, isFirst) => file.write(bytes, { append: !isFirst }),

  open(original) {
    const { size } = original;
    return {
      size,
      read: async (offset, length) =>
        length === size
          ? original.bytes()
          : withHandle(original, FileMode.ReadOnly, (handle) => readAt(handle, offset, length)),
      close() {},
    };
  },
};

const access = Platform.OS === 'ios' ? ios : android;

/** The folder picker rejects when it is cancelled, with these words on both systems but not the same code. */
function unlessCancelled(error: Error): null {
  if (error.message.includes('cancelled by the user')) return null;
  throw error;
}

export const pickedBackupFiles: BackupFiles = {
  async create(name) {
    const folder = await Directory.pickDirectoryAsync().catch(unlessCancelled);
    if (!folder) return null;
    const file = folder.createFile(name, 'application/octet-stream');
    let writes = 0;
    return {
      append: async (bytes) => access.append(file, bytes, writes++ === 0),
      finish: async () => {},
      discard: async () => file.delete(),
    };
  },

  async pick() {
    const { result } = await File.pickFileAsync();
    return result && access.open(result);
  },
};
