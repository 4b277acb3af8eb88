import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Notice, Row } from '../../components/kit';
import { MAX_PLAYERS } from '../../data/catalog';
import type { SeatSetup } from '../../engine';
import { cleanText, nameProblem, seatName } from '../../engine/names';
import { t, words } from '../../services/words';
import { maxTextScale } from '../../theme';
import { NameInput } from './NameInput';
import { requestChange } from './questions';

interface Props {
  seats: readonly SeatSetup[];
  /** Hears whether the field holds a name that has not been added yet. */
  onPending: (pending: boolean) => void;
}

export function AddPlayerField({ seats, onPending }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const name = cleanText(typed);
  const problem = nameProblem(
    name,
    seats.map((seat, at) => seatName(seat.name, at)),
  );

  function type(text: string): void {
    setTyped(text);
    onPending(cleanText(text) !== '');
  }

  async function add(): Promise<void> {
    if (problem === null && (await requestChange({ type: 'add', names: [name] }))) type('');
  }

  if (seats.length >= MAX_PLAYERS)
    return <Notice tone="info" text={t('seating.tableFull', { count: MAX_PLAYERS })} />;
  return (
    <Row style={styles.row}>
      <NameInput
        seat={0}
        label={t('seating.newPlayerName')}
        hideLabel
        placeholder={t('seating.newPlayer')}
        maxFontSizeMultiplier={maxTextScale.control}
        value={typed}
        error={problem && words(problem)}
        onChangeText={type}
        onSubmitEditing={() => name !== '' && add()}
        style={styles.field}
      />
      <Button
        small
        label={t('seating.add')}
        aria-label={t('seating.addPlayer')}
        icon="account-plus"
        disabled={problem !== null}
        onPress={add}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flex: 1 },
  button: { minWidth: 84, minHeight: 47 },
});
