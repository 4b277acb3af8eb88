// Marks that change, or record, what the Seer is told.
import { DISGUISE_LAYER } from '../game/disguises';
import { dropMark } from '../game/marking';
import type { MarkRule } from '../game/powers';
import { privately } from '../messages/message';

/** The Seer checked this player tonight; its value is the answer. */
export const checked: MarkRule = { kind: 'checked', value: [true, false] };

export const framed: MarkRule = {
  kind: 'framed',
  badge: {
    label: 'mark.framed',
    explain: ({ mark }) => privately('mark.framed.why', { player: mark.bearer }),
  },
  disguise: {
    layer: DISGUISE_LAYER.frame,
    looksWolf: ({ mark }, target, soFar) => soFar || target === mark.bearer,
  },
};

export const veiled: MarkRule = {
  kind: 'veiled',
  badge: {
    label: 'mark.veiled',
    explain: ({ mark }) => privately('mark.veiled.why', { player: mark.bearer }),
  },
  disguise: {
    layer: DISGUISE_LAYER.inversion,
    looksWolf: ({ mark }, target, soFar) => soFar !== (target === mark.bearer),
  },
};

export const deluding: MarkRule = {
  kind: 'deluding',
  badge: { label: 'mark.deluding', explain: () => privately('mark.deluding.why') },
  disguise: { layer: DISGUISE_LAYER.inversion, looksWolf: (_maker, _target, soFar) => !soFar },
};

export const dazzling: MarkRule = {
  kind: 'dazzling',
  badge: { label: 'mark.deluding', explain: () => privately('mark.dazzling.why') },
  disguise: deluding.disguise,
  checked: dropMark,
};

export const blinding: MarkRule = {
  kind: 'blinding',
  badge: { label: 'mark.blinding', explain: () => privately('mark.blinding.why') },
  disguise: { layer: DISGUISE_LAYER.blindness, looksWolf: () => false },
};
