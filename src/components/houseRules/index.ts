export { cycleHouseRule, HOUSE_RULES, summaryOf } from './choices';
export { HouseRuleRows } from './HouseRuleRows';
