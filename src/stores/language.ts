import { shallow } from 'zustand/vanilla/shallow';
import type { Language } from '../data/messages/language';
import { LANGUAGES, type ListedLanguage } from '../data/messages/languages';
import { services } from '../services';
import { parseSettings, type Settings } from '../services/storage/settings';
import { setLanguages, useLanguages } from '../services/words';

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

/** Loads the chosen languages, or else the phone's, and turns every word to them. */
export async function switchLanguages({ language, tableLanguage }: Choices): Promise<void> {
  const turn = ++switches;
  const preferred = services().preferredLanguages();
  const forApp = firstListed([language, ...preferred]);
  const [app, table] = await Promise.all([loaded(forApp), loaded(firstListed([tableLanguage, forApp.id]))]);
  const wanted = { app, table, dateLocale: forApp.id === preferred[0] ? undefined : forApp.id };
  const now = useLanguages.getState();
  if (turn === switches && !shallow(now, { ...now, ...wanted })) setLanguages(wanted);
}

export function followLanguageChoice(now: Choices, before: Choices): void {
  if (now.language !== before.language || now.tableLanguage !== before.tableLanguage)
    void switchLanguages(now);
}

/** For the start, which a language that won't load must not stop. */
export async function loadSavedLanguages(): Promise<void> {
  const { settingsStorage } = services();
  await switchLanguages(parseSettings(await settingsStorage.read().catch(() => null))).catch(() => {});
}
