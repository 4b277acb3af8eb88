import { openDatabaseAsync } from 'expo-sqlite';
import { queuedDatabase } from '../src/services/storage/sqlite/database';
import type { PhotoStore } from '../src/services/storage/types';

const database = queuedDatabase(async () => {
  const sql = await openDatabaseAsync('faces.db');
  await sql.execAsync(`PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS faces (id TEXT PRIMARY KEY, jpeg BLOB NOT NULL)`);
  return sql;
});

async function jpegOf(id: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const [row] = await database((sql) =>
    sql.getAllAsync<{ jpeg: Uint8Array<ArrayBuffer> }>('SELECT jpeg FROM faces WHERE id = ?', [id]),
  );
  return row?.jpeg;
}

/** A browser has no app folder, so there the photos are rows. */
export const photoTable: PhotoStore = {
  async save(id, jpegBase64) {
    const jpeg = Uint8Array.from(atob(jpegBase64), (byte) => byte.charCodeAt(0));
    await database((sql) => sql.runAsync('REPLACE INTO faces VALUES (?, ?)', [id, jpeg]));
  },

  async uriOf(id) {
    const jpeg = await jpegOf(id);
    return jpeg ? URL.createObjectURL(new Blob([jpeg], { type: 'image/jpeg' })) : null;
  },

  async ids() {
    const rows = await database((sql) => sql.getAllAsync<{ id: string }>('SELECT id FROM faces', []));
    return rows.map(({ id }) => id);
  },

  read: async (id) =>
    btoa(Array.from((await jpegOf(id)) ?? [], (byte) => String.fromCharCode(byte)).join('')),

  async keepOnly(ids) {
    await database((sql) =>
      sql.runAsync('DELETE FROM faces WHERE id NOT IN (SELECT value FROM json_each(?))', [
        JSON.stringify(ids),
      ]),
    );
  },
};

export async function countPhotoRows(): Promise<number> {
  return (await photoTable.ids()).length;
}
