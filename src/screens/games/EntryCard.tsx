import type { ReactElement } from 'react';
import { ItemCard, Medal, Text } from '../../components/kit';
import type { Emblem } from './winners';

interface Props {
  emblem: Emblem;
  details: readonly string[];
  /** Marks the entry that the screen's big button opens. */
  next?: boolean;
  deleteLabel: string;
  onOpen: () => void;
  onDelete: () => void;
}

/** A game or a set-up on the Game tab. */
export function EntryCard({ emblem, details, next, ...actions }: Props): ReactElement {
  return (
    <ItemCard
      title={emblem.label}
      summary={details.join(', ')}
      badge={<Medal icon={emblem.icon} color={emblem.color} size={46} />}
      selected={next}
      {...actions}
    >
      {details.map((detail) => (
        <Text key={detail} variant="caption">
          {detail}
        </Text>
      ))}
    </ItemCard>
  );
}
