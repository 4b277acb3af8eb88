import { shallow } from 'zustand/vanilla/shallow';
import type { Language } from '../data/messages/language';
import { LANGUAGES, type ListedLanguage } from '../data/messages/languages';
import { services } from '../services';
import { toast } from '../services/feedback/toast';
import { parseSettings, type Settings } from '../services/storage/settings';
import { setLanguages, t, useLanguages } from '../services/words';
import { useSettings } from './settings';

type Choices = Pick<Settings, 'language' | 'tableLanguage'>;

function firstListed(ids: readonly (string | null)[]): ListedLanguage {
  return ids.flatMap((wanted) => LANGUAGES.filter(({ id }) => id === wanted))[0] ?? LANGUAGES[0];
}

async function loaded({ load }: ListedLanguage): Promise<Language> {
  const { default: language } = await load();
  services().loadLocaleData(language.locale);
  return language;
}

let switches = 0;
/** What the settings go back to when a choice won't load. */
let lastGood: Choices = { language: null, tableLanguage: null };

/**
 * Loads the chosen languages, or else the phone's, and turns every word to them.
 * If one won't load, it says so, leaves the words as they are, and gives false.
 */
export async function switchLanguages({ language, tableLanguage }: Choices): Promise<boolean> {
  const turn = ++switches;
  const preferred = services().preferredLanguages();
  const forApp = firstListed([language, ...preferred]);
  const forTable = firstListed([tableLanguage, forApp.id]);
  const [app, table] = await Promise.all([loaded(forApp), loaded(forTable)]).catch(() => []);
  if (turn !== switches) return true;
  if (!app || !table) {
    toast.error(t('storage.languageUnread'));
    return false;
  }
  lastGood = { language, tableLanguage };
  const wanted = { app, table, dateLocale: forApp.id === preferred[0] ? undefined : forApp.id };
  const now = useLanguages.getState();
  if (!shallow(now, { ...now, ...wanted })) setLanguages(wanted);
  return true;
}

/** Choosing the saved language again loads it again, since it may have failed at the start. */
export function chooseLanguage(setting: keyof Choices, id: string | null): void {
  const settings = useSettings.getState();
  if (id === settings[setting]) void switchLanguages(settings);
  else settings.update({ [setting]: id });
}

export async function followLanguageChoice(now: Choices, before: Choices): Promise<void> {
  const changed = now.language !== before.language || now.tableLanguage !== before.tableLanguage;
  if (changed && !(await switchLanguages(now))) useSettings.getState().update(lastGood);
}

/** For the start, which a language that won't load must not stop. It stays chosen, to be tried again. */
export async function loadSavedLanguages(): Promise<void> {
  const { settingsStorage } = services();
  const { language, tableLanguage } = parseSettings(await settingsStorage.read().catch(() => null));
  lastGood = { language, tableLanguage };
  await switchLanguages(lastGood).catch(() => {});
}
