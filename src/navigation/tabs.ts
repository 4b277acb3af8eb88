export const TABS = {
  DecksTab: { label: 'kit.tabDecks', icon: 'cards', sky: 'decks', home: 'DeckList' },
  GameTab: { label: 'kit.tabGame', icon: 'weather-night', sky: 'games', home: 'GameHome' },
  TimerTab: { label: 'kit.tabTimer', icon: 'timer-sand', sky: 'timer', home: 'Timer' },
  SettingsTab: { label: 'kit.tabSettings', icon: 'cog', sky: 'settings', home: 'Settings' },
} as const;

export type TabName = keyof typeof TABS;
export const TAB_NAMES = Object.keys(TABS) as TabName[];
