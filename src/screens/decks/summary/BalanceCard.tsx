import type { ReactElement } from 'react';
import { Card, Divider, Notice, Text } from '../../../components/kit';
import {
  deckBalance,
  deckNotes,
  expectedDuration,
  rolesOf,
  startProblem,
  type Collection,
} from '../../../engine/deck';
import { counted } from '../../../engine/wording';
import { words } from '../../../services/words';
import type { DeckDraft } from '../../../stores/builder';
import { useSettings } from '../../../stores/settings';
import { BalanceMeter } from './BalanceMeter';

interface Props {
  deck: DeckDraft;
  collection: Collection;
  warning?: string | null;
}

function aim(off: number): string {
  return off === 0 ? 'On target' : `${Math.abs(off)} ${off > 0 ? 'above' : 'below'} target`;
}

export function BalanceCard({ deck: { roleIds, targetBalance }, collection, warning }: Props): ReactElement {
  const { index } = collection;
  const balance = deckBalance(roleIds, index);
  const { days, minutes } = expectedDuration(rolesOf(roleIds, index), useSettings());
  const duration = startProblem(roleIds, index) ? '' : ` · about ${counted(days, 'day')}, ${minutes} minutes`;
  const notes = [...(warning ? [warning] : []), ...deckNotes(roleIds, collection).map(words)];
  return (
    <Card>
      <BalanceMeter balance={balance} />
      <Text variant="caption" center aria-live="polite">
        {aim(balance - targetBalance) + duration}
      </Text>
      {notes.length > 0 && <Divider />}
      {notes.map((note) => (
        <Notice key={note} tone="warning" text={note} />
      ))}
    </Card>
  );
}
