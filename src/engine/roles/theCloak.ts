import { DISGUISE_LAYER } from '../game/disguises';
import { neighbors } from '../game/players';
import { innate, role } from '../mechanisms/calls';

export const theCloak = role(
  'the-cloak',
  innate({
    disguise: {
      layer: DISGUISE_LAYER.cloak,
      looksWolf: ({ game, self }, target, soFar) => soFar && !neighbors(game, self).includes(target),
    },
  }),
);
