import { kills } from '../mechanisms/attack';
import { role } from '../mechanisms/calls';
import { turnsOnKillers } from '../mechanisms/convert';
import { haunts, onlyCulprits } from '../mechanisms/death';
import { winsAlongside } from '../mechanisms/win';

export const bloodyMary = role(
  'bloody-mary',
  turnsOnKillers,
  haunts(
    'If you are dead, point to someone on the side that killed you.',
    kills('haunted', { bar: onlyCulprits }),
  ),
  winsAlongside('survived with the village.', (_, { winner }) => winner === 'village'),
);
