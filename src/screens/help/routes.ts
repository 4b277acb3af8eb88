import { AboutScreen } from './AboutScreen';
import { HowToModerateScreen } from './HowToModerateScreen';
import { LicensesScreen } from './LicensesScreen';

export type HelpRoutes = { HowToModerate: undefined; About: undefined; Licenses: undefined };

export const helpScreens = {
  HowToModerate: HowToModerateScreen,
  About: AboutScreen,
  Licenses: LicensesScreen,
};
