import type { Choice } from '../game/powers';
import type { HouseRules } from '../game/record';
import { kills } from '../mechanisms/attack';
import { everyNight, role, TAP_OR_PASS } from '../mechanisms/calls';
import { showVictims } from '../mechanisms/learn';
import { saves } from '../mechanisms/protect';

const poisons: Choice = { ...kills('poisoned'), label: 'Poison' };
const oneEach = ({ witchUses }: HouseRules): boolean => witchUses === 'one-each';

export const witch = role(
  'witch',
  { houseRule: 'witchUses' },
  everyNight({
    under: (rules) => !oneEach(rules),
    say: 'Will you save the victim, or poison someone else?',
    hint: TAP_OR_PASS,
    show: showVictims,
    choice: [
      { ...saves, once: 'potion' },
      { ...poisons, once: 'potion' },
    ],
  }),
  everyNight({
    under: oneEach,
    say: 'Here is who was attacked. To use your cure, point to them.',
    hint: TAP_OR_PASS,
    show: showVictims,
    choice: { ...saves, once: 'cure' },
  }),
  everyNight({
    under: oneEach,
    say: 'To use your poison, point to its victim.',
    hint: TAP_OR_PASS,
    choice: { ...poisons, once: 'poison' },
  }),
);
