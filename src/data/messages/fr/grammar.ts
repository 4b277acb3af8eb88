import type { Grammar } from '../language';
import { ROLE_NAMES } from './roleNames';

// A player's name can't be elided or agreed with, so no message puts one after "de" or "que".
export const GRAMMAR: Grammar = {
  locale: 'fr',
  sentenceGap: ' ',
  ownArticle: /^(les? |la |l[’'])/i,
  roleForms: {
    aside: ' ({printed})',
    // A custom role's gender is unknown, so "le personnage" carries its article.
    article: 'unknown',
    the: '{article, select, le {le {name}} la {la {name}} l {l’{name}} un {un {name}} none {{name}} other {le personnage {bare}}}',
    of: '{article, select, le {du {name}} la {de la {name}} l {de l’{name}} un {d’un {name}} none {de {name}} other {du personnage {bare}}}',
    // Only roles that a deck may hold several of are named in the plural.
    plural: '{article, select, un {{name}s} other {personnages {bare}}}',
  },
  roles: ROLE_NAMES,
};
