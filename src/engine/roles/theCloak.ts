import { DISGUISE_LAYER } from '../game/disguises';
import { neighbors } from '../game/players';
import { role } from '../mechanisms/calls';

export const theCloak = role('the-cloak', {
  disguise: {
    layer: DISGUISE_LAYER.cloak,
    looksWolf: ({ game, self }, target, soFar) => soFar && !neighbors(game, self).includes(target),
  },
});
