import { CustomRoleScreen } from './CustomRoleScreen';
import { CustomRolesScreen } from './CustomRolesScreen';
import { MyBoxScreen } from './MyBoxScreen';
import { RoleGuideScreen } from './RoleGuideScreen';

export type RolesRoutes = {
  RoleGuide: undefined;
  MyBox: undefined;
  CustomRoles: undefined;
  /** Without an id, a new role. */
  CustomRole: { roleId: string } | undefined;
};

export const rolesScreens = {
  RoleGuide: RoleGuideScreen,
  MyBox: MyBoxScreen,
  CustomRoles: CustomRolesScreen,
  CustomRole: CustomRoleScreen,
};
