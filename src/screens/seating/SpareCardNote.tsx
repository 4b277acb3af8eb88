import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { SecretCard, Text } from '../../components/kit';
import { spareCardOf } from '../../engine/seating';
import { t } from '../../services/words';
import { useSeating } from '../../stores/seating';

/** With no cards there is nothing to set aside, and players may see the screen. */
export function SpareCardNote(): ReactElement | null {
  const spare = useSeating(
    useShallow(({ seating }) => seating && seating.mode !== 'noCards' && spareCardOf(seating)),
  );
  if (!spare) return null;
  return (
    <SecretCard compact>
      <Text>{t('seating.spareCard', spare)}</Text>
    </SecretCard>
  );
}
