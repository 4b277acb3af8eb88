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
    say: 'If you will use your potion, point to a victim to save, or to anyone else to poison.',
    hint: TAP_OR_PASS,
    show: showVictims,
    choice: [
      { ...saves, once: 'potion' },
      { ...poisons, once: 'potion' },
    ],
  }),
  everyNight({
    under: oneEach,
    say: 'If you will use your cure, point to the victim to save.',
    hint: TAP_OR_PASS,
    show: showVictims,
    choice: { ...saves, once: 'cure' },
  }),
  everyNight({
    under: oneEach,
    say: 'If you will use your poison, point to its victim.',
    hint: TAP_OR_PASS,
    choice: { ...poisons, once: 'poison' },
  }),
);
