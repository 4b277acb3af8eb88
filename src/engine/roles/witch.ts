import type { Choice } from '../game/powers';
import type { HouseRules } from '../game/record';
import { kills } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { showVictims } from '../mechanisms/learn';
import { saves } from '../mechanisms/protect';

const poisons: Choice = { ...kills('log.witch.poisoned'), label: 'witch.poison' };
const oneEach = ({ witchUses }: HouseRules): boolean => witchUses === 'one-each';

export const witch = role(
  'witch',
  { houseRule: 'witchUses' },
  everyNight({
    under: (rules) => !oneEach(rules),
    say: 'witch.call',
    hint: 'hint.pickOrPass',
    show: showVictims,
    choice: [
      { ...saves, once: 'witch.potion' },
      { ...poisons, once: 'witch.potion' },
    ],
  }),
  everyNight({
    under: oneEach,
    name: 'cure',
    say: 'witch.cure.call',
    hint: 'hint.pickOrPass',
    show: showVictims,
    choice: { ...saves, once: 'witch.cure' },
  }),
  everyNight({
    under: oneEach,
    name: 'poison',
    say: 'witch.poison.call',
    hint: 'hint.pickOrPass',
    choice: { ...poisons, once: 'witch.poison' },
  }),
);
