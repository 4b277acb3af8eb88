import { ArrangeScreen } from './ArrangeScreen';

export type SeatingRoutes = {
  Arrange: undefined;
};

export const seatingScreens = { Arrange: ArrangeScreen };
