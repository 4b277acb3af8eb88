// expo-file-system's two pickers and the files that they give, after its Swift and Kotlin.
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';
const FOLDER = isIos ? 'file:///picked' : 'content://com.android.externalstorage.documents/tree/Backups';
const CANCELLED = isIos
  ? 'File picking was cancelled by the user'
  : 'The file picker was cancelled by the user';

export const pickers = {
  cancels: false,
  /** The bytes that the picked folder has room for. */
  room: Infinity,
  /** True once the app has made a call that would have closed it. */
  crashed: false,
  /** The files in the picked folder. The file picker picks the last. */
  files: () => new Directory(FOLDER).list(),

  reset() {
    Object.assign(pickers, { cancels: false, room: Infinity, crashed: false });
    new Directory(FOLDER).create({ intermediates: true, overwrite: true });
  },
};

function writeWhatFits(bytes: Uint8Array, write: (bytes: Uint8Array) => void) {
  write(bytes.subarray(0, pickers.room));
  pickers.room -= bytes.length;
  if (pickers.room < 0) throw new Error('No space left on device');
}

class OutsideFile extends File {
  write(bytes, options) {
    // iOS appends with a call that raises an Objective-C exception.
    pickers.crashed ||= isIos && options?.append && bytes.length > pickers.room;
    writeWhatFits(bytes, (fitting) => super.write(fitting, options));
  }

  open(mode) {
    const handle = super.open(mode);
    // On iOS a handle outlives its file's name. On Android, any collection can close a content URI's descriptor.
    const bytes = this.bytesSync();
    let collected = false;
    if (!isIos) void Promise.resolve().then(() => (collected = true));
    const usable = (modes) => {
      if (collected || handle.offset === null || !modes.includes(mode))
        throw new Error('Bad file descriptor');
    };
    return {
      offset: 0,
      close: () => handle.close(),
      readBytes(length) {
        usable([FileMode.ReadOnly]);
        return bytes.slice(this.offset, (this.offset += length));
      },
      writeBytes(more) {
        usable([FileMode.WriteOnly, FileMode.Append, FileMode.Truncate]);
        writeWhatFits(more, (fitting) => handle.writeBytes(fitting));
      },
    };
  }
}

Directory.pickDirectoryAsync = async () => {
  if (pickers.cancels) throw new Error(CANCELLED);
  return { createFile: (...args) => new OutsideFile(new Directory(FOLDER).createFile(...args).uri) };
};

/** iOS gives a copy in the app's own storage, and Android the file itself. */
File.pickFileAsync = async () => {
  if (pickers.cancels) return { result: null, canceled: true };
  const picked = pickers.files().at(-1);
  if (isIos) picked.copySync(Paths.cache);
  return {
    result: isIos ? new OutsideFile(Paths.cache, picked.name) : new OutsideFile(picked),
    canceled: false,
  };
};
