export { countCards, deckBalance, rolesOf, signed, without, type CardCount } from './cards';
export type { Box, BoxLimit, Collection } from './collection';
export { generateDeck, type DeckAnswer } from './generate';
export { copyName, deckNameProblem } from './naming';
export { deckNotes } from './notes';
export { refitDeck, type Refit } from './refit';
export { MAX_TARGET, missOf, setsProblem, type DeckRequest } from './request';
export { startProblem } from './startProblem';
export { rankChoices } from './swaps';
