import type { ReactElement } from 'react';
import { EMBLEMS } from '../../data/emblems';
import { PlayingCard, type PlayingCardProps } from './PlayingCard';

/** The same for every card. */
export function CardBack(
  props: Omit<PlayingCardProps, 'tint' | 'icon' | 'title' | 'caption' | 'children'>,
): ReactElement {
  return <PlayingCard tint="secret" icon={EMBLEMS.moon} {...props} />;
}
