import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Language } from '../../src/data/messages/language';
import { ENGLISH_LANGUAGE } from '../../src/data/messages/languages';
import { ROOT } from '../project';

const MESSAGES = path.join(ROOT, 'src/data/messages');

/** Every language that has a folder, whether or not the app lists it yet. */
export const LANGUAGE_IDS = readdirSync(MESSAGES, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);

export const TRANSLATION_IDS = LANGUAGE_IDS.filter((id) => id !== 'en');

export function languageIn(id: string): Language {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the folder is found at run time
  return id === 'en' ? ENGLISH_LANGUAGE : require(path.join(MESSAGES, id, 'index.ts')).default;
}
