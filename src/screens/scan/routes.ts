import { createElement, type ReactElement } from 'react';
import { Screen } from '../../components/kit';

export type ScanRoutes = {
  ScanSetup: undefined;
  TeachCards: undefined;
  Labels: undefined;
};

export const scanScreens = {
  ScanSetup: (): ReactElement => createElement(Screen, { title: 'ScanSetup', back: true }),
  TeachCards: (): ReactElement => createElement(Screen, { title: 'TeachCards', back: true }),
  Labels: (): ReactElement => createElement(Screen, { title: 'Labels', back: true }),
};
