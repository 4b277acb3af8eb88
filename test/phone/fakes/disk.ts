// expo-sqlite, on real SQLite in memory. Files and preferences use the mocks that their libraries publish.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';
import { nodeSql, sqliteFile } from '../../storage/nodeSql';

const entries = () => [Paths.document, Paths.cache].flatMap((folder) => folder.list());
const filesIn = (entry) => (entry instanceof Directory ? entry.list().flatMap(filesIn) : entry.uri);

export const disk = {
  database: null,
  /** Makes every statement fail. */
  broken: false,
  /** Every file in the app's documents and cache. */
  files: () => entries().flatMap(filesIn),

  async reset() {
    Object.assign(disk, { database: await sqliteFile(), broken: false });
    for (const entry of entries()) entry.delete();
    await AsyncStorage.clear();
  },
};

function connection() {
  return nodeSql(disk.database, () => {
    if (disk.broken) throw new Error('Disk I/O error');
  });
}

export const expoSqlite = {
  // The app opens it once, and each test has a database of its own.
  openDatabaseAsync: async () => new Proxy({}, { get: (_, method) => connection()[method] }),
};
