import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../../components/kit';
import { Face } from '../../components/players/Face';
import type { SeatSetup } from '../../engine';
import { seatName } from '../../engine/names';
import { playerName } from '../../services/words';
import { colors, maxTextScale } from '../../theme';
import { SHEET_ROW_HEIGHT } from './SheetList';

interface Props {
  seat: number;
  player: SeatSetup;
  lifted?: boolean;
  children: ReactNode;
}

export function PlayerRow({ seat, player, lifted, children }: Props): ReactElement {
  return (
    <Row style={styles.row}>
      <Text variant="caption" center style={styles.number}>
        {seat + 1}
      </Text>
      <Face name={player.name} seat={seat} photoId={player.photoId} size={34} />
      <Text
        variant="strong"
        maxFontSizeMultiplier={maxTextScale.control}
        color={lifted ? colors.orange : undefined}
        style={styles.name}
      >
        {playerName(seatName(player.name, seat))}
      </Text>
      <Row gap={0}>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SHEET_ROW_HEIGHT },
  number: { minWidth: 18 },
  name: { flex: 1, minWidth: 0, textAlign: 'left' },
});
