import { create } from 'zustand';
import { services } from '../services';
import { saveFile } from '../services/storage/saveQueue';
import { DEFAULT_SETTINGS, type Settings } from '../services/storage/settings';

interface SettingsStore extends Settings {
  update: (patch: Partial<Settings>) => void;
}

export const useSettings = create<SettingsStore>((set, get) => ({
  ...DEFAULT_SETTINGS,

  update(patch) {
    set(patch);
    saveFile('settings', () => services().settingsStorage.write(JSON.stringify(get())));
  },
}));
