import { memo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View, type TextInput } from 'react-native';
import { Notice, Row, Text } from '../../components/kit';
import { Face } from '../../components/players/Face';
import type { Role } from '../../data/types';
import { t } from '../../services/words';
import { colors, space } from '../../theme';
import { DEALT_CARD_ROOM, DealtCard } from './DealtCard';
import { NameInput } from './NameInput';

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
  /** Missing unless the cards are shown on the phone. */
  seen: boolean | undefined;
  last: boolean;
  problem: string | null;
  fields: NameFields;
}

/** From this text size up, a card's name needs a line to itself. */
const LARGE_TEXT = 1.3;

export const SeatRow = memo(function SeatRow({
  seat,
  name,
  photoId,
  role,
  seen,
  last,
  problem,
  fields,
}: Props): ReactElement {
  const stacked = PixelRatio.getFontScale() >= LARGE_TEXT;
  return (
    <View style={[styles.seat, !last && styles.ruled]}>
      <Row wrap>
        {role ? (
          <View style={stacked ? styles.cardAbove : styles.cardBeside}>
            <DealtCard seat={seat} role={role} seen={seen} />
          </View>
        ) : (
          <Text variant="heading" color={colors.cream} center style={styles.number}>
            {seat + 1}
          </Text>
        )}
        <NameInput
          seat={seat}
          ref={(field) => fields.attach(seat, field)}
          label={t('seating.nameForSeat', { seat: seat + 1 })}
          hideLabel
          placeholder={t('seating.seatName', { seat: seat + 1 })}
          value={name}
          invalid={problem !== null}
          leading={photoId !== null && <Face name={name} seat={seat} photoId={photoId} size={26} />}
          returnKeyType={last ? 'done' : 'next'}
          onFocus={() => fields.enter(seat)}
          onChangeText={(text) => fields.type(seat, text)}
          onSubmitEditing={() => fields.moveOn(seat)}
          style={styles.field}
          inputStyle={photoId !== null && styles.besideFace}
        />
      </Row>
      <Notice text={problem} />
    </View>
  );
});

const styles = StyleSheet.create({
  seat: { gap: space.xs, paddingVertical: space.xs },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.line },
  cardBeside: { width: '46%', minWidth: DEALT_CARD_ROOM },
  cardAbove: { width: '100%' },
  number: { minWidth: 30 },
  field: { flex: 1 },
  besideFace: { paddingHorizontal: 6 },
});
