import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Card, Row, RowLabel, Text, textRoom } from '../../../components/kit';
import { qrDrawing } from '../../../services/scanning/labelSheet';
import { t } from '../../../services/words';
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
            {t('scan.labels.sampleName')}
          </Text>
        </View>
        <RowLabel label={t('scan.labels.purpose')} hint={t('scan.labels.advice')} style={styles.words} />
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
