import { role } from '../mechanisms/calls';
import { killsWithALook, watchedFor } from '../mechanisms/day';

export const cutthroat = role('cutthroat', watchedFor({ ...killsWithALook, once: 'cutthroat.kill' }));
