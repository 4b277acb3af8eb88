import type { Role } from '../data/types';
import type { Choice, MarkRule, Power } from './game/powers';
import { memoized } from './memo';
import { RULEBOOK } from './rulebook';

function choicesOf({ call, question, dayChoice }: Power): Choice[] {
  return [call?.choices ?? [], question?.choices ?? [], dayChoice ?? []].flat();
}

function leaves(power: Power, trait: keyof MarkRule): boolean {
  return choicesOf(power).some((choice) => choice.leaves?.[trait]);
}

const SHOWN_BY: Record<string, (power: Power, role: Role) => unknown> = {
  attack: (power, role) => (role.wolf || !power.wakes) && choicesOf(power).some(({ lethal }) => lethal),
  protect: (power) => leaves(power, 'protects'),
  inspect: (power) => choicesOf(power).some(({ id }) => id === 'check'),
  learn: ({ call, innate }) => call?.show && !call.choices && !innate,
  disguise: (power) => power.disguise ?? leaves(power, 'disguise'),
  link: (power) => leaves(power, 'death'),
  'death-trigger': ({ death, posthumous }) => death && posthumous,
  silence: (power) => leaves(power, 'voteless'),
  vote: (power) => power.ballot ?? leaves(power, 'ballot'),
  'solo-win': ({ claim }, { team }) => claim && team === 'neutral',
  'win-rule': ({ veto, amend }) => veto ?? amend,
};

const known = new WeakMap<Role, string[]>();

/** The kinds of thing that a role does: those that its powers show, and those that only its entry can tell. */
export function mechanismsOf(role: Role): readonly string[] {
  return memoized(known, role, () => {
    const powers = RULEBOOK.powersOf(role);
    const shown = Object.entries(SHOWN_BY).filter(([, shows]) => powers.some((power) => shows(power, role)));
    return [...shown.map(([mechanism]) => mechanism), ...role.mechanisms];
  });
}
