// As spoken in Brazil: “você” for one player, “vocês” for the table, and “pessoa” for a player of any gender.
// Portuguese rules count 0 as `one`, so a count that can be zero has an `=0` case: “0 votos”.
import type { Grammar } from '../language';
import { ROLE_NAMES } from './roleNames';

export const GRAMMAR: Grammar = {
  locale: 'pt',
  sentenceGap: ' ',
  ownArticle: /^(o|a|os|as) /i,
  roleForms: {
    aside: ' ({printed})',
    // A custom role’s gender is unknown, so it is used as a proper name, like Nostradamus.
    article: 'none',
    the: '{article, select, none {{name}} other {{article} {bare}}}',
    of: '{article, select, o {do {bare}} a {da {bare}} other {de {the}}}',
    // Each role that a deck may hold several of has a plural of its own.
    plural: '{bare}',
  },
  roles: ROLE_NAMES,
};
