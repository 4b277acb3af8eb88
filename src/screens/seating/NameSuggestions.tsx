import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ask, toast } from '../../components/kit';
import { MAX_PLAYERS } from '../../data/catalog';
import type { SeatSetup } from '../../engine';
import { seatForName } from '../../engine/seating';
import { t } from '../../services/words';
import { colors, space } from '../../theme';
import { PastNameChips } from './PastNameChips';
import { requestChange } from './questions';
import type { NameEntry } from './useNameEntry';

interface Props {
  seats: readonly SeatSetup[];
  entry: NameEntry;
}

/** A chip names the next free seat. With none free, it offers that player a new one. */
export function NameSuggestions({ seats, entry: { current, fill } }: Props): ReactElement {
  async function offerSeat(name: string): Promise<void> {
    const message = t('seating.deckGrows', { count: seats.length + 1 });
    if (!(await ask({ title: t('seating.addTitle', { name }), message, confirmLabel: t('seating.add') })))
      return;
    await requestChange({ type: 'add', names: [name] });
  }

  function pick(name: string): void {
    const seat = seatForName(seats, current, name);
    if (seat !== null) fill(seat, name);
    else if (seats.length < MAX_PLAYERS) void offerSeat(name);
    else toast.info(t('seating.tableFull', { count: MAX_PLAYERS }));
  }

  return (
    <PastNameChips
      typed={current === null ? '' : (seats[current]?.name ?? '')}
      onPick={pick}
      style={styles.band}
    />
  );
}

const styles = StyleSheet.create({
  band: {
    marginHorizontal: 0,
    marginBottom: space.xs,
    paddingVertical: space.xs,
    backgroundColor: colors.night,
    boxShadow: `0 0 8px 2px ${colors.night}`,
  },
});
