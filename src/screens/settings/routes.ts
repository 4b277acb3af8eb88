import { createElement, type ReactElement } from 'react';
import { Screen } from '../../components/kit';

export type SettingsRoutes = {
  Settings: undefined;
};

export const settingsScreens = {
  Settings: (): ReactElement => createElement(Screen, { title: 'Settings', back: true }),
};
