import { memo, type ReactElement } from 'react';
import { ChipStrip } from '../../components/chips/ChipStrip';
import { cycleHouseRule, summaryOf } from '../../components/houseRules';
import { Pill } from '../../components/kit';
import { houseRulesFor } from '../../engine';
import { rolesOf } from '../../engine/deck/cards';
import { useRoleIndex } from '../../stores/customRoles';
import { useSettings } from '../../stores/settings';
import { colors } from '../../theme';

/** Each chip states a rule that matters to this deck; a tap changes it. */
export const HouseRuleChips = memo(function HouseRuleChips({
  roleIds,
}: {
  roleIds: readonly string[];
}): ReactElement {
  const rules = useSettings((settings) => settings.houseRules);
  const index = useRoleIndex();
  return (
    <ChipStrip label="House rules">
      {houseRulesFor(rolesOf(roleIds, index)).map((rule) => (
        <Pill
          key={rule}
          label={summaryOf(rules, rule)}
          icon="swap-horizontal"
          iconColor={colors.cream}
          accessibilityHint="Changes this house rule"
          onPress={() => cycleHouseRule(rule)}
        />
      ))}
    </ChipStrip>
  );
});
