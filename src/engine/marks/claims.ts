// Marks that only keep a list: for a win, for a power, or for the moderator.
import { TEAMS } from '../../data/types';
import { LEFT, RIGHT } from '../game/players';
import type { MarkRule } from '../game/powers';
import { privately } from '../messages/message';

function listed(kind: 'recruited' | 'absorbed' | 'bride' | 'hated' | 'marked'): MarkRule {
  return {
    kind,
    needsCard: true,
    badge: {
      label: `mark.${kind}`,
      explain: ({ mark, role }) => privately(`mark.${kind}.why`, { player: mark.bearer, role: role.id }),
    },
  };
}

export const recruited = listed('recruited');
export const absorbed = listed('absorbed');
export const bride = listed('bride');
export const hated = listed('hated');
export const marked = listed('marked');

/** A choice of side or direction. */
export const pledged: MarkRule = { kind: 'pledged', needsCard: true, value: [...TEAMS, LEFT, RIGHT] };

/** A player whom its maker keeps in mind. */
export const memory: MarkRule = { kind: 'memory', needsCard: true };
