import type { Choice, Power } from '../game/powers';
import type { HouseRules } from '../game/record';
import { kills } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { showVictims } from '../mechanisms/learn';
import { saves } from '../mechanisms/protect';

const poisons: Choice = { ...kills('log.witch.poisoned'), label: 'witch.poison' };
const oneEach = ({ witchUses }: HouseRules): boolean => witchUses === 'one-each';

/** The calls at which she may save. A blind Witch is shown no victim, and points at whom she likes. */
function savingCalls(sees: boolean): Power[] {
  const save = sees ? saves : { ...saves, targets: { self: true } };
  const shared = { hint: 'hint.pickOrPass', ...(sees && { show: showVictims }) } as const;
  return [
    everyNight({
      ...shared,
      under: (rules) => rules.witchSeesVictim === sees && !oneEach(rules),
      ...(!sees && { name: 'blind' }),
      say: sees ? 'witch.call' : 'witch.blind.call',
      signs: [sees ? 'witch.signs' : 'witch.blind.signs'],
      choice: [
        { ...save, once: 'witch.potion' },
        { ...poisons, once: 'witch.potion' },
      ],
    }),
    everyNight({
      ...shared,
      under: (rules) => rules.witchSeesVictim === sees && oneEach(rules),
      name: sees ? 'cure' : 'blind-cure',
      say: sees ? 'witch.cure.call' : 'witch.blind.cure.call',
      signs: ['signs.once'],
      choice: { ...save, once: 'witch.cure' },
    }),
  ];
}

export const witch = role(
  'witch',
  { houseRule: 'witchUses' },
  { houseRule: 'witchSeesVictim' },
  ...savingCalls(true),
  ...savingCalls(false),
  everyNight({
    under: oneEach,
    name: 'poison',
    say: 'witch.poison.call',
    signs: ['signs.once'],
    hint: 'hint.pickOrPass',
    choice: { ...poisons, once: 'witch.poison' },
  }),
);
