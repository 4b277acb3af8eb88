import type { DealMode } from '../../engine/game/record';

interface Deal<Mode extends DealMode = DealMode> {
  mode: Mode;
  label: string;
  hint: string;
  icon: string;
  screen: 'Arrange' | 'ScanSetup';
}

export const DEALS: { [Mode in DealMode]: Deal<Mode> } = {
  quick: {
    mode: 'quick',
    label: 'Quick Play',
    hint: 'Stack the cards in the order shown',
    icon: 'lightning-bolt',
    screen: 'Arrange',
  },
  scan: {
    mode: 'scan',
    label: 'Scan',
    hint: 'Deal, then scan each card, name and face',
    icon: 'qrcode-scan',
    screen: 'ScanSetup',
  },
  rollCall: {
    mode: 'rollCall',
    label: 'Roll call',
    hint: 'Deal, then call each role on night 1',
    icon: 'bullhorn',
    screen: 'Arrange',
  },
};

export const DEAL_MODES: readonly Deal[] = Object.values(DEALS);

/** "Friday · 12 players" */
export function tableCaption(deckName: string | null, playerCount: number): string {
  return `${deckName ? `${deckName} · ` : ''}${playerCount} players`;
}
