import { everyNight, role } from '../mechanisms/calls';
import { tellIfNeighborWoke } from '../mechanisms/seating';

export const insomniac = role(
  'insomniac',
  everyNight({
    say: 'I will show you whether either of your neighbors woke tonight.',
    hint: 'Thumbs up means that one did.',
    show: tellIfNeighborWoke,
  }),
);
