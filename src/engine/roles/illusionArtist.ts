import { now } from '../game/time';
import { veiled } from '../marks/sight';
import { everyNight, role } from '../mechanisms/calls';
import { marks } from '../mechanisms/mark';

export const illusionArtist = role(
  'illusion-artist',
  everyNight({
    say: 'illusionArtist.call',
    hint: 'hint.pick',
    choice: marks(veiled, 'log.illusionArtist.veiled', { self: true, until: now }),
  }),
);
