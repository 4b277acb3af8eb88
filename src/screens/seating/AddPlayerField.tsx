import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Notice, Row, TextField } from '../../components/kit';
import { MAX_PLAYERS } from '../../data/catalog';
import type { SeatSetup } from '../../engine/game/record';
import { cleanText, nameProblem, seatName } from '../../engine/names';
import { addPlayer } from '../../engine/seating/players';
import { newSeed } from '../../services/entropy';
import { useCollection } from '../../stores/collection';
import { useSeating } from '../../stores/seating';
import { maxTextScale } from '../../theme';

interface Props {
  seats: readonly SeatSetup[];
  /** Hears whether the field holds a name that has not been added yet. */
  onPending: (pending: boolean) => void;
}

export function AddPlayerField({ seats, onPending }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const collection = useCollection();
  const name = cleanText(typed);
  const problem = nameProblem(
    name,
    seats.map((seat, at) => seatName(seat.name, at)),
  );

  function type(text: string): void {
    setTyped(text);
    onPending(cleanText(text) !== '');
  }

  function add(): void {
    if (problem !== null) return;
    useSeating.getState().change((seating) => addPlayer(seating, name, collection, newSeed()));
    type('');
  }

  if (seats.length >= MAX_PLAYERS)
    return <Notice tone="info" text={`The table is full at ${MAX_PLAYERS} players.`} />;
  return (
    <Row style={styles.row}>
      <TextField
        label="New player’s name"
        hideLabel
        placeholder="New player"
        maxFontSizeMultiplier={maxTextScale.control}
        autoCapitalize="words"
        autoCorrect={false}
        value={typed}
        error={problem}
        onChangeText={type}
        onSubmitEditing={() => name !== '' && add()}
        style={styles.field}
      />
      <Button
        small
        label="Add"
        aria-label="Add player"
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
