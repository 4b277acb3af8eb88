import { innate, role } from '../mechanisms/calls';
import { reminds } from '../mechanisms/day';

export const villageIdiot = role('village-idiot', innate(reminds('vote', 'villageIdiot.reminder')));
