import { memo, type ReactElement } from 'react';
import { SecretCard, Text } from '../../components/kit';
import { spareCardOf } from '../../engine/seating/begin';
import type { Seating } from '../../engine/seating/types';
import { useCollection } from '../../stores/collection';

export const SpareCardNote = memo(function SpareCardNote(
  deck: Pick<Seating, 'roleIds' | 'seed'>,
): ReactElement | null {
  const spare = spareCardOf(deck, useCollection());
  if (!spare) return null;
  return (
    <SecretCard compact>
      <Text>
        Set one <Text variant="strong">{spare.card.name}</Text> card aside, unseen. It is the{' '}
        {spare.heldFor.name}’s true role.
      </Text>
    </SecretCard>
  );
});
