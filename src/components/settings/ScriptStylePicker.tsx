import type { ReactElement } from 'react';
import { SCRIPT_STYLES } from '../../engine';
import { t } from '../../services/words';
import { useSettings } from '../../stores/settings';
import { Segmented } from '../kit';

export function ScriptStylePicker(): ReactElement {
  const style = useSettings(({ scriptStyle }) => scriptStyle);
  return (
    <Segmented
      label={t('scriptStyle.title')}
      hint={t('scriptStyle.hint')}
      options={SCRIPT_STYLES.map((value) => ({ value, label: t(`scriptStyle.${value}`) }))}
      value={style}
      onChange={(scriptStyle) => useSettings.getState().update({ scriptStyle })}
    />
  );
}
