import { ENGLISH } from './en';
import { ENGLISH_GRAMMAR } from './en/grammar';
import type { Language } from './language';

export interface ListedLanguage {
  /** Its folder, and a phone's code for it. */
  id: string;
  /** What it calls itself. */
  name: string;
  load: () => Promise<{ default: Language }>;
}

export const ENGLISH_LANGUAGE: Language = { ...ENGLISH_GRAMMAR, messages: ENGLISH };

/** The first is for a phone that prefers none of them. */
export const LANGUAGES: readonly [ListedLanguage, ...ListedLanguage[]] = [
  { id: 'en', name: 'English', load: async () => ({ default: ENGLISH_LANGUAGE }) },
  { id: 'es', name: 'Español', load: () => import('./es') },
  { id: 'de', name: 'Deutsch', load: () => import('./de') },
  { id: 'fr', name: 'Français', load: () => import('./fr') },
  { id: 'pt', name: 'Português (Brasil)', load: () => import('./pt') },
  { id: 'zh', name: '简体中文', load: () => import('./zh') },
];
