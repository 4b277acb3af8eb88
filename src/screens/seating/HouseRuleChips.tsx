import { memo, type ReactElement } from 'react';
import { Pill } from '../../components/kit';
import { houseRulesFor } from '../../engine';
import { rolesOf } from '../../engine/deck';
import { summaryOf } from '../../engine/houseRules';
import type { Seating } from '../../engine/seating';
import { t, words } from '../../services/words';
import { useSetUpCollection } from '../../stores/seating';
import { cycleHouseRule, useSettings } from '../../stores/settings';
import { colors } from '../../theme';

/** Each chip states a rule that matters to this deck; a tap changes it. */
export const HouseRuleChips = memo(function HouseRuleChips({
  roleIds,
  timing,
}: Pick<Seating, 'roleIds' | 'timing'>): ReactElement[] {
  const rules = useSettings((settings) => settings.houseRules);
  const { index } = useSetUpCollection();
  // A time plan sets the pace, in the house rule's place.
  const stated = houseRulesFor(rolesOf(roleIds, index)).filter((rule) => !timing || rule !== 'doubleUntil');
  return stated.map((rule) => (
    <Pill
      key={rule}
      label={words(summaryOf(rules, rule))}
      icon="swap-horizontal"
      iconColor={colors.cream}
      accessibilityHint={t('seating.houseRuleHint')}
      onPress={() => cycleHouseRule(rule)}
    />
  ));
});
