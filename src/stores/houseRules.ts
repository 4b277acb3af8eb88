import { nextValueOf, type RuleKey, type RuleValue } from '../engine/houseRules';
import { useSettings } from './settings';

export function setHouseRule(key: RuleKey, value: RuleValue): void {
  const { houseRules, update } = useSettings.getState();
  update({ houseRules: { ...houseRules, [key]: value } });
}

export function cycleHouseRule(key: RuleKey): void {
  setHouseRule(key, nextValueOf(useSettings.getState().houseRules, key));
}
