import type { RoleContext } from '../game/context';
import { addMark, bearers } from '../game/marking';
import { livingAround } from '../game/players';
import { absorbed, pledged } from '../marks/claims';
import { deadOrAlive, firstNight, innate, role } from '../mechanisms/calls';
import { wolvesLess } from '../mechanisms/cards';
import { markAll, pledgeOf } from '../mechanisms/mark';
import { eitherWay } from '../mechanisms/seating';
import { winsByClaimingAll } from '../mechanisms/win';

function spread(actor: RoleContext): void {
  const { game, self } = actor;
  const direction = pledgeOf(actor);
  if (typeof direction !== 'number') return;
  const inside = bearers(game, absorbed);
  const next = livingAround(game, self, direction).filter((player) => !inside.includes(player));
  markAll(actor, absorbed, next.slice(0, wolvesLess(1)(actor)), 'log.theBlob.absorbed');
}

export const theBlob = role(
  'the-blob',
  firstNight({
    say: 'theBlob.call',
    hint: 'theBlob.hint',
    choice: eitherWay((actor, value) => addMark(actor, pledged, actor.self, { value })),
  }),
  innate({ nightEnd: spread }),
  deadOrAlive(winsByClaimingAll(absorbed, 'log.theBlob.won')),
);
