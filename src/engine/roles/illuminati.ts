import { role } from '../mechanisms/calls';
import { seesEveryRole } from '../mechanisms/learn';
import { winsAmongLastThree } from '../mechanisms/win';

export const illuminati = role('illuminati', seesEveryRole, winsAmongLastThree);
