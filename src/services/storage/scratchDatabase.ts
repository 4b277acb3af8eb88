import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { ScratchDatabase } from './types';

const NAME = 'restoring.db';
/** expo-sqlite can't say whether a database exists. */
const EXISTS_KEY = 'duskcaller.restoring';

let connection: SQLiteDatabase | null = null;

async function remove(): Promise<void> {
  const open = connection;
  connection = null;
  // Deleting fails for a database that is open, and for one that is not there.
  await (open ?? (await openDatabaseAsync(NAME))).closeAsync();
  await deleteDatabaseAsync(NAME);
}

export const scratchDatabase: ScratchDatabase = {
  async open() {
    await AsyncStorage.setItem(EXISTS_KEY, 'yes');
    await remove();
    connection = await openDatabaseAsync(NAME);
    return connection;
  },

  exists: async () => (await AsyncStorage.getItem(EXISTS_KEY)) !== null,

  async discard() {
    await remove();
    await AsyncStorage.removeItem(EXISTS_KEY);
  },
};
