import type { Grammar } from '../language';
import { ROLE_NAMES } from './roleNames';

export const GRAMMAR: Grammar = {
  locale: 'zh',
  sentenceGap: '',
  ownArticle: /^$/,
  roleForms: {
    // Full-width brackets would push most printed names onto a second line.
    aside: ' {printed}',
    // A single card is counted aloud only if a deck may hold several.
    one: '{name}',
  },
  roles: ROLE_NAMES,
};
