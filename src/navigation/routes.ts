import type { NavigatorScreenParams } from '@react-navigation/native';
import { BoardScreen } from '../screens/board/BoardScreen';
import { DeckBuilderScreen } from '../screens/decks/builder/DeckBuilderScreen';
import { DeckDetailScreen } from '../screens/decks/detail/DeckDetailScreen';
import { DeckListScreen } from '../screens/decks/list/DeckListScreen';
import { DeckResultScreen } from '../screens/decks/result/DeckResultScreen';
import { GameHomeScreen } from '../screens/games/GameHomeScreen';
import { AboutScreen } from '../screens/help/AboutScreen';
import { HowToModerateScreen } from '../screens/help/HowToModerateScreen';
import { LicensesScreen } from '../screens/help/LicensesScreen';
import { WhosHereScreen } from '../screens/people/here/WhosHereScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { PersonScreen } from '../screens/people/person/PersonScreen';
import { StandingsScreen } from '../screens/people/standings/StandingsScreen';
import { CustomRoleScreen } from '../screens/roles/CustomRoleScreen';
import { CustomRolesScreen } from '../screens/roles/CustomRolesScreen';
import { MyBoxScreen } from '../screens/roles/MyBoxScreen';
import { RoleGuideScreen } from '../screens/roles/RoleGuideScreen';
import { LabelsScreen } from '../screens/scan/labels/LabelsScreen';
import { ScanSetupScreen } from '../screens/scan/setup/ScanSetupScreen';
import { TeachCardsScreen } from '../screens/scan/teach/TeachCardsScreen';
import { TeachRoleScreen } from '../screens/scan/teach/TeachRoleScreen';
import { ArrangeScreen } from '../screens/seating/ArrangeScreen';
import { BackupScreen } from '../screens/settings/backup/BackupScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TimerScreen } from '../screens/timer/TimerScreen';

export const TABS = {
  DecksTab: { label: 'kit.tabDecks', icon: 'cards', sky: 'decks', home: 'DeckList' },
  GameTab: { label: 'kit.tabGame', icon: 'weather-night', sky: 'games', home: 'GameHome' },
  TimerTab: { label: 'kit.tabTimer', icon: 'timer-sand', sky: 'timer', home: 'Timer' },
  SettingsTab: { label: 'kit.tabSettings', icon: 'cog', sky: 'settings', home: 'Settings' },
} as const;

export type TabName = keyof typeof TABS;
export const TAB_NAMES = Object.keys(TABS) as TabName[];

export type StackRoutes = {
  Board: undefined;
  DeckList: undefined;
  DeckBuilder: undefined;
  DeckResult: undefined;
  DeckDetail: { deckId: string };
  GameHome: undefined;
  HowToModerate: undefined;
  About: undefined;
  Licenses: undefined;
  WhosHere: undefined;
  Standings: undefined;
  People: undefined;
  Person: { personId: string };
  RoleGuide: undefined;
  MyBox: undefined;
  CustomRoles: undefined;
  /** Without an id, a new role. */
  CustomRole: { roleId: string } | undefined;
  ScanSetup: undefined;
  TeachCards: undefined;
  TeachRole: { roleId: string };
  Labels: { forSetUp: true } | undefined;
  Arrange: undefined;
  Settings: undefined;
  Backup: undefined;
  Timer: undefined;
};
export type TabRoutes = Record<TabName, NavigatorScreenParams<StackRoutes> | undefined>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes, TabRoutes {}
  }
}

const inEveryTab = {
  RoleGuide: RoleGuideScreen,
  MyBox: MyBoxScreen,
  CustomRoles: CustomRolesScreen,
  CustomRole: CustomRoleScreen,
  ScanSetup: ScanSetupScreen,
  TeachCards: TeachCardsScreen,
  TeachRole: TeachRoleScreen,
  Labels: LabelsScreen,
  HowToModerate: HowToModerateScreen,
  About: AboutScreen,
  Licenses: LicensesScreen,
};

export const SCREENS_BY_TAB = {
  DecksTab: {
    DeckList: DeckListScreen,
    DeckBuilder: DeckBuilderScreen,
    DeckResult: DeckResultScreen,
    DeckDetail: DeckDetailScreen,
    ...inEveryTab,
  },
  GameTab: {
    GameHome: GameHomeScreen,
    WhosHere: WhosHereScreen,
    Standings: StandingsScreen,
    People: PeopleScreen,
    Person: PersonScreen,
    Arrange: ArrangeScreen,
    Board: BoardScreen,
    ...inEveryTab,
  },
  TimerTab: { Timer: TimerScreen },
  SettingsTab: { Settings: SettingsScreen, Backup: BackupScreen, ...inEveryTab },
};

export type RouteName = keyof ReactNavigation.RootParamList;

export const isHome = (name: string): boolean => TAB_NAMES.some((tab) => TABS[tab].home === name);

/** What is preloaded while a screen is in view. Opening one drops those before it. */
export const LIKELY_NEXT: Partial<Record<RouteName, readonly RouteName[]>> = {
  DeckList: ['DeckDetail', 'DeckBuilder', ...TAB_NAMES, 'RoleGuide'],
  GameHome: ['Standings', 'People', 'WhosHere', 'Board', ...TAB_NAMES],
  Settings: ['RoleGuide', 'MyBox', 'CustomRoles', 'TeachCards', 'Labels', 'HowToModerate', 'Backup', 'About'],
  Timer: ['SettingsTab', 'GameTab', 'DecksTab'],
  Standings: ['Person'],
  People: ['Person'],
  CustomRoles: ['CustomRole'],
  About: ['Licenses'],
};

/** These are updated in place when they open. Any other that is opened with params is mounted afresh. */
export const FOLLOWS_ITS_PARAMS: ReadonlySet<RouteName> = new Set(['DeckDetail', 'Person']);
