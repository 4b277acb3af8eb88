// Deaths that are set now and come later.
import { dropMark, isDue } from '../game/marking';
import { theRole, who } from '../game/phrases';
import type { MarkRule, MarkTurn } from '../game/powers';
import { isAlive } from '../game/seats';
import { attack } from '../mechanisms/attack';

function diesWhenDue(story: string, blame: 'werewolf' | null): (turn: MarkTurn) => void {
  return (turn) => {
    const { seat } = turn.mark;
    if (isDue(turn) && isAlive(turn.table, seat)) attack(turn, seat, `${who(seat)} ${story}`, 'fate', blame);
  };
}

export const wounded: MarkRule = {
  kind: 'wounded',
  badge: {
    label: 'Wounded',
    icon: 'bandage',
    explain: ({ mark }) => `${who(mark.seat)} dies one night after the wolves’ attack.`,
  },
  nightEnd: diesWhenDue('gave in to last night’s wounds.', 'werewolf'),
};

export const doomed: MarkRule = {
  kind: 'doomed',
  badge: { label: 'Doomed', explain: ({ mark }) => `${who(mark.seat)} said too much, and dies tonight.` },
  nightEnd: diesWhenDue('spoke of the Masons.', null),
};

export const bitten: MarkRule = {
  kind: 'bitten',
  badge: {
    label: 'Bitten',
    explain: ({ mark }) => `${who(mark.seat)} dies if anyone is accused twice before dusk.`,
  },
  accusation(turn, accused) {
    const { table, mark, role } = turn;
    if (table.state.today.accusations[accused] === 1) return;
    dropMark(turn);
    attack(turn, mark.seat, `${who(mark.seat)} was bitten by ${theRole(role)} last night.`);
  },
};
