import { memo, type ReactElement } from 'react';
import { ChipStrip } from '../../components/chips/ChipStrip';
import { cycleHouseRule, summaryOf } from '../../components/houseRules';
import { Pill } from '../../components/kit';
import { houseRulesFor } from '../../engine';
import { rolesOf } from '../../engine/deck/cards';
import { t, words } from '../../services/words';
import { useSetUpCollection } from '../../stores/seating';
import { useSettings } from '../../stores/settings';
import { colors } from '../../theme';

/** Each chip states a rule that matters to this deck; a tap changes it. */
export const HouseRuleChips = memo(function HouseRuleChips({
  roleIds,
  paceIsPlanned,
}: {
  roleIds: readonly string[];
  /** The time plan then sets the pace, and the house rule doesn't. */
  paceIsPlanned: boolean;
}): ReactElement {
  const rules = useSettings((settings) => settings.houseRules);
  const { index } = useSetUpCollection();
  const stated = houseRulesFor(rolesOf(roleIds, index)).filter(
    (rule) => !paceIsPlanned || rule !== 'doubleUntil',
  );
  return (
    <ChipStrip label={t('seating.houseRules')}>
      {stated.map((rule) => (
        <Pill
          key={rule}
          label={words(summaryOf(rules, rule))}
          icon="swap-horizontal"
          iconColor={colors.cream}
          accessibilityHint={t('seating.houseRuleHint')}
          onPress={() => cycleHouseRule(rule)}
        />
      ))}
    </ChipStrip>
  );
});
