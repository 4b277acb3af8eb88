import type { ReactElement } from 'react';
import { HOUSE_RULES, optionsOf, RULE_KEYS, type RuleKey } from '../../engine/houseRules';
import { t, words } from '../../services/words';
import { setHouseRule, useSettings } from '../../stores/settings';
import { RowsCard, Segmented, SwitchRow } from '../kit';

function RuleRow({ rule }: { rule: RuleKey }): ReactElement {
  const value = useSettings((settings) => settings.houseRules[rule]);
  const choice = HOUSE_RULES[rule];
  const heading = { label: t(choice.label), hint: t(choice.hint) };
  const options = optionsOf(rule, value).map((option) => ({
    value: option.value,
    label: words(option.label),
  }));
  return typeof value === 'boolean' ? (
    <SwitchRow {...heading} value={value} onChange={(next) => setHouseRule(rule, next)} />
  ) : (
    <Segmented {...heading} options={options} value={value} onChange={(next) => setHouseRule(rule, next)} />
  );
}

export function HouseRuleRows(): ReactElement {
  return (
    <RowsCard>
      {RULE_KEYS.map((rule) => (
        <RuleRow key={rule} rule={rule} />
      ))}
    </RowsCard>
  );
}
