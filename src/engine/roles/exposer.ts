import { exposed } from '../marks/day';
import { role } from '../mechanisms/calls';
import { exposes } from '../mechanisms/day';

export const exposer = role('exposer', exposes(exposed));
