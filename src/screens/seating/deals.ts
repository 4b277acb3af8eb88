import { EMBLEMS } from '../../data/emblems';
import type { DealMode } from '../../engine';
import { t } from '../../services/words';
import type { TintName } from '../../theme';

interface Deal<Mode extends DealMode = DealMode> {
  mode: Mode;
  label: `seating.${Mode}`;
  hint: `seating.${Mode}Hint`;
  icon: string;
  tint: TintName;
  screen: 'Arrange' | 'ScanSetup';
}

export const DEALS: { [Mode in DealMode]: Deal<Mode> } = {
  quick: {
    mode: 'quick',
    label: 'seating.quick',
    hint: 'seating.quickHint',
    icon: EMBLEMS.cards,
    tint: 'neutral',
    screen: 'Arrange',
  },
  noCards: {
    mode: 'noCards',
    label: 'seating.noCards',
    hint: 'seating.noCardsHint',
    icon: EMBLEMS.phone,
    tint: 'vampire',
    screen: 'Arrange',
  },
  scan: {
    mode: 'scan',
    label: 'seating.scan',
    hint: 'seating.scanHint',
    icon: EMBLEMS.scan,
    tint: 'village',
    screen: 'ScanSetup',
  },
  rollCall: {
    mode: 'rollCall',
    label: 'seating.rollCall',
    hint: 'seating.rollCallHint',
    icon: EMBLEMS.hand,
    tint: 'werewolf',
    screen: 'Arrange',
  },
};

export const ALL_DEALS: readonly Deal[] = Object.values(DEALS);

/** "Friday · 12 players" */
export function tableCaption(deckName: string | null, count: number): string {
  return deckName ? t('seating.tableCaption', { deckName, count }) : t('common.players', { count });
}
