export const TABS = {
  DecksTab: { label: 'Decks', icon: 'cards', sky: 'decks', home: 'DeckList' },
  GameTab: { label: 'Game', icon: 'weather-night', sky: 'games', home: 'GameHome' },
  TimerTab: { label: 'Timer', icon: 'timer-sand', sky: 'timer', home: 'Timer' },
  SettingsTab: { label: 'Settings', icon: 'cog', sky: 'settings', home: 'Settings' },
} as const;

export type TabName = keyof typeof TABS;
export const TAB_NAMES = Object.keys(TABS) as TabName[];
