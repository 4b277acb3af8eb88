import { role } from '../mechanisms/calls';
import { readsAsWolf } from '../mechanisms/inspect';

export const lycan = role('lycan', readsAsWolf(true));
