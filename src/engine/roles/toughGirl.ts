import { named } from '../game/context';
import { living, livingWolves } from '../game/players';
import { teamClaim, WIN_RANK } from '../game/winning';
import { innate, role } from '../mechanisms/calls';
import { diesANightLate } from '../mechanisms/protect';
import { privately } from '../messages/message';

export const toughGirl = role(
  'tough-girl',
  diesANightLate,
  innate({
    claim(actor) {
      const { game } = actor;
      const faceToFace =
        game.state.stage === 'morning' && living(game).length === 2 && livingWolves(game).length === 1;
      return faceToFace
        ? {
            ...teamClaim(game, 'village', privately('log.toughGirl.won', named(actor))),
            rank: WIN_RANK.lastStand,
          }
        : null;
    },
  }),
);
