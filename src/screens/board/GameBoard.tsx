import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, useSize } from '../../components/kit';
import { useSettings } from '../../stores/settings';
import type { SkyName } from '../../theme';
import { Banner } from './Banner';
import { ActionBar } from './step/ActionBar';
import { Step } from './step/Step';
import { layOutTable } from './table/layout';
import { Refusal } from './table/Refusal';
import { Table } from './table/Table';

const NARROW = 340;

const Stage = memo(function Stage({ seats }: { seats: number }): ReactElement {
  const [stage, measured] = useSize();
  const shape = useSettings(({ boardLayout }) => boardLayout);
  const layout = useMemo(() => stage && layOutTable(shape, seats, stage), [shape, seats, stage]);
  const narrow = stage !== null && stage.width < NARROW;
  return (
    <View style={styles.fill}>
      <Banner narrow={narrow} />
      <View style={styles.fill} {...measured}>
        {stage && layout && (
          <>
            <Table layout={layout} />
            <Refusal />
            <Step layout={layout} stage={stage} narrow={narrow} />
          </>
        )}
      </View>
    </View>
  );
});

export const GameBoard = memo(function GameBoard({
  sky,
  seats,
}: {
  sky: SkyName;
  seats: number;
}): ReactElement {
  return (
    <Screen sky={sky} scroll={false} footer={<ActionBar />}>
      <Stage seats={seats} />
    </Screen>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
