export { countCards, deckBalance, signed, type CardCount } from './cards';
export type { Box, BoxLimit, Collection } from './collection';
export { refitDeck, type Refit } from './refit';
export { startProblem } from './startProblem';
