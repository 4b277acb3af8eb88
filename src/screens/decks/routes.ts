import { DeckBuilderScreen } from './builder/DeckBuilderScreen';
import { DeckDetailScreen } from './detail/DeckDetailScreen';
import { DeckListScreen } from './list/DeckListScreen';
import { DeckResultScreen } from './result/DeckResultScreen';

export type DecksRoutes = {
  DeckList: undefined;
  DeckBuilder: undefined;
  DeckResult: undefined;
  DeckDetail: { deckId: string };
};

export const decksScreens = {
  DeckList: DeckListScreen,
  DeckBuilder: DeckBuilderScreen,
  DeckResult: DeckResultScreen,
  DeckDetail: DeckDetailScreen,
};
