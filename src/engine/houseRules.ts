import { HOUSE_RULE_CHOICES, type RuleChoice } from '../data/houseRules';
import type { HouseRules } from './game/record';
import type { Phrase } from './messages/phrase';

export type RuleKey = keyof HouseRules;
export type RuleValue = HouseRules[RuleKey];

export const HOUSE_RULES: { [Key in RuleKey]: RuleChoice<HouseRules[Key]> } = HOUSE_RULE_CHOICES;

function chosenIndex(rules: HouseRules, key: RuleKey): number {
  return HOUSE_RULES[key].options.findIndex(({ value }) => value === rules[key]);
}

export function summaryOf(rules: HouseRules, key: RuleKey): Phrase {
  return { key: HOUSE_RULES[key].options[chosenIndex(rules, key)]!.summary };
}

export function nextValueOf(rules: HouseRules, key: RuleKey): RuleValue {
  const { options } = HOUSE_RULES[key];
  return options[(chosenIndex(rules, key) + 1) % options.length]!.value;
}
