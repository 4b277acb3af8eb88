import { neighbors } from '../game/seats';
import { role } from '../mechanisms/calls';
import { DISGUISE_LAYER } from '../mechanisms/disguise';

export const theCloak = role('the-cloak', {
  disguise: {
    layer: DISGUISE_LAYER.cloak,
    looksWolf: ({ table, self }, target, soFar) => soFar && !neighbors(table, self).includes(target),
  },
});
