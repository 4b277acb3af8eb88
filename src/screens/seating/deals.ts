import type { DealMode } from '../../engine/game/record';
import { t } from '../../services/words';

interface Deal<Mode extends DealMode = DealMode> {
  mode: Mode;
  label: `seating.${Mode}`;
  hint: `seating.${Mode}Hint`;
  icon: string;
  screen: 'Arrange' | 'ScanSetup';
}

export const DEALS: { [Mode in DealMode]: Deal<Mode> } = {
  quick: {
    mode: 'quick',
    label: 'seating.quick',
    hint: 'seating.quickHint',
    icon: 'lightning-bolt',
    screen: 'Arrange',
  },
  scan: {
    mode: 'scan',
    label: 'seating.scan',
    hint: 'seating.scanHint',
    icon: 'qrcode-scan',
    screen: 'ScanSetup',
  },
  rollCall: {
    mode: 'rollCall',
    label: 'seating.rollCall',
    hint: 'seating.rollCallHint',
    icon: 'bullhorn',
    screen: 'Arrange',
  },
};

export const DEAL_MODES: readonly Deal[] = Object.values(DEALS);

/** "Friday · 12 players" */
export function tableCaption(deckName: string | null, count: number): string {
  return deckName ? t('seating.tableCaption', { deckName, count }) : t('common.players', { count });
}
