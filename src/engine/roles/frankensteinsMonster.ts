import { roleOf } from '../../data/catalog';
import { theRole } from '../game/phrases';
import { ownSeat, roleAt } from '../game/seats';
import { innate, role } from '../mechanisms/calls';
import { change } from '../mechanisms/convert';
import { listOf } from '../wording';

export const frankensteinsMonster = role(
  'frankensteins-monster',
  innate({
    death(turn, seat) {
      const { table, self } = turn;
      const dead = roleAt(table, seat);
      const { gained } = ownSeat(turn);
      const hasAbility = table.rulebook
        .powersOf(dead)
        .some((power) => !power.innate && power.call?.nights?.at(-1) !== 1);
      if (!hasAbility || gained.includes(dead.id)) return;
      change(
        turn,
        self,
        { gained: [...gained, dead.id] },
        `able to act as ${listOf([...gained, dead.id].map((id) => theRole(roleOf(table.roles, id))))}`,
      );
    },
  }),
);
