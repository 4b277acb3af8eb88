// For Spain and Latin America alike: “tú” for one player, “todo el mundo” or “nosotros” for the table,
// and “ustedes” only for a group that wakes together.
import type { Grammar } from '../language';
import { ROLE_NAMES } from './roleNames';

export const GRAMMAR: Grammar = {
  locale: 'es',
  sentenceGap: ' ',
  ownArticle: /^(el|la|los|las) /i,
  roleForms: {
    aside: ' ({printed})',
    // A custom role’s gender is unknown, so it is used as a proper name, like Cupido.
    article: 'none',
    the: '{article, select, none {{name}} other {{article} {bare}}}',
    of: '{article, select, el {del {bare}} other {de {the}}}',
    to: '{article, select, el {al {bare}} other {a {the}}}',
    // Each role that a deck may hold several of has a plural of its own.
    plural: '{bare}',
  },
  roles: ROLE_NAMES,
};
