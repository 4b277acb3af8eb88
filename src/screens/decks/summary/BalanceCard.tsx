import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider, Notice, Row, Text } from '../../../components/kit';
import { deckBalance, deckNotes, signed, type Collection } from '../../../engine/deck';
import { phrase, type Phrase } from '../../../engine/messages/phrase';
import { t, words } from '../../../services/words';
import type { DeckDraft } from '../../../stores/builder';
import { BalanceMeter } from './BalanceMeter';

interface Props {
  deck: DeckDraft;
  collection: Collection;
  days: number | null;
  warning?: Phrase | null;
}

function aimOf(off: number): Phrase {
  if (off === 0) return phrase('decks.onTarget');
  return phrase(off > 0 ? 'decks.aboveTarget' : 'decks.belowTarget', { count: Math.abs(off) });
}

/** A heading with the balance, a bar, a line that reads the bar, and any notes. */
export function BalanceCard({
  deck: { roleIds, targetBalance },
  collection,
  days,
  warning,
}: Props): ReactElement {
  const balance = deckBalance(roleIds, collection.index);
  const aim = aimOf(balance - targetBalance);
  const notes = [...(warning ? [warning] : []), ...deckNotes(roleIds, collection)].map(words);
  return (
    <Card style={styles.card}>
      <Row wrap style={styles.heading}>
        <Text variant="eyebrow" role="heading" aria-level={2} style={styles.title}>
          {t('decks.whoIsFavored')}
        </Text>
        <Row accessible role="img" aria-label={t('decks.balanceIs', { balance: signed(balance) })} gap={6}>
          <Text variant="caption">{t('decks.balance')}</Text>
          <Text variant="heading">{signed(balance)}</Text>
        </Row>
      </Row>
      <BalanceMeter balance={balance} />
      <Text variant="caption" aria-live="polite">
        {days === null ? words(aim) : t('decks.aimAndDays', { aim, days })}
      </Text>
      {notes.length > 0 && <Divider />}
      {notes.map((note) => (
        <Notice key={note} tone="warning" text={note} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 10, paddingBottom: 12 },
  heading: { justifyContent: 'space-between', rowGap: 0 },
  title: { flexShrink: 1 },
});
