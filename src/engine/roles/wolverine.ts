import type { RoleContext } from '../game/context';
import { LEFT, livingAround, livingWolves, RIGHT } from '../game/players';
import type { PlayerId } from '../game/record';
import { innate, role } from '../mechanisms/calls';
import { tell } from '../mechanisms/learn';
import { hunts } from '../mechanisms/pack';

function scrape(actor: RoleContext, victim: PlayerId): void {
  const { game, self } = actor;
  const distance = (wolf: PlayerId): number =>
    Math.min(...[LEFT, RIGHT].map((side) => livingAround(game, victim, side).indexOf(wolf)));
  const made = livingWolves(game).every((wolf) => wolf === victim || distance(wolf) >= distance(self));
  tell(actor, { kind: 'noise', made, victim });
}

export const wolverine = role('wolverine', hunts, innate({ hunted: scrape }));
