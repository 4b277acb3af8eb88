import { BoardScreen } from './BoardScreen';

export type BoardRoutes = {
  Board: undefined;
};

export const boardScreens = { Board: BoardScreen };
