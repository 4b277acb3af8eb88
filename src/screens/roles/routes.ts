import { createElement, type ReactElement } from 'react';
import { Screen } from '../../components/kit';

export type RolesRoutes = {
  RoleGuide: undefined;
  MyBox: undefined;
  CustomRole: undefined;
};

export const rolesScreens = {
  RoleGuide: (): ReactElement => createElement(Screen, { title: 'RoleGuide', back: true }),
  MyBox: (): ReactElement => createElement(Screen, { title: 'MyBox', back: true }),
  CustomRole: (): ReactElement => createElement(Screen, { title: 'CustomRole', back: true }),
};
