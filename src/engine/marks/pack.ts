// Marks that change the hunt. They sit on the player who caused them.
import { isDue } from '../game/marking';
import { who } from '../game/phrases';
import type { MarkRule } from '../game/powers';
import { ownSeat } from '../game/seats';

export const enraged: MarkRule = {
  kind: 'enraged',
  badge: {
    label: 'Avenged',
    icon: 'fire',
    explain: ({ self }) => `The pack takes two victims on the night after ${who(self)}’s death.`,
  },
  packVictims: (turn, victims) => (isDue(turn) ? Math.max(victims, 2) : victims),
};

/** Its value is the call of the wolves who ate. */
export const sickened: MarkRule = {
  kind: 'sickened',
  badge: {
    label: 'Sickened the wolves',
    explain: ({ self }) => `The wolves who killed ${who(self)} lose their next kill.`,
  },
  thwart: (turn, { role }) =>
    isDue(turn) && role.id === turn.mark.value
      ? { why: 'The wolves are too sick to kill tonight.', known: turn.table.setup.rules.reveal === 'role' }
      : null,
};

/** The pack named nobody tonight. */
export const undecided: MarkRule = { kind: 'undecided' };

export const impatient: MarkRule = {
  kind: 'impatient',
  badge: {
    label: 'Double pace',
    explain: () => 'Each day has two eliminations, and the pack takes two victims a night.',
  },
  packVictims: (_, victims) => Math.max(victims, 2),
  eliminations: (_, eliminations) => Math.max(eliminations, 2),
};

export const hurried: MarkRule = {
  kind: 'hurried',
  reminder: (_, occasion) =>
    occasion === 'hunt' ? 'The pack has 5 seconds. If it is slower, record no choice.' : null,
};

export const hexed: MarkRule = {
  kind: 'hexed',
  badge: {
    label: 'Hex',
    explain: ({ self }) => `No village power works on the night after ${who(self)}’s death.`,
  },
  thwart: (turn, actor) =>
    isDue(turn) && ownSeat(actor).team === 'village'
      ? { why: 'No village power works tonight.', known: false }
      : null,
};
