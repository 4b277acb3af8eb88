import { roleOf, VILLAGER_ID } from '../../data/catalog';
import type { Turn } from '../game/powers';
import type { Card } from '../game/state';
import { everyNight, innate, role } from '../mechanisms/calls';
import { become, freshCard } from '../mechanisms/convert';
import { DISGUISE_LAYER } from '../mechanisms/disguise';
import { tellRole } from '../mechanisms/learn';

const SOBER_NIGHT = 3;

function trueCard({ table }: Turn): Card {
  return freshCard(table, table.setup.spareRoleId ?? VILLAGER_ID);
}

/** A wolf check sees the true card from the start, with any disguise of its own. */
function looksWolf(turn: Turn, target: number, soFar: boolean): boolean {
  if (target !== turn.self) return soFar;
  const { roles, rulebook } = turn.table;
  const { roleId, wolf } = trueCard(turn);
  return rulebook
    .powersOf(roleOf(roles, roleId))
    .reduce(
      (seems, { disguise }) =>
        disguise?.layer === DISGUISE_LAYER.nature && disguise.looksWolf !== looksWolf
          ? disguise.looksWolf(turn, target, seems)
          : seems,
      wolf,
    );
}

export const drunk = role(
  'drunk',
  innate(
    everyNight({
      nights: [SOBER_NIGHT],
      say: 'You have sobered up. This is who you really are.',
      hint: 'Show them the card that was set aside.',
      certain: true,
      show(turn) {
        become(turn, trueCard(turn));
        tellRole(turn, turn.self);
      },
    }),
  ),
  innate({ usesSpareCard: true, disguise: { layer: DISGUISE_LAYER.nature, looksWolf } }),
);
