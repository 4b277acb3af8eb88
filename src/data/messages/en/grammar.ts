import type { Grammar } from '../language';

const PROPER_NAME = { article: 'none' };

export const ENGLISH_GRAMMAR: Grammar = {
  // British lists have no comma before their "and".
  locale: 'en-GB',
  sentenceGap: ' ',
  ownArticle: /^the /i,
  roleForms: {
    aside: ' ({printed})',
    article: 'the',
    the: '{article, select, none {{name}} other {{article} {bare}}}',
    // Only roles that a deck may hold several of are named in the plural.
    plural: '{bare}s',
  },
  roles: {
    'blind-mary': PROPER_NAME,
    'bloody-mary': PROPER_NAME,
    'count-dracula': PROPER_NAME,
    'count-lycanthrope': PROPER_NAME,
    cupid: PROPER_NAME,
    'fang-face': PROPER_NAME,
    'father-time': PROPER_NAME,
    'frankensteins-monster': PROPER_NAME,
    gemini: { article: 'a', plural: 'Gemini' },
    gladys: PROPER_NAME,
    mason: { article: 'a' },
    nosferatu: PROPER_NAME,
    nostradamus: PROPER_NAME,
    'professor-impatience': PROPER_NAME,
    'red-wolf': { article: 'a', plural: 'Red Wolves' },
    vampire: { article: 'a' },
    villager: { article: 'a' },
    'virginia-woolf': PROPER_NAME,
    werewolf: { article: 'a', plural: 'Werewolves' },
  },
};
