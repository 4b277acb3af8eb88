import type { ReactElement } from 'react';
import type { Settings } from '../../services/storage/settings';
import { useSettings } from '../../stores/settings';
import { SwitchRow } from '../kit';

interface Props {
  setting: { [Key in keyof Settings]: Settings[Key] extends boolean ? Key : never }[keyof Settings];
  icon?: string;
  label: string;
  hint?: string;
  onSwitchedOn?: () => void;
}

export function SettingSwitch({ setting, onSwitchedOn, ...words }: Props): ReactElement {
  const value = useSettings((settings) => settings[setting]);

  function change(on: boolean): void {
    useSettings.getState().update({ [setting]: on });
    if (on) onSwitchedOn?.();
  }

  return <SwitchRow {...words} value={value} onChange={change} />;
}
