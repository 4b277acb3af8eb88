import { actor } from '../game/phrases';
import { living, livingWolves } from '../game/seats';
import { teamClaim, WIN_RANK } from '../game/winning';
import { innate, role } from '../mechanisms/calls';
import { diesANightLate } from '../mechanisms/protect';

export const toughGirl = role(
  'tough-girl',
  diesANightLate,
  innate({
    claim(turn) {
      const { table } = turn;
      const faceToFace =
        table.state.stage === 'morning' && living(table).length === 2 && livingWolves(table).length === 1;
      return faceToFace
        ? {
            ...teamClaim(table, 'village', `${actor(turn)} faced down the last wolf.`),
            rank: WIN_RANK.lastStand,
          }
        : null;
    },
  }),
);
