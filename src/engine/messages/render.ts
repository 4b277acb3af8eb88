// The one place where a phrase becomes words.
import { IntlMessageFormat, type Formatters } from 'intl-messageformat';
import type { Language } from '../../data/messages/language';
import { ENGLISH_LANGUAGE } from '../../data/messages/languages';
import type { Role } from '../../data/types';
import { seatNumberIn } from '../names';
import { phrase, type Argument, type Phrase } from './phrase';

export type Render = (phrase: Phrase) => string;

type Value = string | number;
/** Works out only the placeholders that its pattern reaches. */
type Filler = (valueOf: (placeholder: string) => Value) => string;

/** Nothing but bare placeholders, as most messages have. Those need no parsing. */
const BARE_PLACEHOLDERS = /^(?:[^{}']|\{\w+\})*$/;
const PLACEHOLDER = /\{(\w+)\}/;

function madeOnce<Options, Made>(
  make: (options?: Options) => Made,
): (locales: unknown, options?: Options) => Made {
  const made: Record<string, Made> = {};
  return (_, options) => (made[options ? JSON.stringify(options) : ''] ??= make(options));
}

/** They are slow to make, and each message would otherwise make its own. */
function formattersFor(language: string | undefined): Formatters {
  return {
    getNumberFormat: madeOnce(
      (options) => new Intl.NumberFormat(language, options as Intl.NumberFormatOptions),
    ),
    getDateTimeFormat: madeOnce((options) => new Intl.DateTimeFormat(language, options)),
    getPluralRules: madeOnce((options) => new Intl.PluralRules(language, options)),
  };
}

/** `atTable` words whatever is read aloud, where the table has a language of its own. */
export function renderer(
  { locale, messages, sentenceGap, ownArticle, roleForms, roles }: Language,
  atTable?: Render,
): Render {
  const fillers = new Map<string, Filler>();
  // Plural rules go by the bare language: matching a region to them needs Intl.Locale, which Hermes lacks.
  const [language] = locale.split('-');
  const options = { ignoreTag: true, formatters: formattersFor(language) };
  let lists: Intl.ListFormat | undefined;

  function fillerOf(pattern: string): Filler {
    if (!pattern.includes('{') || BARE_PLACEHOLDERS.test(pattern)) {
      const parts = pattern.split(PLACEHOLDER);
      return (valueOf) => parts.reduce((text, part, at) => text + (at % 2 ? valueOf(part) : part));
    }
    const format = new IntlMessageFormat(pattern, language, {}, options);
    return (valueOf) =>
      String(format.format(new Proxy({}, { has: () => true, get: (_, name) => valueOf(String(name)) })));
  }

  function fill(pattern: string, valueOf: Parameters<Filler>[0]): string {
    let filler = fillers.get(pattern);
    if (!filler) fillers.set(pattern, (filler = fillerOf(pattern)));
    return filler(valueOf);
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
    if (form === 'aside' && roleForm(role, 'name') === role.name) return '';
    const pattern = roleForms[form];
    if (pattern === undefined) throw new Error(`A role has no form "${form}" in ${locale}`);
    return fill(pattern, (other) => roleForm(role, other));
  }

  function inForm(argument: Argument, form: string | undefined): Value {
    if (form === 'quoted') {
      const words = phrase('grammar.paragraph', { parts: argument });
      return (atTable ?? render)(phrase('kit.quoted', { words }));
    }
    if (typeof argument === 'number') return argument;
    if (typeof argument === 'string') {
      const seat = seatNumberIn(argument);
      return seat === null ? argument : render(phrase('seating.seatName', { seat }));
    }
    if ('key' in argument) return render(argument);
    if ('name' in argument) return roleForm(argument, form ?? 'name');
    if (form === 'count') return argument.length;
    const items = argument.map((item) => String(inForm(item, form)));
    if (form === 'sentences') return items.join(sentenceGap);
    lists ??= new Intl.ListFormat(locale);
    return lists.format(items);
  }

  function render(said: Phrase): string {
    const { key, args, aloud } = said;
    if (aloud && atTable) return atTable(said);
    const pattern = messages[key];
    if (pattern === undefined) return inEnglish(said);
    return fill(pattern, (placeholder) => {
      const [name = '', form] = placeholder.split('_');
      const argument = args?.[name];
      if (argument === undefined) throw new Error(`${key} needs the argument "${name}"`);
      return inForm(argument, form);
    });
  }

  return render;
}

export const inEnglish: Render = renderer(ENGLISH_LANGUAGE);
