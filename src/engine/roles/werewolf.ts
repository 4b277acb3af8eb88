import { role } from '../mechanisms/calls';
import { hunts } from '../mechanisms/pack';

export const werewolf = role('werewolf', hunts);
