import type { ReactElement } from 'react';
import { Segmented } from '../../components/kit';
import type { DealMode } from '../../engine/game/record';
import { t } from '../../services/words';
import { useSeating } from '../../stores/seating';
import { DEAL_MODES, DEALS } from './deals';
import { requestChange } from './requestChange';
import { useGameTab } from './useGameTab';

export function DealSwitch(): ReactElement | null {
  const current = useSeating((store) => store.seating?.mode);
  const show = useGameTab();
  if (!current) return null;
  const { screen } = DEALS[current];

  async function switchTo(mode: DealMode): Promise<void> {
    const switched = await requestChange({ type: 'switch', mode });
    if (switched && DEALS[mode].screen !== screen) show(DEALS[mode].screen);
  }

  const options = DEAL_MODES.map(({ mode, label }) => ({ value: mode, label: t(label) }));
  return (
    <Segmented
      label={t('seating.wayToDeal')}
      hideLabel
      options={options}
      value={current}
      onChange={switchTo}
    />
  );
}
