import { innate, role } from '../mechanisms/calls';
import { reminds } from '../mechanisms/day';

export const pacifist = role('pacifist', innate(reminds('vote', 'pacifist.reminder')));
