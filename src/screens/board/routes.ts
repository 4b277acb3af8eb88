import { createElement, type ReactElement } from 'react';
import { Screen } from '../../components/kit';

export type BoardRoutes = {
  Board: undefined;
};

export const boardScreens = {
  Board: (): ReactElement => createElement(Screen, { title: 'Board', back: true }),
};
