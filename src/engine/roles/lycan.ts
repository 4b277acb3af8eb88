import { role } from '../mechanisms/calls';
import { readsAsWolf } from '../mechanisms/disguise';

export const lycan = role('lycan', readsAsWolf(true));
