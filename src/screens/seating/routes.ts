import { createElement, type ReactElement } from 'react';
import { Screen } from '../../components/kit';

export type SeatingRoutes = {
  Arrange: undefined;
};

export const seatingScreens = {
  Arrange: (): ReactElement => createElement(Screen, { title: 'Arrange', back: true }),
};
