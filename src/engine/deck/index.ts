export {
  copiesIn,
  countCards,
  deckBalance,
  isPlain,
  rolesOf,
  signed,
  without,
  type CardCount,
} from './cards';
export { boxStanding, lackingCards, type BoxLimit, type Collection } from './collection';
export { expectedDuration } from './duration';
export { fitToRequest, starterDecks, styleProblem, type DeckStyle } from './followRequest';
export { checkRequest, generateDeck, type DeckAnswer } from './generate';
export { copyName, deckNameProblem } from './naming';
export { deckNotes } from './notes';
export { rankedBy } from './ranking';
export { cardsLost, refitDeck, type Refit } from './refit';
export { MAX_TARGET, playerCountProblem, setsProblem, type DeckRequest } from './request';
export { startProblem } from './startProblem';
export { rankChoices } from './swaps';
