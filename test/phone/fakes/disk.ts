// expo-sqlite, on real SQLite in memory. Files and preferences use the mocks that their libraries publish.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';
import { nodeSql, sqliteFile } from '../../storage/nodeSql';

const entries = () => [Paths.document, Paths.cache].flatMap((folder) => folder.list());
const filesIn = (entry) => (entry instanceof Directory ? entry.list().flatMap(filesIn) : entry.uri);

export const disk = {
  database: null,
  /** The databases besides the app's own, by name. */
  others: new Map(),
  /** Makes every statement fail. */
  broken: false,
  /** Every file in the app's documents and cache. */
  files: () => entries().flatMap(filesIn),

  async reset() {
    Object.assign(disk, { database: await sqliteFile(), others: new Map(), broken: false });
    for (const entry of entries()) entry.delete();
    await AsyncStorage.clear();
  },
};

function connection(file = disk.database) {
  return nodeSql(file, () => {
    if (disk.broken) throw new Error('Disk I/O error');
  });
}

export const expoSqlite = {
  async openDatabaseAsync(name: string) {
    // The app opens its own once, and each test has a new one.
    if (name === 'duskcaller.db') return new Proxy({}, { get: (_, method) => connection()[method] });
    const other = { file: disk.others.get(name)?.file ?? (await sqliteFile()), open: true };
    disk.others.set(name, other);
    return { ...connection(other.file), closeAsync: async () => void (other.open = false) };
  },

  async deleteDatabaseAsync(name: string) {
    if (disk.others.get(name)?.open !== false) throw new Error(`${name} is open, or was not found`);
    disk.others.delete(name);
  },
};
