import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, useSize } from '../../components/kit';
import type { Size } from '../../data/types';
import { useSettings } from '../../stores/settings';
import type { SkyName } from '../../theme';
import { Banner, BANNER_HEIGHT } from './Banner';
import { actionBarHeight } from './step/ActionBar';
import { Step } from './step/Step';
import { layOutTable, TABLE_MARGIN } from './table/layout';
import { Refusal } from './table/Refusal';
import { SeatMap } from './table/SeatMap';

const NARROW = 340;
/** The village stands between the table and a usual step card, which is a smaller part of a tablet. */
const HORIZON = { phone: 0.67, tablet: 0.8 };
const TABLET_HEIGHT = 960;

const Stage = memo(function Stage({ seats, size }: { seats: number; size: Size }): ReactElement {
  const shape = useSettings(({ boardLayout }) => boardLayout);
  const { width } = size;
  const height = size.height - BANNER_HEIGHT - actionBarHeight();
  const layout = useMemo(() => layOutTable(shape, seats, { width, height }), [shape, seats, width, height]);
  const belowFirstRow = height - layout.tile.height - 2 * TABLE_MARGIN;
  const narrow = width < NARROW;
  return (
    <>
      <Banner width={width} narrow={narrow} />
      <SeatMap plan={layout} height={height - layout.cardHeight} />
      <Refusal />
      <Step room={{ width, height: layout.cardHeight, mostHeight: belowFirstRow }} narrow={narrow} />
    </>
  );
});

export const GameBoard = memo(function GameBoard({
  sky,
  seats,
}: {
  sky: SkyName;
  seats: number;
}): ReactElement {
  const [size, measured] = useSize();
  const horizon = size && size.height >= TABLET_HEIGHT ? HORIZON.tablet : HORIZON.phone;
  return (
    <Screen sky={sky} horizon={horizon} scroll={false} aboveHomeBar>
      <View style={styles.fill} {...measured}>
        {size && <Stage seats={seats} size={size} />}
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
