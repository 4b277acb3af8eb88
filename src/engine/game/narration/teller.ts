// Draws the Story style's lines. A game has its own order for each topic, and goes through it before any repeats.
import type { NamedBy, Speech } from '../../messages/message';
import { seededRandom, shuffled } from '../../random';
import type { PlayerId } from '../record';

export const SCRIPT_STYLES = ['story', 'plain'] as const;
export type ScriptStyle = (typeof SCRIPT_STYLES)[number];

/** Something that can be said in several ways. It is declared by its messages, `story.TOPIC.1` and on. */
export type Topic = NamedBy<'story.', '.1'>;
export type TimesTold = Partial<Record<Topic, number>>;

/** Gives the next line on a topic. */
export type Teller = (topic: Topic, player?: PlayerId) => Speech;

const WAYS = [1, 2, 3, 4, 5, 6, 7, 8] as const;

function seedFor(topic: Topic, gameSeed: number): number {
  return [...topic].reduce((hash, letter) => (Math.imul(hash, 31) + letter.charCodeAt(0)) | 0, gameSeed);
}

export function tellerFor(gameSeed: number, before: TimesTold = {}): Teller {
  const told = { ...before };
  const orders: Partial<Record<Topic, (typeof WAYS)[number][]>> = {};
  return (topic, player) => {
    const turn = told[topic] ?? 0;
    told[topic] = turn + 1;
    const order = (orders[topic] ??= shuffled(WAYS, seededRandom(seedFor(topic, gameSeed))));
    const way = order[turn % WAYS.length] ?? 1;
    return { key: `story.${topic}.${way}`, args: player === undefined ? {} : { player }, audience: 'aloud' };
  };
}
