import type { Grammar } from '../language';
import { ROLE_NAMES } from './roleNames';

export const GRAMMAR: Grammar = {
  locale: 'de',
  sentenceGap: ' ',
  ownArticle: /^(der|die|das) /i,
  roleForms: {
    aside: ' ({printed})',
    // m, f or n; `proper` takes no article, and `several` is a masculine that a deck may hold more of.
    gender: 'unknown',
    // The name after the article of a subject: der Alte Mann.
    weak: '{bare}',
    // The name after "den" or "einen": den Alten Mann, den Prinzen.
    oblique: '{weak}',
    the: '{gender, select, m {der {weak}} f {die {weak}} n {das {weak}} several {ein {name}} proper {{name}} other {die Rolle {name}}}',
    acc: '{gender, select, m {den {oblique}} several {einen {oblique}} other {{the}}}',
    // What a player is. A custom role stands alone here: "Bo war Eule."
    is: '{gender, select, unknown {{name}} other {{the}}}',
    plural: '{bare}',
    all: '{gender, select, several {die {plural}} other {alle mit der Rolle {name}}}',
  },
  roles: ROLE_NAMES,
};
