import { everyNight, role } from '../mechanisms/calls';
import { tellIfNeighborWoke } from '../mechanisms/seating';

export const insomniac = role(
  'insomniac',
  everyNight({
    say: 'insomniac.call',
    hint: 'insomniac.hint',
    show: tellIfNeighborWoke,
  }),
);
