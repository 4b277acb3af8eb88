import { createElement, type ReactElement } from 'react';
import { Screen } from '../../components/kit';

export type HelpRoutes = {
  HowToModerate: undefined;
  About: undefined;
};

export const helpScreens = {
  HowToModerate: (): ReactElement => createElement(Screen, { title: 'HowToModerate', back: true }),
  About: (): ReactElement => createElement(Screen, { title: 'About', back: true }),
};
