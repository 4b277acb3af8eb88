import { create } from 'zustand';
import { setsProblem } from '../engine/deck';
import { nextValueOf, type RuleKey, type RuleValue } from '../engine/houseRules';
import type { Phrase } from '../engine/messages';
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

export function setHouseRule(key: RuleKey, value: RuleValue): void {
  const { houseRules, update } = useSettings.getState();
  update({ houseRules: { ...houseRules, [key]: value } });
}

export function cycleHouseRule(key: RuleKey): void {
  setHouseRule(key, nextValueOf(useSettings.getState().houseRules, key));
}

/** Gives the reason when the change is refused. */
export function setCardSetOwned(setId: string, owned: boolean): Phrase | null {
  const { ownedSetIds, update } = useSettings.getState();
  const chosen = owned ? [...ownedSetIds, setId] : ownedSetIds.filter((id) => id !== setId);
  const problem = setsProblem(chosen);
  if (!problem) update({ ownedSetIds: chosen });
  return problem;
}
