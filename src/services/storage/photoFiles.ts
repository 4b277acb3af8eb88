import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStore } from './types';

// Looked up on each use and never stored: iOS moves the app's folder on an update.
function folder(): Directory {
  return new Directory(Paths.document, 'faces');
}

/** A photo's id is its file's name. */
export const photoFiles: PhotoStore = {
  async save(id, jpegBase64) {
    folder().create({ idempotent: true });
    new File(folder(), id).write(jpegBase64, { encoding: 'base64' });
  },

  async uriOf(id) {
    const file = new File(folder(), id);
    return file.exists ? file.uri : null;
  },

  async ids() {
    const faces = folder();
    return faces.exists ? faces.list().map((file) => file.name) : [];
  },

  read: (id) => new File(folder(), id).base64(),

  async keepOnly(ids) {
    const faces = folder();
    if (!faces.exists) return;
    const kept = new Set(ids);
    const unused = kept.size === 0 ? [faces] : faces.list().filter((file) => !kept.has(file.name));
    for (const entry of unused) entry.delete();
  },
};
