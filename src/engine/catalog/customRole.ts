import { BUNDLED_ROLES, roleOf, ROLES, WEREWOLF_ID } from '../../data/catalog';
import { CUSTOM_EMBLEMS } from '../../data/emblems';
import type { Ability, CustomRules, Role, Team } from '../../data/types';
import { signed } from '../deck/cards';
import { paragraph, phrase, type Phrase } from '../messages/phrase';
import { inEnglish, type Render } from '../messages/render';
import { characterCount, cleanText } from '../names';
import { roleKey, roleKeys } from './search';

export const MAX_ROLE_WEIGHT = 12;
const MAX_ROLE_NAME_LENGTH = 24;
const MAX_WORDS_LENGTH = 140;

type Power = CustomRules['power'];
type Side = Team | 'ally';

/** Those of the Villager, Werewolf, Sorceress, Vampire and Tanner. */
const USUAL_WEIGHTS: Record<Side, number> = { village: 1, werewolf: -6, ally: -3, vampire: -7, neutral: -2 };

export interface CustomRoleForm extends CustomRules {
  name: string;
  icon: string;
  team: Team;
  /** Counts only on the werewolf team. */
  hunts: boolean;
  weight: number;
}

export interface CustomRoleProblems {
  name: Phrase | null;
  words: Phrase | null;
}

interface PowerFacts {
  ability: Ability;
  nightOrder: number;
  mechanisms: string[];
  lengthEffect: number;
}

const POWERS: Record<Power, PowerFacts> = {
  none: { nightOrder: 760, ability: 'none', mechanisms: [], lengthEffect: 0 },
  revenge: { nightOrder: 760, ability: 'revenge', mechanisms: ['death-trigger', 'attack'], lengthEffect: -1 },
  protect: {
    ability: 'protect',
    nightOrder: 240,
    mechanisms: ['protect'],
    lengthEffect: 1,
  },
  kill: {
    ability: 'kill',
    nightOrder: 480,
    mechanisms: ['attack'],
    lengthEffect: -1,
  },
  inspect: {
    ability: 'inspect',
    nightOrder: 648,
    mechanisms: ['inspect'],
    lengthEffect: 0,
  },
  mark: {
    ability: 'other',
    nightOrder: 760,
    mechanisms: ['mark'],
    lengthEffect: 0,
  },
};

export const BLANK_ROLE_FORM: CustomRoleForm = {
  name: '',
  icon: CUSTOM_EMBLEMS[0].icon,
  team: 'village',
  hunts: true,
  weight: USUAL_WEIGHTS.village,
  power: 'none',
  wakes: 'never',
  words: '',
};

/** What the role does when woken. */
function deedOf(power: Power): Exclude<Power, 'revenge'> {
  return power === 'revenge' ? 'none' : power;
}

function sideOf({ team, hunts }: CustomRoleForm): Side {
  return team === 'werewolf' && !hunts ? 'ally' : team;
}

export function needsCall(power: Power): boolean {
  return deedOf(power) !== 'none';
}

/** Read aloud when the moderator writes nothing. */
export function usualWords(power: Power): Phrase {
  return phrase(`usualCall.${deedOf(power)}`);
}

/** A weight that was left at its side's usual one follows the role to another side. */
export function changeRoleForm(form: CustomRoleForm, patch: Partial<CustomRoleForm>): CustomRoleForm {
  const isUsual = form.weight === USUAL_WEIGHTS[sideOf(form)];
  return { ...form, weight: isUsual ? USUAL_WEIGHTS[sideOf({ ...form, ...patch })] : form.weight, ...patch };
}

export function weightWarning(form: CustomRoleForm): Phrase | null {
  const isEnemy = form.team === 'werewolf' || form.team === 'vampire';
  const usual = signed(USUAL_WEIGHTS[sideOf(form)]);
  return isEnemy && form.weight > 0 ? phrase('roleScreens.weightHelpsVillage', { usual }) : null;
}

/** A power that is used at night wakes the role, whatever was chosen before. */
export function wakingOf({ power, wakes }: CustomRules): CustomRules['wakes'] {
  return wakes === 'never' && needsCall(power) ? 'every-night' : wakes;
}

export function formOf({ name, icon, team, wolf, weight, custom }: Role): CustomRoleForm {
  return { ...BLANK_ROLE_FORM, name, icon, team, hunts: wolf || team !== 'werewolf', weight, ...custom };
}

function nameProblem(name: string, ownRoles: readonly Role[], languages: readonly Render[]): Phrase | null {
  const key = roleKey(name);
  if (key === '') return phrase('roleScreens.nameMissing');
  if (characterCount(name) > MAX_ROLE_NAME_LENGTH)
    return phrase('roleScreens.nameTooLong', { most: MAX_ROLE_NAME_LENGTH });
  const namesake = [...ROLES, ...ownRoles].find((role) =>
    languages.some((render) => roleKeys(role, render).includes(key)),
  );
  return namesake ? phrase('roleScreens.nameTaken', { role: namesake }) : null;
}

/** `ownRoles` are the moderator's other roles, without the one being edited. */
export function customRoleProblems(
  form: CustomRoleForm,
  ownRoles: readonly Role[],
  languages: readonly Render[] = [inEnglish],
): CustomRoleProblems {
  const tooManyWords = wakingOf(form) !== 'never' && characterCount(cleanText(form.words)) > MAX_WORDS_LENGTH;
  return {
    name: nameProblem(cleanText(form.name), ownRoles, languages),
    words: tooManyWords ? phrase('roleScreens.wordsTooLong', { most: MAX_WORDS_LENGTH }) : null,
  };
}

export function describeCustomRole(form: CustomRoleForm): Phrase[] {
  const wakes = wakingOf(form);
  const nights = wakes === 'first-night' ? 'first' : 'every';
  const sentences = [phrase(`roleScreens.side.${sideOf(form)}`)];
  if (wakes !== 'never') sentences.push(phrase(`roleScreens.deed.${deedOf(form.power)}`, { nights }));
  if (form.power === 'revenge') sentences.push(phrase('roleScreens.revenge'));
  return sentences;
}

/** The board adds quotation marks of its own. The usual words count as none, so that they follow the language. */
function spokenWords({ words, power }: CustomRules): string {
  const typed = cleanText(words)
    .replace(/^["“„«「]([^"“”„«»「」]*)["“”»」]$/, '$1')
    .trim();
  return typed === inEnglish(usualWords(power)) ? '' : typed;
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
    description: inEnglish(paragraph(describeCustomRole(form))),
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
