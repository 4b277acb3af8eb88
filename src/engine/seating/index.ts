export { beginProblem, deckFollowing, isReady, nameProblems, setupOf } from './begin';
export { canRebalance, proposeChange, type SetUpChange } from './changes';
export { isDealtByApp, newSeating, redeal } from './deal';
export { LONGEST_PASTE, readEntry, type NameList, type Reading } from './nameList';
export { seatForName, suggestNames } from './naming';
export { collectionFor, completeDeck, deckChanges, spareCardOf } from './ownDeck';
export { previewList, type Placing } from './placing';
export { firstDeckFor } from './players';
export { namesGoneHome, playersOf, rematchOf } from './rematch';
export {
  heldCards,
  isEmptySeat,
  isTaken,
  moveSeat,
  patchSeat,
  photoIdsOf,
  seatPlayers,
  vacateSeat,
} from './seats';
export { EMPTY_SEAT, type DealtDeck, type Seating } from './types';
export { nextStop, unseenSeats, withCardSeen } from './walk';
