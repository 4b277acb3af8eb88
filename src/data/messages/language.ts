import type { MessageKey } from './en';

/** The tags that phones have plural rules and list formats for. */
export type Locale = 'en-GB' | 'es' | 'de' | 'fr' | 'pt' | 'zh';

/** docs/languages.md tells how messages ask for the forms of a role's name. */
export interface Grammar {
  locale: Locale;
  /** What stands between two sentences. */
  sentenceGap: string;
  /** An article that is part of a name, and that `bare` leaves off. */
  ownArticle: RegExp;
  /**
   * How each form is made, as an ICU message over the others. These alone serve a moderator's own roles.
   * `aside` follows a translated name with the one on the card.
   */
  roleForms: Readonly<{ aside: string } & Record<string, string>>;
  /** By role id, the forms that differ: a translated name and description, a gender, an irregular case. */
  roles: Readonly<Record<string, Readonly<Record<string, string>>>>;
}

export interface Language extends Grammar {
  /** Tests let it lack only the words of a new role, which then stay in English. */
  messages: Readonly<Partial<Record<MessageKey, string>>>;
}
