import type { NavigatorScreenParams } from '@react-navigation/native';
import { boardScreens, type BoardRoutes } from '../screens/board/routes';
import { decksScreens, type DecksRoutes } from '../screens/decks/routes';
import { gamesScreens, type GamesRoutes } from '../screens/games/routes';
import { helpScreens, type HelpRoutes } from '../screens/help/routes';
import { peopleScreens, type PeopleRoutes } from '../screens/people/routes';
import { rolesScreens, type RolesRoutes } from '../screens/roles/routes';
import { scanScreens, type ScanRoutes } from '../screens/scan/routes';
import { seatingScreens, type SeatingRoutes } from '../screens/seating/routes';
import { settingsScreens, type SettingsRoutes } from '../screens/settings/routes';
import { timerScreens, type TimerRoutes } from '../screens/timer/routes';
import type { TabName } from './tabs';

export type StackRoutes = BoardRoutes &
  DecksRoutes &
  GamesRoutes &
  HelpRoutes &
  PeopleRoutes &
  RolesRoutes &
  ScanRoutes &
  SeatingRoutes &
  SettingsRoutes &
  TimerRoutes;
export type TabRoutes = Record<TabName, NavigatorScreenParams<StackRoutes> | undefined>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes, TabRoutes {}
  }
}

const inEveryTab = { ...rolesScreens, ...scanScreens, ...helpScreens };

export const SCREENS_BY_TAB = {
  DecksTab: { ...decksScreens, ...inEveryTab },
  GameTab: { ...gamesScreens, ...peopleScreens, ...seatingScreens, ...boardScreens, ...inEveryTab },
  TimerTab: timerScreens,
  SettingsTab: { ...settingsScreens, ...inEveryTab },
};
