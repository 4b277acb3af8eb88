import { createElement, type ReactElement } from 'react';
import { Screen } from '../../components/kit';

export type TimerRoutes = {
  Timer: undefined;
};

export const timerScreens = {
  Timer: (): ReactElement => createElement(Screen, { title: 'Timer', back: true }),
};
