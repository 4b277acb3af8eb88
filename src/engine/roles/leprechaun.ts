import { queueAttack } from '../game/attacks';
import { named } from '../game/context';
import { each } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { pointOut } from '../mechanisms/learn';
import { besidePackVictim, packAttackBeside, packAttacks, withoutPackVictim } from '../mechanisms/pack';
import { privately } from '../messages/message';

export const leprechaun = role(
  'leprechaun',
  everyNight({
    say: 'leprechaun.call',
    signs: ['signs.pass'],
    hint: 'hint.pickOrPass',
    idle: withoutPackVictim,
    show: (actor) =>
      pointOut(
        actor,
        'packVictims',
        packAttacks(actor.game).map(({ target }) => target),
      ),
    choice: {
      id: 'divert',
      label: 'leprechaun.divert',
      targets: { self: true, bar: besidePackVictim },
      act: each((actor, player) => {
        const first = packAttackBeside(actor.game, player);
        if (!first) return;
        actor.game.record({ kind: 'settled', id: first.id });
        queueAttack(actor.game, {
          ...first,
          target: player,
          deed: privately('log.leprechaun.diverted', {
            ...named(actor),
            other: first.target,
            target: player,
          }),
        });
      }),
    },
  }),
);
