export { CardBack } from './CardBack';
export { CARD_GAP, cardShape, spreadIn } from './measures';
export { PlayingCard } from './PlayingCard';
export { RoleCard, roleTint } from './RoleCard';
export { TurningCard } from './TurningCard';
