import { LabelsScreen } from './labels/LabelsScreen';
import { ScanSetupScreen } from './setup/ScanSetupScreen';
import { TeachCardsScreen } from './teach/TeachCardsScreen';
import { TeachRoleScreen } from './teach/TeachRoleScreen';

export type ScanRoutes = {
  ScanSetup: undefined;
  TeachCards: undefined;
  TeachRole: { roleId: string };
  Labels: { forSetUp: true } | undefined;
};

export const scanScreens = {
  ScanSetup: ScanSetupScreen,
  TeachCards: TeachCardsScreen,
  TeachRole: TeachRoleScreen,
  Labels: LabelsScreen,
};
