import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';
import { pickedBackupFiles } from '../backup/phone';
import { photoFiles } from './photoFiles';
import { scratchDatabase } from './scratchDatabase';
import { queuedDatabase } from './sqlite/database';
import { sqliteRepository } from './sqlite/repository';
import type { StorageServices } from './types';

const SETTINGS_KEY = 'duskcaller.settings';

export function phoneStorage(): StorageServices {
  return {
    repository: sqliteRepository(queuedDatabase(() => openDatabaseAsync('duskcaller.db'))),
    settingsStorage: {
      read: () => AsyncStorage.getItem(SETTINGS_KEY),
      write: (json) => AsyncStorage.setItem(SETTINGS_KEY, json),
    },
    photos: photoFiles,
    backupFiles: pickedBackupFiles,
    scratchDatabase,
  };
}
