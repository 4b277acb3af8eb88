import { everyNight, role } from '../mechanisms/calls';
import { tellIfNeighborWoke } from '../mechanisms/seating';

export const insomniac = role(
  'insomniac',
  everyNight({
    say: 'insomniac.call',
    signs: ['signs.yesOrNo'],
    hint: 'insomniac.hint',
    show: tellIfNeighborWoke,
  }),
);
