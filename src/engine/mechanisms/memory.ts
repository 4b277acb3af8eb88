import type { RoleContext } from '../game/context';
import { addMark, ownMarks } from '../game/marking';
import type { Choice } from '../game/powers';
import type { PlayerId } from '../game/record';
import { nextNight } from '../game/time';
import { memory } from '../marks/claims';
import { privately, type KeyWith } from '../messages/message';

/** Keeps a player in this holder's mind, up to a tick or for good. */
export function remember(actor: RoleContext, player: PlayerId, until: number | null = null): void {
  addMark(actor, memory, player, { until });
}

export function recall(actor: RoleContext): PlayerId[] {
  return ownMarks(actor, memory).map((mark) => mark.bearer);
}

function withoutRepeats(
  choice: Choice,
  reason: KeyWith<'player'>,
  until: (actor: RoleContext) => number | null,
): Choice {
  return {
    ...choice,
    targets: {
      ...choice.targets,
      bar: (actor, player, picked) =>
        recall(actor).includes(player)
          ? privately(reason, { player })
          : (choice.targets?.bar?.(actor, player, picked) ?? null),
    },
    act(actor, targets) {
      for (const target of targets) remember(actor, target, until(actor));
      choice.act(actor, targets);
    },
  };
}

export function notTwiceRunning(choice: Choice): Choice {
  return withoutRepeats(choice, 'barred.pickedLastNight', ({ game }) => nextNight(game));
}

export function nobodyTwice(choice: Choice): Choice {
  return withoutRepeats(choice, 'barred.pickedBefore', () => null);
}
