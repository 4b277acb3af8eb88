import { create } from 'zustand';
import type { MessageKey } from '../data/messages/en';
import type { Language } from '../data/messages/language';
import { ENGLISH_LANGUAGE } from '../data/messages/languages';
import type { Role } from '../data/types';
import { describeCustomRole, formOf } from '../engine/catalog';
import { memoized } from '../engine/memo';
import {
  inEnglish,
  paragraph,
  phrase,
  renderer,
  type KeyAndArguments,
  type Render,
} from '../engine/messages';

interface Languages {
  app: Language;
  table: Language;
  /** None while the app speaks the phone's language, so that the phone's own ways with dates hold. */
  dateLocale: string | undefined;
}

export const useLanguages = create<Languages & Record<'inApp' | 'atTable', Render>>(() => ({
  app: ENGLISH_LANGUAGE,
  table: ENGLISH_LANGUAGE,
  dateLocale: undefined,
  inApp: inEnglish,
  atTable: inEnglish,
}));

export function setLanguages(languages: Languages): void {
  const atTable = renderer(languages.table);
  useLanguages.setState({ ...languages, atTable, inApp: renderer(languages.app, atTable) });
}

interface Wording {
  words: Render;
  t: <Key extends MessageKey>(...keyAndArguments: KeyAndArguments<Key>) => string;
  roleName: (role: Role) => string;
  roleDescription: (role: Role) => string;
  /** As typed, unless it stands for a nameless seat. */
  playerName: (name: string) => string;
}

function wording(where: 'inApp' | 'atTable'): Wording {
  const words: Render = (said) => useLanguages.getState()[where](said);
  return {
    words,
    t: <Key extends MessageKey>(...keyAndArguments: KeyAndArguments<Key>) =>
      words(phrase<Key>(...keyAndArguments)),
    roleName: (role) => words(phrase('grammar.role', { role })),
    roleDescription: (role) =>
      words(
        role.custom ? paragraph(describeCustomRole(formOf(role))) : phrase('grammar.description', { role }),
      ),
    playerName: (text) => words(phrase('grammar.text', { text })),
  };
}

/** In the app's language, but for a phrase that is to be read aloud. */
export const { words, t, roleName, roleDescription, playerName } = wording('inApp');

/** In the table's language, for what players are shown. */
export const forTable = wording('atTable');

/** Words to read aloud, in the table's quotation marks. */
export function quoted(speech: string): string {
  return forTable.t('kit.quoted', { words: speech });
}

/** For where cards are handled: a role's name, and the printed one if that differs. */
export function cardName(role: Role): string {
  return t('grammar.card', { role });
}

const collators = new WeakMap<Language, Intl.Collator>();

export function alphabetically(one: string, other: string): number {
  const { app } = useLanguages.getState();
  return memoized(collators, app, () => new Intl.Collator(app.locale)).compare(one, other);
}

/** Puts roles that are in the catalog's order, which is English, in the app's. Custom roles keep their places. */
export function inNameOrder(roles: readonly Role[]): readonly Role[] {
  if (useLanguages.getState().app === ENGLISH_LANGUAGE) return roles;
  const sorted = roles
    .flatMap((role) => (role.custom ? [] : { role, name: roleName(role) }))
    .sort((one, other) => alphabetically(one.name, other.name));
  return roles.map((role) => (role.custom ? role : (sorted.shift()?.role ?? role)));
}
