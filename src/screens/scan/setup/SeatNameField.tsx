import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { seatNameProblem } from '../../../engine/scan';
import { t, words } from '../../../services/words';
import { useSeating } from '../../../stores/seating';
import { space } from '../../../theme';
import { NameInput, PastNameChips } from '../../seating';

interface Props {
  seat: number;
  /** Shown in place of the seat's name. */
  offer?: string | null;
  /** Called before the moderator changes anything. */
  onEdit?: () => void;
  onSubmit?: () => void;
  onListSeated?: () => void;
  onPickPastName?: (name: string) => void;
}

export function SeatNameField({
  seat,
  offer,
  onEdit,
  onSubmit,
  onListSeated,
  onPickPastName,
}: Props): ReactElement {
  const { seating, updateSeat } = useSeating();
  const seats = seating?.seats ?? [];
  const typed = seats[seat]?.name ?? '';
  const shown = offer ?? typed;
  const problem = seatNameProblem(shown, seat, seats);

  function rename(name: string): void {
    onEdit?.();
    updateSeat(seat, { name });
  }

  return (
    <View style={styles.field}>
      <NameInput
        seat={seat}
        label={t('scan.name')}
        hideLabel
        placeholder={t('scan.name')}
        value={shown}
        error={problem && words(problem)}
        onFocus={onEdit}
        onChangeText={rename}
        onSubmitEditing={onSubmit}
        onSeated={onListSeated}
      />
      <PastNameChips typed={typed} onPick={onPickPastName ?? rename} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
