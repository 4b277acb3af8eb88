import type { ReactElement } from 'react';
import type { RuleChoice } from '../../data/houseRules';
import { HOUSE_RULES, type RuleKey, type RuleValue } from '../../engine/houseRules';
import { t } from '../../services/words';
import { setHouseRule } from '../../stores/houseRules';
import { useSettings } from '../../stores/settings';
import { RowsCard, Segmented, SwitchRow } from '../kit';

const ALL_RULES = Object.keys(HOUSE_RULES) as RuleKey[];

function RuleRow({ rule }: { rule: RuleKey }): ReactElement {
  const value = useSettings((settings) => settings.houseRules[rule]);
  const choice: RuleChoice<RuleValue> = HOUSE_RULES[rule];
  const words = { label: t(choice.label), hint: t(choice.hint) };
  const options = choice.options.map((option) => ({ value: option.value, label: t(option.label) }));
  return typeof value === 'boolean' ? (
    <SwitchRow {...words} value={value} onChange={(next) => setHouseRule(rule, next)} />
  ) : (
    <Segmented {...words} options={options} value={value} onChange={(next) => setHouseRule(rule, next)} />
  );
}

export function HouseRuleRows({ only = ALL_RULES }: { only?: readonly RuleKey[] }): ReactElement {
  return (
    <RowsCard>
      {only.map((rule) => (
        <RuleRow key={rule} rule={rule} />
      ))}
    </RowsCard>
  );
}
