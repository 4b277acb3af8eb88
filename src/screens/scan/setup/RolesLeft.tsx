import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pill, Row } from '../../../components/kit';
import { withCard } from '../../../engine/scan';
import type { Seating } from '../../../engine/seating';
import { t } from '../../../services/words';
import { useSetUpCollection } from '../../../stores/seating';
import { colors, radius, teamColors } from '../../../theme';
import { AnyRoleSheet } from '../AnyRoleSheet';
import { useCardsLeft } from './useCardsLeft';

interface Props {
  seating: Seating;
  /** Its own card is among those offered. */
  seat: number;
  onPick: (roleId: string) => void;
}

const SCREENFUL = 26;

export function RolesLeft({ seating, seat, onPick }: Props): ReactElement {
  const cardsLeft = useCardsLeft(withCard(seating, seat, null, useSetUpCollection().index), SCREENFUL);
  const [searching, setSearching] = useState(false);
  return (
    <Row wrap role="group" aria-label={t('scan.rolesLeft')} style={styles.grid}>
      {cardsLeft.map((cards) => (
        <Pill
          key={cards.role.id}
          label={cards.label}
          icon={cards.role.icon}
          iconColor={teamColors[cards.role.team]}
          onPress={() => onPick(cards.role.id)}
          style={styles.choice}
        />
      ))}
      <Pill
        label={t('scan.anotherRole')}
        icon="magnify"
        iconColor={colors.muted}
        onPress={() => setSearching(true)}
        style={[styles.choice, styles.another]}
      />
      {searching && (
        <AnyRoleSheet title={t('scan.anotherRole')} onPick={onPick} onClose={() => setSearching(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  choice: {
    flexGrow: 1,
    // A long name takes a row of its own.
    maxWidth: '100%',
    minWidth: '45%',
    minHeight: 50,
    justifyContent: 'flex-start',
    borderRadius: radius.lg,
  },
  another: { backgroundColor: colors.secret },
});
