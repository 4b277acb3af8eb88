export { summaryOf } from '../../engine/houseRules';
export { cycleHouseRule } from '../../stores/houseRules';
export { HouseRuleRows } from './HouseRuleRows';
