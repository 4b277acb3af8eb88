// Marks that change, or record, what the Seer is told.
import { dropMark } from '../game/marking';
import { who } from '../game/phrases';
import type { MarkRule } from '../game/powers';
import { DISGUISE_LAYER } from '../mechanisms/disguise';

/** The Seer checked this player tonight; its value is the answer. */
export const checked: MarkRule = { kind: 'checked' };

export const framed: MarkRule = {
  kind: 'framed',
  badge: { label: 'Framed', explain: ({ mark }) => `${who(mark.seat)} seems to be a wolf when checked.` },
  disguise: {
    layer: DISGUISE_LAYER.frame,
    looksWolf: ({ mark }, target, soFar) => soFar || target === mark.seat,
  },
};

export const veiled: MarkRule = {
  kind: 'veiled',
  badge: {
    label: 'Veiled',
    explain: ({ mark }) => `Tonight the Seer gets the opposite answer about ${who(mark.seat)}.`,
  },
  disguise: {
    layer: DISGUISE_LAYER.inversion,
    looksWolf: ({ mark }, target, soFar) => soFar !== (target === mark.seat),
  },
};

export const deluding: MarkRule = {
  kind: 'deluding',
  badge: { label: 'Illusion', explain: () => 'The Seer gets the opposite answer from now on.' },
  disguise: { layer: DISGUISE_LAYER.inversion, looksWolf: (_turn, _target, soFar) => !soFar },
};

export const dazzling: MarkRule = {
  kind: 'dazzling',
  badge: { label: 'Illusion', explain: () => 'The Seer’s next check gets the opposite answer.' },
  disguise: deluding.disguise,
  checked: dropMark,
};

export const blinding: MarkRule = {
  kind: 'blinding',
  badge: { label: 'Seer blinded', explain: () => 'The Seer can no longer find a wolf.' },
  disguise: { layer: DISGUISE_LAYER.blindness, looksWolf: () => false },
};
