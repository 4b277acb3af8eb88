import { roleOf, VILLAGER_ID } from '../../data/catalog';
import type { RoleContext } from '../game/context';
import { DISGUISE_LAYER } from '../game/disguises';
import type { Card } from '../game/facts';
import type { PlayerId } from '../game/record';
import { everyNight, innate, role } from '../mechanisms/calls';
import { become, freshCard } from '../mechanisms/convert';
import { tellRole } from '../mechanisms/learn';

const SOBER_NIGHT = 3;

function trueCard({ game }: RoleContext): Card {
  return freshCard(game, game.setup.spareRoleId ?? VILLAGER_ID);
}

/** A wolf check sees the true card from the start, with any disguise of its own. */
function looksWolf(actor: RoleContext, target: PlayerId, soFar: boolean): boolean {
  if (target !== actor.self) return soFar;
  const { roles, rulebook } = actor.game;
  const { roleId, wolf } = trueCard(actor);
  return rulebook
    .powersOf(roleOf(roles, roleId))
    .reduce(
      (seems, { disguise }) =>
        disguise?.layer === DISGUISE_LAYER.nature && disguise.looksWolf !== looksWolf
          ? disguise.looksWolf(actor, target, seems)
          : seems,
      wolf,
    );
}

export const drunk = role(
  'drunk',
  innate(
    everyNight({
      nights: [SOBER_NIGHT],
      say: 'drunk.call',
      hint: 'drunk.hint',
      certain: true,
      show(actor) {
        become(actor, trueCard(actor));
        tellRole(actor, actor.self);
      },
    }),
  ),
  innate({ usesSpareCard: true, disguise: { layer: DISGUISE_LAYER.nature, looksWolf } }),
);
