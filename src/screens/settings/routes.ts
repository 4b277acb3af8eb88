import { BackupScreen } from './backup/BackupScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRoutes = { Settings: undefined; Backup: undefined };

export const settingsScreens = { Settings: SettingsScreen, Backup: BackupScreen };
