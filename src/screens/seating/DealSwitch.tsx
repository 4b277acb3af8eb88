import type { ReactElement } from 'react';
import { ask, Segmented } from '../../components/kit';
import type { DealMode } from '../../engine/game/record';
import { hasScannedCards, redeal } from '../../engine/seating/deal';
import { newSeed } from '../../services/entropy';
import { useSeating } from '../../stores/seating';
import { DEAL_MODES, DEALS } from './deals';
import { useGameTab } from './useGameTab';

const OPTIONS = DEAL_MODES.map(({ mode, label }) => ({ value: mode, label }));

function mayForgetCards(): Promise<boolean> {
  return ask({
    title: 'Deal another way?',
    message: 'The cards scanned so far will be forgotten. Names and faces stay.',
    confirmLabel: 'Switch',
  });
}

export function DealSwitch(): ReactElement | null {
  const current = useSeating((store) => store.seating?.mode);
  const show = useGameTab();

  async function switchTo(mode: DealMode): Promise<void> {
    const { seating, change } = useSeating.getState();
    if (!seating || seating.mode === mode) return;
    if (hasScannedCards(seating) && !(await mayForgetCards())) return;
    change((latest) => redeal(latest, mode, newSeed()));
    if (DEALS[mode].screen !== DEALS[seating.mode].screen) show(DEALS[mode].screen);
  }

  if (!current) return null;
  return <Segmented label="Way to deal" hideLabel options={OPTIONS} value={current} onChange={switchTo} />;
}
