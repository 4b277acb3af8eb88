// The one place where a phrase becomes words.
import { IntlMessageFormat } from 'intl-messageformat';
import { ENGLISH } from '../../data/messages/en';
import { ENGLISH_GRAMMAR } from '../../data/messages/en/grammar';
import type { Language } from '../../data/messages/language';
import type { Role } from '../../data/types';
import type { Argument, Phrase } from './phrase';

export type Render = (phrase: Phrase) => string;

type Value = string | number;

export function renderer({ locale, messages, sentenceGap, ownArticle, roleForms, roles }: Language): Render {
  const formats = new Map<string, IntlMessageFormat>();
  // Plural rules go by the bare language: matching a region to them needs Intl.Locale, which Hermes lacks.
  const [language] = locale.split('-');
  let lists: Intl.ListFormat | undefined;

  /** Works out only the placeholders that the pattern reaches. */
  function fill(pattern: string, valueOf: (placeholder: string) => Value): string {
    if (!pattern.includes('{')) return pattern;
    const format = formats.get(pattern) ?? new IntlMessageFormat(pattern, language, {}, { ignoreTag: true });
    formats.set(pattern, format);
    return String(format.format(new Proxy({}, { has: () => true, get: (_, name) => valueOf(String(name)) })));
  }

  function roleForm(role: Role, form: string): string {
    if (/^[A-Z]/.test(form)) {
      const text = roleForm(role, form.charAt(0).toLowerCase() + form.slice(1));
      return text.charAt(0).toUpperCase() + text.slice(1);
    }
    const own = roles[role.id]?.[form];
    if (own !== undefined) return own;
    if (form === 'name' || form === 'printed') return role.name;
    if (form === 'description') return role.description;
    if (form === 'bare') return roleForm(role, 'name').replace(ownArticle, '');
    const pattern = roleForms[form];
    if (pattern === undefined) throw new Error(`A role has no form "${form}" in ${locale}`);
    return fill(pattern, (other) => roleForm(role, other));
  }

  function inForm(argument: Argument, form: string | undefined): Value {
    if (typeof argument !== 'object') return argument;
    if ('key' in argument) return render(argument);
    if ('name' in argument) return roleForm(argument, form ?? 'name');
    if (form === 'count') return argument.length;
    const items = argument.map((item) => String(inForm(item, form)));
    if (form === 'sentences') return items.join(sentenceGap);
    lists ??= new Intl.ListFormat(locale);
    return lists.format(items);
  }

  function render({ key, args }: Phrase): string {
    return fill(messages[key], (placeholder) => {
      const [name = '', form] = placeholder.split('_');
      const argument = args?.[name];
      if (argument === undefined) throw new Error(`${key} needs the argument "${name}"`);
      return inForm(argument, form);
    });
  }

  return render;
}

export const inEnglish = renderer({ ...ENGLISH_GRAMMAR, messages: ENGLISH });
