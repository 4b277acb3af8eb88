import { DEFENSE_RANK } from '../game/attacks';
import { hasSpent } from '../game/marking';
import { actor, who } from '../game/phrases';
import { isAlive } from '../game/seats';
import { attack, each } from '../mechanisms/attack';
import { deadOrAlive, innate, role } from '../mechanisms/calls';
import { joinTeam } from '../mechanisms/convert';
import { onOwnDeath } from '../mechanisms/death';
import { reprieve, stepsIn } from '../mechanisms/protect';

const USE = 'revival';

export const reanimator = role(
  'reanimator',
  deadOrAlive(
    stepsIn({
      rank: DEFENSE_RANK.restore,
      // The line is read for as long as the table can't tell that nobody is left to answer it.
      when: ({ table, self }) => isAlive(table, self) || table.setup.rules.reveal !== 'role',
      say: (_, seat) => `${who(seat)} is at death’s door. Show no card yet.`,
      hint: 'may speak up now, and die to bring them back.',
      passLabel: 'Nobody speaks',
      choice: {
        id: 'revive',
        label: 'Brings them back',
        icon: 'heart-pulse',
        once: USE,
        barred: ({ table, self }) =>
          isAlive(table, self) &&
          table.state.tasks.every(({ subject, attackId }) => attackId === null || subject !== self)
            ? null
            : 'The Reanimator can’t help here.',
        act: each((turn, seat) => {
          reprieve(turn, seat, `${actor(turn)} brought them back.`);
          attack(turn, turn.self, `${who(turn.self)} gave their life for ${who(seat)}.`, 'fate', null);
        }),
      },
    }),
  ),
  innate(
    onOwnDeath((turn) => {
      if (hasSpent(turn, USE)) joinTeam(turn, 'village');
    }),
  ),
);
