import type { NamedBy } from '../messages/message';
import type { Identity } from './facts';
import type { PlayerId } from './record';

/** What a yes or a no was about. A topic is declared by its two messages, `answer.TOPIC.yes` and `.no`. */
export type AnswerTopic = NamedBy<'answer.', '.yes'>;

/** What the players who were pointed out have in common. It is declared by the message `pointed.TOPIC`. */
export type PointingTopic = NamedBy<'pointed.', ''>;

/** What one player is shown. It holds no more than they learn, so it may be false. */
export type Signal =
  | { kind: 'yesOrNo'; topic: AnswerTopic; about: PlayerId[]; yes: boolean }
  | { kind: 'role'; about: PlayerId; roleId: string }
  /** Whoever is left out is a plain Villager. */
  | { kind: 'everyRole'; cards: { player: PlayerId; roleId: string }[] }
  | { kind: 'players'; topic: PointingTopic; players: PlayerId[] }
  /** The wolves in each half of the circle. */
  | { kind: 'numbers'; left: number; right: number; lastOnLeft: PlayerId }
  /** The half of the circle that holds the Seer. */
  | { kind: 'side'; side: 'left' | 'right' }
  /** There is no answer, as the Seer is dead. */
  | { kind: 'noAnswer' }
  | { kind: 'youAre'; identity: Identity }
  /** Whose votes they must copy. */
  | { kind: 'follow'; leader: PlayerId }
  /** Whether they are the nearest wolf to the victim. */
  | { kind: 'noise'; made: boolean; victim: PlayerId };
