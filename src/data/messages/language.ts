import type { MessageKey } from './en';

/**
 * A message asks for a form of a role's name as `{role_FORM}`; with a capital, as in `{role_The}`, it begins a
 * sentence. Every language has `name`, `printed` (as on the card), `bare` and `description`, and adds its own.
 * A list offers `{list_count}` and `{list_sentences}`, and passes any other form on to its items.
 */
export interface Grammar {
  locale: string;
  /** What stands between two sentences. */
  sentenceGap: string;
  /** An article that is part of a name, and that `bare` leaves off. */
  ownArticle: RegExp;
  /** How each form is made, as an ICU message over the others. These alone serve a moderator's own roles. */
  roleForms: Readonly<Record<string, string>>;
  /** By role id, the forms that differ: a translated name, a gender, an irregular case. */
  roles: Readonly<Record<string, Readonly<Record<string, string>>>>;
}

export interface Language extends Grammar {
  messages: Readonly<Record<MessageKey, string>>;
}
