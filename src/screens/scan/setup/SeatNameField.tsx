import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField, toast } from '../../../components/kit';
import { seatNameProblem } from '../../../engine/scan/turn';
import { enterName } from '../../../engine/seating/naming';
import { useSeating } from '../../../stores/seating';
import { space } from '../../../theme';
import { PastNameChips } from '../../seating';

interface Props {
  seat: number;
  /** Shown in place of the seat's name. */
  offer?: string | null;
  /** Called before the moderator changes anything. */
  onEdit?: () => void;
  onSubmit?: () => void;
  onPickPastName?: (name: string) => void;
}

export function SeatNameField({ seat, offer, onEdit, onSubmit, onPickPastName }: Props): ReactElement {
  const { seating, replace } = useSeating();
  const seats = seating?.seats ?? [];
  const typed = seats[seat]?.name ?? '';
  const shown = offer ?? typed;

  function rename(text: string): void {
    if (!seating) return;
    const entry = enterName(seating, seat, text);
    onEdit?.();
    replace(entry.seating);
    if (entry.report) toast.warning('Check the names', entry.report);
  }

  return (
    <View style={styles.field}>
      <TextField
        label="Name"
        hideLabel
        placeholder="Name"
        value={shown}
        error={seatNameProblem(shown, seat, seats)}
        autoCapitalize="words"
        autoCorrect={false}
        onFocus={onEdit}
        onChangeText={rename}
        onSubmitEditing={onSubmit}
      />
      <PastNameChips typed={typed} onPick={onPickPastName ?? rename} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
