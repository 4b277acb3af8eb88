import { createElement, type ReactElement } from 'react';
import { Screen } from '../../components/kit';

export type GamesRoutes = {
  GameHome: undefined;
};

export const gamesScreens = {
  GameHome: (): ReactElement => createElement(Screen, { title: 'GameHome', back: true }),
};
