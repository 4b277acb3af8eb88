import { GameHomeScreen } from './GameHomeScreen';

export type GamesRoutes = {
  GameHome: undefined;
};

export const gamesScreens = { GameHome: GameHomeScreen };
