import { createElement, type ReactElement } from 'react';
import { Screen } from '../../components/kit';

export type DecksRoutes = {
  DeckList: undefined;
};

export const decksScreens = {
  DeckList: (): ReactElement => createElement(Screen, { title: 'DeckList', back: true }),
};
