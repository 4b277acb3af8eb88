export { copiesIn, countCards, deckBalance, isPlain, pinsIn, rolesOf, sameCards, signed } from './cards';
export {
  boxStanding,
  lackingCards,
  MOST_OWNED,
  withoutBox,
  type BoxLimit,
  type Collection,
} from './collection';
export { estimatedLean, FAIR_LEAN } from './fairness';
export { checkRequest, fairnessAdvice, generateDeck, type DeckAnswer } from './generator/generate';
export { copyName, deckNameProblem } from './naming';
export { deckNotes } from './notes';
export { fitReadyMade, readyMadeStanding, type FittedDeck } from './readyMade';
export { cardsLost, fitToRequest, refitDeck, type Refit } from './refit';
export {
  MAX_TARGET,
  playerCountProblem,
  setsProblem,
  styleProblem,
  type DeckRequest,
  type DeckStyle,
} from './request';
export { isOftenWonAlone, measuredLean, suggestedTarget, verdictOn } from './results';
export { startProblem } from './startProblem';
export { evenOut, rankChoices, type EvenedDeck } from './swaps';
