// Lets a test name controls in English while the app speaks the browser's language.
import { languageIn } from '../../scripts/words/folders';
import { ROLES } from '../../src/data/catalog';
import { ENGLISH } from '../../src/data/messages/en';
import { LANGUAGES } from '../../src/data/messages/languages';
import type { Phrase } from '../../src/engine/messages/phrase';
import { inEnglish, renderer } from '../../src/engine/messages/render';

const LABELS = [
  ...Object.entries(ENGLISH).flatMap(([key, text]) => (text.includes('{') ? [] : { key })),
  ...ROLES.map((role) => ({ key: 'grammar.role', args: { role } })),
  ...ROLES.map((role) => ({ key: 'grammar.card', args: { role } })),
  ...['night', 'dawn', 'day'].flatMap((phase) =>
    [1, 2, 3].map((count) => ({ key: `phase.${phase}`, args: { count } })),
  ),
] as Phrase[];

let render = inEnglish;
/** One English label may have several translations. */
const translations = new Map<string, string[]>();

export function followLocale(locale = '') {
  const { id } = LANGUAGES.find((language) => language.id === locale.split('-')[0]) ?? LANGUAGES[0];
  render = renderer(languageIn(id));
  translations.clear();
  for (const label of id === 'en' ? [] : LABELS)
    translations.set(inEnglish(label), [...(translations.get(inEnglish(label)) ?? []), render(label)]);
}

export const literal = (text: string) =>
  text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replaceAll('\u00a0', '\\s');

/** A message in the app's language. */
export const said = (key: Phrase['key'], args?: Phrase['args']) => render({ key, args });

/** The same as a pattern, in which any number will do. */
export const saidLike = (key: Phrase['key'], args?: Phrase['args']) =>
  literal(said(key, args)).replace(/\d+/g, '\\d+');

export const translated = (label: string) => translations.get(label)?.[0] ?? label;

function anyTranslation(label: string) {
  const texts = translations.get(label);
  return texts ? `(?:${texts.map(literal).join('|')})` : label;
}

/** A control's English name, or a pattern of such names, in the app's language. */
export function local(name: string | RegExp) {
  if (typeof name !== 'string')
    return new RegExp(name.source.replace(/(?<!\\)[A-Z][\w’ -]*\w/g, anyTranslation), name.flags);
  return translations.has(name) ? new RegExp(`^${anyTranslation(name)}$`) : name;
}
