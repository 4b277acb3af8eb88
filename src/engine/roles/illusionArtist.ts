import { now } from '../game/time';
import { veiled } from '../marks/sight';
import { everyNight, role, TAP_PICK } from '../mechanisms/calls';
import { marks } from '../mechanisms/mark';

export const illusionArtist = role(
  'illusion-artist',
  everyNight({
    say: 'Point to the player you will veil from the Seer tonight.',
    hint: TAP_PICK,
    choice: marks(veiled, 'veiled', { self: true, until: now }),
  }),
);
