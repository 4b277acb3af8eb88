import { kills } from '../mechanisms/attack';
import { role } from '../mechanisms/calls';
import { lastAct } from '../mechanisms/death';

export const hunter = role('hunter', lastAct('hunter.ask', [kills('log.shot')]));
