import { HOUSE_RULE_CHOICES, QUICK_PACES, type RuleChoice } from '../data/houseRules';
import type { HouseRules } from './game/record';
import { phrase, type Phrase } from './messages/phrase';

export type RuleKey = keyof HouseRules;
export type RuleValue = HouseRules[RuleKey];

export const HOUSE_RULES: { [Key in RuleKey]: RuleChoice<HouseRules[Key]> } = HOUSE_RULE_CHOICES;

export const RULE_KEYS = Object.keys(HOUSE_RULES) as RuleKey[];

interface RuleOption {
  value: RuleValue;
  label: Phrase;
  summary: Phrase;
}

function paceOption(count: number): RuleOption {
  return {
    value: count,
    label: phrase('houseRule.doubleUntil.some', { count }),
    summary: phrase('houseRule.doubleUntil.some.summary', { count }),
  };
}

/** The values that a rule is offered with. The pace can be any number, so the one in force joins them. */
export function optionsOf(key: RuleKey, inForce: RuleValue): RuleOption[] {
  const { options }: RuleChoice<RuleValue> = HOUSE_RULES[key];
  const paces = key === 'doubleUntil' ? [...new Set([...QUICK_PACES, inForce])] : [];
  return [
    ...options.map(({ value, label, summary }) => ({
      value,
      label: { key: label },
      summary: { key: summary },
    })),
    ...paces
      .filter((pace) => typeof pace === 'number')
      .sort((a, b) => a - b)
      .map(paceOption),
  ];
}

/** The option in force, or the one so many steps after it. */
function optionAt(rules: HouseRules, key: RuleKey, steps: number): RuleOption {
  const options = optionsOf(key, rules[key]);
  return options[(options.findIndex(({ value }) => value === rules[key]) + steps) % options.length]!;
}

export function summaryOf(rules: HouseRules, key: RuleKey): Phrase {
  return optionAt(rules, key, 0).summary;
}

export function nextValueOf(rules: HouseRules, key: RuleKey): RuleValue {
  return optionAt(rules, key, 1).value;
}
