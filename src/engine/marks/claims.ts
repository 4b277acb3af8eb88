// Marks that only keep a list, for a win or for the moderator.
import { theRole, who } from '../game/phrases';
import type { MarkRule } from '../game/powers';

function listed(kind: string, label: string, relation: string): MarkRule {
  return {
    kind,
    badge: { label, explain: ({ mark, role }) => `${who(mark.seat)} ${relation} ${theRole(role)}.` },
  };
}

export const recruited = listed('recruited', 'In the cult', 'has been recruited by');
export const absorbed = listed('absorbed', 'Absorbed', 'has been absorbed by');
export const bride = listed('bride', 'Bride', 'was chosen as a bride by');
export const hated = listed('hated', 'Marked', 'must be outlived by');
export const marked = listed('marked', 'Marked', 'was marked by');

/** A choice of side or direction, held in its value. */
export const pledged: MarkRule = { kind: 'pledged' };
