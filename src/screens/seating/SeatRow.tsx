import { memo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View, type TextInput } from 'react-native';
import { Notice, Row, Text, TextField } from '../../components/kit';
import { Face } from '../../components/players/Face';
import type { Role } from '../../data/types';
import { seatName } from '../../engine/names';
import { colors, space, TOUCH } from '../../theme';
import { DealtCard } from './DealtCard';

export interface NameFields {
  attach: (seat: number, field: TextInput | null) => void;
  enter: (seat: number) => void;
  type: (seat: number, text: string) => void;
  moveOn: (seat: number) => void;
}

interface Props {
  seat: number;
  name: string;
  photoId: string | null;
  /** Missing in a roll call. */
  role: Role | undefined;
  last: boolean;
  problem: string | null;
  /** On a list that was pasted here. */
  report: string | null;
  fields: NameFields;
}

/** From this text size up, a card's name needs a line to itself. */
const LARGE_TEXT = 1.3;

export const SeatRow = memo(function SeatRow({
  seat,
  name,
  photoId,
  role,
  last,
  problem,
  report,
  fields,
}: Props): ReactElement {
  const stacked = PixelRatio.getFontScale() >= LARGE_TEXT;
  return (
    <View style={[styles.seat, !last && styles.ruled]}>
      <Row wrap>
        {role ? (
          <View style={stacked ? styles.cardAbove : styles.cardBeside}>
            <DealtCard seat={seat} role={role} />
          </View>
        ) : (
          <Text variant="heading" color={colors.cream} center style={styles.number}>
            {seat + 1}
          </Text>
        )}
        <TextField
          ref={(field) => fields.attach(seat, field)}
          label={`Name for seat ${seat + 1}`}
          hideLabel
          placeholder={seatName('', seat)}
          value={name}
          invalid={problem !== null}
          leading={photoId !== null && <Face name={name} seat={seat} photoId={photoId} size={26} />}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          // A single-line field would lose a pasted list's line breaks. Phones read `submitBehavior`,
          // and browsers `blurOnSubmit`, to let Return move on all the same.
          multiline
          submitBehavior="submit"
          blurOnSubmit
          returnKeyType={last ? 'done' : 'next'}
          onFocus={() => fields.enter(seat)}
          onChangeText={(text) => fields.type(seat, text)}
          onSubmitEditing={() => fields.moveOn(seat)}
          style={styles.field}
          inputStyle={[styles.input, photoId !== null && styles.besideFace]}
        />
      </Row>
      <Notice text={problem} />
      <Notice tone="warning" text={report} />
    </View>
  );
});

/** Makes a browser's field as tall as its text, as a phone's is. */
const GROWS = { fieldSizing: 'content' };

const styles = StyleSheet.create({
  seat: { gap: space.xs, paddingVertical: space.xs },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.line },
  cardBeside: { width: '44%', minWidth: 132 },
  cardAbove: { width: '100%' },
  number: { minWidth: 30 },
  field: { flex: 1 },
  besideFace: { paddingHorizontal: 6 },
  input: {
    ...GROWS,
    minHeight: TOUCH,
    maxHeight: 3 * TOUCH,
    paddingHorizontal: 10,
    paddingTop: 11,
    paddingBottom: 11,
  },
});
