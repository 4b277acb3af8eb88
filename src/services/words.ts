import { phrase, type KeyAndArguments, type Phrase } from '../engine/messages/phrase';
import type { MessageKey } from '../data/messages/en';
import type { Role } from '../data/types';
import { inEnglish } from '../engine/messages/render';

/** A phrase in words. */
export function words(said: Phrase): string {
  return inEnglish(said);
}

export function t<Key extends MessageKey>(...keyAndArguments: KeyAndArguments<Key>): string {
  return words(phrase<Key>(...keyAndArguments));
}

export function roleName(role: Role): string {
  return t('grammar.role', { role });
}

export function roleDescription(role: Role): string {
  return t('grammar.description', { role });
}
