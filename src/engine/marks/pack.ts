// Marks that change the hunt. They sit on the player who caused them.
import { isDue } from '../game/marking';
import { holderOf } from '../game/players';
import type { MarkRule } from '../game/powers';
import { now } from '../game/time';
import { aloud, privately } from '../messages/message';

export const enraged: MarkRule = {
  kind: 'enraged',
  badge: {
    label: 'mark.enraged',
    icon: 'fire',
    explain: ({ self }) => privately('mark.enraged.why', { actor: self }),
  },
  packVictims: (maker, victims) => (isDue(maker) ? Math.max(victims, 2) : victims),
};

/** Its value is the call of the wolves who ate. */
export const sickened: MarkRule = {
  kind: 'sickened',
  value: 'role',
  badge: { label: 'mark.sickened', explain: ({ self }) => privately('mark.sickened.why', { actor: self }) },
  thwart: (maker, { role }) =>
    isDue(maker) && role.id === maker.mark.value
      ? { why: privately('log.tooSick'), known: maker.game.setup.rules.reveal === 'role' }
      : null,
};

/** The pack named nobody tonight. */
export const undecided: MarkRule = { kind: 'undecided' };

export const impatient: MarkRule = {
  kind: 'impatient',
  badge: { label: 'mark.impatient', explain: () => privately('mark.impatient.why') },
  packVictims: (_, victims) => Math.max(victims, 2),
  eliminations: (_, eliminations) => Math.max(eliminations, 2),
};

const HURRY = { seconds: 5 };

export const hurried: MarkRule = {
  kind: 'hurried',
  reminder: (_, occasion) => (occasion === 'hunt' ? privately('mark.hurried.reminder', HURRY) : null),
  huntSeconds: () => HURRY.seconds,
  // Where cards stay hidden, the pack learns of it from the moderator's fingers alone.
  notice: ({ game, mark }) =>
    game.setup.rules.reveal === 'role' && mark.made === now(game)
      ? aloud('mark.hurried.notice', HURRY)
      : null,
};

export const hexed: MarkRule = {
  kind: 'hexed',
  badge: { label: 'mark.hexed', explain: ({ self }) => privately('mark.hexed.why', { actor: self }) },
  thwart: (maker, other) =>
    isDue(maker) && holderOf(other).team === 'village' ? { why: privately('log.hexed'), known: false } : null,
};
