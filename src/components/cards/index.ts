export { CardBack } from './CardBack';
export { FittedText } from './FittedText';
export { HoldToShow } from './HoldToShow';
export { CARD_GAP, cardShape, spreadIn } from './measures';
export { PlayingCard } from './PlayingCard';
export { RoleCard, roleTint } from './RoleCard';
export { OwnCard, ShownCard } from './ShownCard';
export { TurningCard } from './TurningCard';
