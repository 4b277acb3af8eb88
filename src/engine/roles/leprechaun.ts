import { queueAttack } from '../game/attacks';
import { actor, who } from '../game/phrases';
import { each } from '../mechanisms/attack';
import { everyNight, role, TAP_OR_PASS } from '../mechanisms/calls';
import { pointOut } from '../mechanisms/learn';
import { besidePackVictim, packAttackBeside, packAttacks, withoutPackVictim } from '../mechanisms/pack';

export const leprechaun = role(
  'leprechaun',
  everyNight({
    say: 'This is the pack’s victim. Will you send the wolves to a neighbor instead? If so, point.',
    hint: TAP_OR_PASS,
    idle: withoutPackVictim,
    show: (turn) =>
      pointOut(
        turn,
        packAttacks(turn.table).map(({ target }) => target),
        'The pack’s victim',
      ),
    choice: {
      id: 'divert',
      label: 'Divert',
      targets: { self: true, bar: besidePackVictim },
      act: each((turn, seat) => {
        const first = packAttackBeside(turn.table, seat);
        if (!first) return;
        turn.table.record({ kind: 'settled', id: first.id });
        queueAttack(turn.table, {
          ...first,
          target: seat,
          text: `${actor(turn)} led the werewolves from ${who(first.target)} to ${who(seat)}.`,
        });
      }),
    },
  }),
);
