// The one place where a phrase becomes words.
import { IntlMessageFormat } from 'intl-messageformat';
import { ENGLISH, type MessageKey } from '../../data/messages/en';
import type { Argument, Phrase } from './phrase';

export type Render = (phrase: Phrase) => string;

export function renderer(locale: string, catalog: Readonly<Record<MessageKey, string>>): Render {
  // On phones, plural rules are known only by the bare language.
  const [language] = locale.split('-');
  const formats = new Map<MessageKey, IntlMessageFormat>();
  let lists: Intl.ListFormat | undefined;

  function valueOf(argument: Argument): string | number {
    if (typeof argument !== 'object') return argument;
    if ('key' in argument) return render(argument);
    if ('name' in argument) return argument.name;
    lists ??= new Intl.ListFormat(locale);
    return lists.format(argument.map((item) => String(valueOf(item))));
  }

  function render({ key, args }: Phrase): string {
    if (!args) return catalog[key];
    const format = formats.get(key) ?? new IntlMessageFormat(catalog[key], language, {}, { ignoreTag: true });
    formats.set(key, format);
    const values = Object.entries(args).map(([name, argument]) => [name, valueOf(argument)]);
    return String(format.format(Object.fromEntries(values)));
  }

  return render;
}

/** British lists have no comma before their "and". */
export const inEnglish = renderer('en-GB', ENGLISH);
