import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Card, Row, RowLabel, Text, textRoom } from '../../../components/kit';
import { qrDrawing } from '../../../engine/scan/labelSheet';
import { colors, radius, space } from '../../../theme';

const SIDE = 64;

export function LabelPreview(): ReactElement {
  const [{ size, path }] = useState(() => qrDrawing('DUSKCALLER'));
  return (
    <Card>
      <Row wrap gap={space.lg}>
        <View aria-hidden style={styles.paper}>
          <View style={styles.cutLine}>
            <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
              <Path d={path} fill={colors.ink} />
            </Svg>
          </View>
          <Text variant="tiny" color={colors.ink} allowFontScaling={false}>
            Role name
          </Text>
        </View>
        <RowLabel
          label="For cards with no code"
          hint="Cut on the dashes, so that the name stays behind. Stick each label on its card’s back, all in the same spot."
          style={styles.words}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.text,
    transform: [{ rotate: '-3deg' }],
  },
  cutLine: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.secretLine },
  words: { flexGrow: 1, flexBasis: textRoom(150), gap: space.xs },
});
