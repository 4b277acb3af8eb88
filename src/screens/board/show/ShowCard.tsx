import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HoldToShow } from '../../../components/cards';
import { Button, IconButton, Row } from '../../../components/kit';
import type { Showing } from '../../../engine';
import { t, words } from '../../../services/words';
import { closeSheet } from '../../../stores/board';
import { space } from '../../../theme';
import { SignalCard } from './SignalCard';

/** Only a tap on Done leads back to the board, as the screen may be facing a player. */
export function ShowCard({ showings }: { showings: readonly Showing[] }): ReactElement | null {
  const [turn, setTurn] = useState(0);
  const showing = showings[turn];
  const several = showings.length > 1;
  if (!showing) return null;

  const turnBy = (step: number, icon: string, label: string): ReactElement | false =>
    several && (
      <IconButton
        icon={icon}
        label={label}
        disabled={!showings[turn + step]}
        onPress={() => setTurn(turn + step)}
      />
    );
  return (
    <HoldToShow
      title={words(showing.cover)}
      hint={several ? t('show.progress', { number: turn + 1, count: showings.length }) : undefined}
      actions={
        <Row gap={space.xxl} style={styles.actions}>
          {turnBy(-1, 'chevron-left', t('show.previous'))}
          <Button
            small
            tone="quiet"
            label={t('common.done')}
            onPress={closeSheet}
            // A thumb that stays down was feeling for Hold.
            onLongPress={() => undefined}
            style={styles.done}
          />
          {turnBy(1, 'chevron-right', t('show.next'))}
        </Row>
      }
    >
      <SignalCard face={showing.face} />
    </HoldToShow>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'center' }, done: { minWidth: 132 } });
