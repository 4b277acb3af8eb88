import { WEREWOLF_ID } from '../../data/catalog';
import { who } from '../game/phrases';
import { each } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { wolfDied } from '../mechanisms/cards';
import { become, freshCard } from '../mechanisms/convert';
import { tellNewRole } from '../mechanisms/learn';
import { hunts, packAttacks, withoutPackVictim } from '../mechanisms/pack';

export const alphaWolf = role(
  'alpha-wolf',
  hunts,
  everyNight({
    say: 'If you can, will you turn the victim instead of killing? If so, point to them.',
    hint: 'Tap the victim to turn them. They may pass.',
    idle: (turn) => (wolfDied(turn, 1) ? withoutPackVictim(turn) : 'No wolf died yesterday.'),
    choice: {
      id: 'turn',
      label: 'Turn',
      once: 'bite',
      targets: {
        bar: ({ table }, seat) =>
          packAttacks(table).some(({ target }) => target === seat)
            ? null
            : `${who(seat)} is not the pack’s victim.`,
      },
      act: each((turn, seat) => {
        const { table } = turn;
        for (const { id, target } of packAttacks(table))
          if (target === seat) table.record({ kind: 'settled', id });
        become(turn, freshCard(table, WEREWOLF_ID), seat);
        tellNewRole(turn, seat);
      }),
    },
  }),
);
