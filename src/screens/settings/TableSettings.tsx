import type { ReactElement } from 'react';
import { RowsCard, Section } from '../../components/kit';
import { HouseRuleRows } from '../../components/settings/HouseRuleRows';
import { ScriptStylePicker } from '../../components/settings/ScriptStylePicker';
import { SettingSwitch } from '../../components/settings/SettingSwitch';
import { ClockLengths } from '../../components/timer';
import { formatClock } from '../../components/timer/clockText';
import { DEFAULT_HOUSE_RULES } from '../../engine';
import { RULE_KEYS } from '../../engine/houseRules';
import { t } from '../../services/words';
import { useSettings } from '../../stores/settings';
import { SheetRow } from './SheetRow';

export function TableSettings(): ReactElement {
  const { houseRules, dayMs, nightMs, defenseMs } = useSettings();
  const changed = RULE_KEYS.filter((rule) => houseRules[rule] !== DEFAULT_HOUSE_RULES[rule]);
  const lengths = { day: formatClock(dayMs), night: formatClock(nightMs), defense: formatClock(defenseMs) };
  return (
    <Section title={t('settings.table')}>
      <RowsCard>
        <SheetRow
          icon="gavel"
          label={t('settings.houseRules')}
          summary={t('settings.houseRulesChanged', { count: changed.length })}
          subtitle={t('settings.houseRulesHint')}
        >
          <HouseRuleRows />
        </SheetRow>
        <SheetRow
          icon="timer-sand"
          label={t('settings.timers')}
          summary={t('settings.timerLengths', lengths)}
          subtitle={t('timer.lengthsHint')}
        >
          <ClockLengths />
          <RowsCard>
            <SettingSwitch
              setting="clockRunsInDefense"
              label={t('settings.clockRunsInDefense')}
              hint={t('settings.clockRunsInDefenseHint')}
            />
          </RowsCard>
        </SheetRow>
        <SettingSwitch
          setting="hideAtDaybreak"
          icon="eye-lock"
          label={t('settings.hideAtDaybreak')}
          hint={t('settings.hideAtDaybreakHint')}
        />
        <ScriptStylePicker />
      </RowsCard>
    </Section>
  );
}
