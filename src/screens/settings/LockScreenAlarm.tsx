import type { ReactElement } from 'react';
import { Divider, LinkRow } from '../../components/kit';
import { SettingSwitch } from '../../components/settings/SettingSwitch';
import { services } from '../../services';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/words';
import { useSettings } from '../../stores/settings';

async function checkNotifications(): Promise<void> {
  if (!(await services().alarm.allow())) toast.warning(t('alarm.refused'), t('alarm.refusedHint'));
}

export function LockScreenAlarm(): ReactElement {
  const on = useSettings((settings) => settings.lockScreenAlarm);
  const { openExactAlarmSettings } = services().alarm;
  return (
    <>
      <SettingSwitch
        setting="lockScreenAlarm"
        icon="bell-ring"
        label={t('alarm.whenLocked')}
        hint={t('alarm.whenLockedHint')}
        onSwitchedOn={checkNotifications}
      />
      {on && openExactAlarmSettings && (
        <>
          <Divider />
          <LinkRow
            icon="alarm"
            label={t('alarm.exact')}
            hint={t('alarm.exactHint')}
            onPress={openExactAlarmSettings}
          />
        </>
      )}
    </>
  );
}
