import { role } from '../mechanisms/calls';
import { killsWithALook } from '../mechanisms/day';

export const cutthroat = role('cutthroat', { dayChoice: { ...killsWithALook, once: 'cutthroat.kill' } });
