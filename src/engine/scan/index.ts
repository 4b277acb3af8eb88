export { codeBook, type ScannedCode } from './codeBook';
export { enoughFor, labelsFor, type Label } from './labels';
export { afterRead, NO_READING } from './nameCard';
export { SCAN_STEPS, type ScanProgress, type ScanStep, type ScanTurn } from './progress';
export { unscannedRoles, withCard, withCardsSwapped, type ScannedCard } from './scannedCards';
export { isStillInView, keepInView, type InView, type Sighting } from './sightings';
export { codesTaughtAs, judgeLesson, type Lesson } from './teaching';
export {
  CARDS_ONLY,
  currentTurn,
  scannedCount,
  seatNameProblem,
  turnAt,
  withoutUnwanted,
  withStepDone,
  withTurnFirst,
  type StepChoice,
} from './turn';
export { judgeCard, judgeFrame, needsAnswer, type Objection, type Verdict } from './verdict';
