import { WEREWOLF_ID } from '../../data/catalog';
import { playerOf } from '../game/players';
import { deedOf, each } from '../mechanisms/attack';
import { everyNight, innate, role } from '../mechanisms/calls';
import { wolfDied } from '../mechanisms/cards';
import { become, freshCard } from '../mechanisms/convert';
import { tellNewRole } from '../mechanisms/learn';
import { hunts, packAttacks, withoutPackVictim } from '../mechanisms/pack';
import { explain } from '../mechanisms/remarks';
import { privately } from '../messages/message';

export const alphaWolf = role(
  'alpha-wolf',
  hunts,
  innate(
    everyNight({
      say: 'alphaWolf.call',
      signs: ['signs.once'],
      hint: 'alphaWolf.hint',
      idle: (actor) => (wolfDied(actor, 1) ? withoutPackVictim(actor) : privately('alphaWolf.idle')),
      choice: {
        id: 'turn',
        label: 'alphaWolf.turn',
        once: 'alphaWolf.bite',
        targets: {
          bar: ({ game }, player) =>
            packAttacks(game).some(({ target }) => target === player)
              ? null
              : privately('alphaWolf.notVictim', { player }),
        },
        act: each((actor, player) => {
          const { game } = actor;
          if (playerOf(game, player).team === 'vampire')
            return explain(actor, deedOf(actor, 'log.noEffect', player));
          for (const { id, target } of packAttacks(game))
            if (target === player) game.record({ kind: 'settled', id });
          become(actor, freshCard(game, WEREWOLF_ID), player);
          tellNewRole(actor, player);
        }),
      },
    }),
  ),
);
