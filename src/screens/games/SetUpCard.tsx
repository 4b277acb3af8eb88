import type { ReactElement } from 'react';
import { isTaken } from '../../engine/seating/seats';
import type { Seating } from '../../engine/seating/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { t } from '../../services/words';
import { useSeating } from '../../stores/seating';
import { colors } from '../../theme';
import { DEALS, discardSetUp, tableCaption } from '../seating';
import { EntryCard } from './EntryCard';

function progressOf({ mode, seats }: Seating): string {
  const done =
    mode === 'scan'
      ? `${seats.filter((seat) => seat.roleId !== null).length} scanned`
      : `${seats.filter(isTaken).length} named`;
  return `${t(DEALS[mode].label)} · ${done}`;
}

export function SetUpCard({ next }: { next: boolean }): ReactElement | null {
  const seating = useSeating((store) => store.seating);
  const navigation = useAppNavigation();
  if (!seating) return null;
  const { icon, screen } = DEALS[seating.mode];
  return (
    <EntryCard
      emblem={{ label: 'Setting up', icon, color: colors.cream }}
      details={[tableCaption(seating.deckName, seating.seats.length), progressOf(seating)]}
      next={next}
      deleteLabel="Discard setup"
      onOpen={() => navigation.navigate(screen)}
      onDelete={discardSetUp}
    />
  );
}
