import type { ReactElement } from 'react';
import { Tag } from '../../../components/kit';
import { signed } from '../../../engine/deck';
import { colors } from '../../../theme';

export function BalanceBadge({ balance }: { balance: number }): ReactElement {
  const favored = balance > 0 ? colors.teal : colors.red;
  return <Tag icon="scale-balance" label={signed(balance)} color={balance === 0 ? colors.cream : favored} />;
}
