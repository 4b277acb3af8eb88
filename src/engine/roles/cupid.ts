import { bearers } from '../game/marking';
import { playerOf } from '../game/players';
import { lover } from '../marks/links';
import { firstNight, role } from '../mechanisms/calls';
import { marks } from '../mechanisms/mark';

export const cupid = role(
  'cupid',
  firstNight({
    say: 'cupid.call',
    hint: 'cupid.hint',
    choice: marks(lover, 'log.cupid.paired', { count: () => 2, exact: true, self: true }),
  }),
  firstNight({
    name: 'lovers',
    title: 'cupid.lovers',
    lead: 'cupid.lovers.lead',
    say: 'cupid.lovers.call',
    hint: 'cupid.lovers.hint',
    together: true,
    wakers: ({ game }) => bearers(game, lover).filter((id) => playerOf(game, id).life !== 'left'),
  }),
);
