import { BUNDLED_ROLES, roleOf, ROLES, WEREWOLF_ID } from '../../data/catalog';
import { CUSTOM_EMBLEMS } from '../../data/emblems';
import type { Ability, CustomRules, Role, Team } from '../../data/types';
import { characterCount, cleanText } from '../names';
import { roleKey } from './search';

export const MAX_ROLE_WEIGHT = 12;
const MAX_ROLE_NAME_LENGTH = 24;
const MAX_WORDS_LENGTH = 140;

type Power = CustomRules['power'];

export interface CustomRoleForm extends CustomRules {
  name: string;
  icon: string;
  team: Team;
  /** Counts only on the werewolf team. */
  hunts: boolean;
  weight: number;
}

export interface CustomRoleProblems {
  name: string | null;
  words: string | null;
}

interface PowerFacts {
  ability: Ability;
  nightOrder: number;
  mechanisms: string[];
  lengthEffect: number;
  /** What the role does when woken; null for a power that needs no call. */
  deed: string | null;
  /** Read aloud when the moderator writes nothing. */
  words: string;
}

const IDLE = { nightOrder: 760, deed: null, words: 'Let me see who you are.' };

const POWERS: Record<Power, PowerFacts> = {
  none: { ...IDLE, ability: 'none', mechanisms: [], lengthEffect: 0 },
  revenge: { ...IDLE, ability: 'revenge', mechanisms: ['death-trigger', 'attack'], lengthEffect: -1 },
  protect: {
    ability: 'protect',
    nightOrder: 240,
    mechanisms: ['protect'],
    lengthEffect: 1,
    deed: 'keeps one player safe until dawn',
    words: 'Point to the player you will protect.',
  },
  kill: {
    ability: 'kill',
    nightOrder: 480,
    mechanisms: ['attack'],
    lengthEffect: -1,
    deed: 'may kill one player',
    words: 'Point to your victim.',
  },
  inspect: {
    ability: 'inspect',
    nightOrder: 648,
    mechanisms: ['inspect'],
    lengthEffect: 0,
    deed: 'learns whether one player is a wolf',
    words: 'Point to the player you want to check.',
  },
  mark: {
    ability: 'other',
    nightOrder: 760,
    mechanisms: ['mark'],
    lengthEffect: 0,
    deed: 'leaves a mark on one player',
    words: 'Point to the player you want to mark.',
  },
};

export const BLANK_ROLE_FORM: CustomRoleForm = {
  name: '',
  icon: CUSTOM_EMBLEMS[0].icon,
  team: 'village',
  hunts: true,
  weight: 1,
  power: 'none',
  wakes: 'never',
  words: '',
};

export function needsCall(power: Power): boolean {
  return POWERS[power].deed !== null;
}

export function usualWords(power: Power): string {
  return POWERS[power].words;
}

/** A power that is used at night wakes the role, whatever was chosen before. */
export function wakingOf({ power, wakes }: CustomRules): CustomRules['wakes'] {
  return wakes === 'never' && needsCall(power) ? 'every-night' : wakes;
}

export function formOf({ name, icon, team, wolf, weight, custom }: Role): CustomRoleForm {
  return { ...BLANK_ROLE_FORM, name, icon, team, hunts: wolf || team !== 'werewolf', weight, ...custom };
}

function nameProblem(name: string, ownRoles: readonly Role[]): string | null {
  const key = roleKey(name);
  if (key === '') return 'Give the role a name.';
  if (characterCount(name) > MAX_ROLE_NAME_LENGTH)
    return `Keep the name to ${MAX_ROLE_NAME_LENGTH} characters.`;
  const namesake = [...ROLES, ...ownRoles].find((role) => roleKey(role.name) === key);
  return namesake ? `There is already a role called ${namesake.name}.` : null;
}

/** `ownRoles` are the moderator's other roles, without the one being edited. */
export function customRoleProblems(form: CustomRoleForm, ownRoles: readonly Role[]): CustomRoleProblems {
  const tooManyWords = wakingOf(form) !== 'never' && characterCount(cleanText(form.words)) > MAX_WORDS_LENGTH;
  return {
    name: nameProblem(cleanText(form.name), ownRoles),
    words: tooManyWords ? `Keep the words to ${MAX_WORDS_LENGTH} characters.` : null,
  };
}

function sideSentence({ team, hunts }: CustomRoleForm): string {
  return {
    village: 'Plays for the village.',
    werewolf: hunts ? 'Hunts with the pack.' : 'Sides with the wolves but is not one.',
    vampire: 'Counts as a Vampire, but takes no part in the bite.',
    neutral: 'Plays alone, and wins by being alive at the end.',
  }[team];
}

export function describeCustomRole(form: CustomRoleForm): string {
  const { deed } = POWERS[form.power];
  const wakes = wakingOf(form);
  const when = wakes === 'first-night' ? 'On the first night' : 'Each night';
  const sentences = [sideSentence(form)];
  if (wakes !== 'never') sentences.push(`${when}, ${deed ?? 'wakes when called'}.`);
  if (form.power === 'revenge') sentences.push('When killed, may take any player along.');
  return sentences.join(' ');
}

/** The board adds quotation marks of its own. */
function spokenWords({ words, power }: CustomRules): string {
  return (
    cleanText(words)
      .replace(/^["“]([^"“”]*)["”]$/, '$1')
      .trim() || usualWords(power)
  );
}

export function buildCustomRole(id: string, form: CustomRoleForm): Role {
  const { ability, nightOrder, mechanisms, lengthEffect } = POWERS[form.power];
  const wakes = wakingOf(form);
  const wolf = form.team === 'werewolf' && form.hunts;
  const sharedCall = wolf ? roleOf(BUNDLED_ROLES, WEREWOLF_ID).nightOrder : null;
  return {
    id,
    name: cleanText(form.name),
    team: form.team,
    weight: form.weight,
    nightOrder: wakes === 'never' ? sharedCall : nightOrder,
    firstNightOnly: wakes === 'first-night' && !wolf,
    ability: wolf && ability === 'none' ? 'kill' : ability,
    setIds: [],
    description: describeCustomRole(form),
    icon: form.icon,
    wolf,
    maxCopies: 1,
    needs: [],
    difficulty: wakes === 'every-night' ? 'medium' : 'easy',
    lengthEffect,
    mechanisms,
    automation: 'full',
    custom: { power: form.power, wakes, words: wakes === 'never' ? '' : spokenWords(form) },
  };
}
