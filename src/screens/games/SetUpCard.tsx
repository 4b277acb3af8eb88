import type { ReactElement } from 'react';
import { scannedCount } from '../../engine/scan';
import { isTaken, type Seating } from '../../engine/seating';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { t } from '../../services/words';
import { useSeating } from '../../stores/seating';
import { colors } from '../../theme';
import { DEALS, discardSetUp, tableCaption } from '../seating';
import { EntryCard } from './EntryCard';

function progressOf(seating: Seating): string {
  const { mode, seats } = seating;
  const deal = t(DEALS[mode].label);
  return mode === 'scan'
    ? t('games.scanned', { deal, count: scannedCount(seating) })
    : t('games.named', { deal, count: seats.filter(isTaken).length });
}

export function SetUpCard({ next }: { next: boolean }): ReactElement | null {
  const seating = useSeating((store) => store.seating);
  const navigation = useAppNavigation();
  if (!seating) return null;
  const { icon, screen } = DEALS[seating.mode];
  return (
    <EntryCard
      emblem={{ label: t('games.settingUp'), icon, color: colors.cream }}
      details={[tableCaption(seating.deckName, seating.seats.length), progressOf(seating)]}
      next={next}
      onOpen={() => navigation.navigate(screen)}
      onDelete={discardSetUp}
    />
  );
}
