import { SettingsScreen } from './SettingsScreen';

export type SettingsRoutes = { Settings: undefined };

export const settingsScreens = { Settings: SettingsScreen };
