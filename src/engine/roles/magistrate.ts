import { ask, attacksOn, DEFENSE_RANK } from '../game/attacks';
import { actor } from '../game/phrases';
import type { Turn } from '../game/powers';
import { voteOut } from '../game/votes';
import { each } from '../mechanisms/attack';
import { role } from '../mechanisms/calls';
import { canStepIn, reprieve, stepsIn } from '../mechanisms/protect';

const USE = 'ruling';

function overturn(turn: Turn, seat: number): void {
  const { table } = turn;
  const ruling = {
    text: `${actor(turn)} overturned the vote.`,
    roleId: turn.role.id,
    say: 'The vote is overturned.',
  };
  if (attacksOn(table, seat).length > 0) {
    table.record({ kind: 'verdict', seat, eliminations: -1, say: ruling.say });
    reprieve(turn, seat, ruling.text);
  } else {
    table.record({ kind: 'remark', seat, ...ruling });
    voteOut(table, seat);
  }
}

export const magistrate = role(
  'magistrate',
  stepsIn({
    rank: DEFENSE_RANK.overrule,
    when: (_, { kind }) => kind === 'vote',
    say: () => null,
    hint: 'may overturn this vote. Pause a moment for them to speak up.',
    passLabel: 'Vote stands',
    choice: { id: 'overturn', label: 'Overturned', icon: 'gavel', once: USE, act: each(overturn) },
  }),
  {
    spared(turn, seat) {
      if (canStepIn(turn, USE)) ask(turn, seat);
    },
  },
);
