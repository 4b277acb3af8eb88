import type { ReactElement } from 'react';
import { HouseRuleRows } from '../../components/houseRules';
import { RowsCard, Section } from '../../components/kit';
import { ScriptStylePicker } from '../../components/script/ScriptStylePicker';
import { ClockLengths } from '../../components/timer';
import { DEFAULT_HOUSE_RULES, type HouseRules } from '../../engine/game/record';
import { formatClock } from '../../engine/timer/clockText';
import { t } from '../../services/words';
import { useSettings } from '../../stores/settings';
import { SettingSwitch } from './SettingSwitch';
import { SheetRow } from './SheetRow';

const RULES = Object.keys(DEFAULT_HOUSE_RULES) as (keyof HouseRules)[];

export function TableSettings(): ReactElement {
  const { houseRules, dayMs, nightMs, defenseMs } = useSettings();
  const changed = RULES.filter((rule) => houseRules[rule] !== DEFAULT_HOUSE_RULES[rule]);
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
