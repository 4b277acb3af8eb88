import { role } from '../mechanisms/calls';
import { readsAsWolf } from '../mechanisms/inspect';
import { hunts } from '../mechanisms/pack';

export const wolfMan = role('wolf-man', hunts, readsAsWolf(false));
