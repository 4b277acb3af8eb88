import type { ReactElement } from 'react';
import { useSettings } from '../../stores/settings';
import { RowsCard, Segmented, SwitchRow } from '../kit';
import { HOUSE_RULES, setHouseRule, type RuleChoice, type RuleKey } from './choices';

const ALL_RULES = Object.keys(HOUSE_RULES) as RuleKey[];

function RuleRow({ rule }: { rule: RuleKey }): ReactElement {
  const value = useSettings((settings) => settings.houseRules[rule]);
  const { options, ...words }: RuleChoice = HOUSE_RULES[rule];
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
