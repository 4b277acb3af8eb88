import { create } from 'zustand';
import { services } from '../services';
import { DEFAULT_SETTINGS, type Settings } from '../services/storage/settings';
import { saveChore } from './saving';

interface SettingsStore extends Settings {
  update: (patch: Partial<Settings>) => void;
}

export const useSettings = create<SettingsStore>((set, get) => ({
  ...DEFAULT_SETTINGS,

  update(patch) {
    set(patch);
    saveChore('settings', () => services().settingsStorage.write(JSON.stringify(get())));
  },
}));
