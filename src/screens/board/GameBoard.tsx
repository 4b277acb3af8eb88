import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, useSize } from '../../components/kit';
import type { PromptView } from '../../engine/view/types';
import { useSettings } from '../../stores/settings';
import { Banner } from './Banner';
import { lookOf } from './phases';
import { ActionBar } from './step/ActionBar';
import { DawnPage } from './step/DawnPage';
import { StepCard } from './step/StepCard';
import { cardRoom, layOutTable } from './table/layout';
import { Table } from './table/Table';
import type { ShownBoard } from './veil';

const NARROW = 340;

export function GameBoard({ board, prompt }: { board: ShownBoard; prompt: PromptView }): ReactElement {
  const [stage, onLayout] = useSize();
  const shape = useSettings(({ boardLayout }) => boardLayout);
  const seats = board.tiles.length;
  const layout = useMemo(() => stage && layOutTable(shape, seats, stage), [shape, seats, stage]);
  const narrow = stage !== null && stage.width < NARROW;
  const dawn = prompt.kind === 'dawn';
  return (
    <Screen sky={lookOf(board.phase).sky} scroll={false} footer={<ActionBar board={board} prompt={prompt} />}>
      <View style={styles.fill}>
        <Banner
          phase={board.phase}
          round={board.round}
          alive={board.alive}
          votes={board.day?.votesNeeded}
          narrow={narrow}
        />
        <View style={styles.fill} onLayout={onLayout}>
          {stage && layout && (
            // The tiles stay mounted through dawn, so that Confirm need not build them all again.
            <View style={[styles.fill, dawn && styles.away]}>
              <Table tiles={board.tiles} layout={layout} />
              {!dawn && (
                <StepCard
                  board={board}
                  prompt={prompt}
                  narrow={narrow}
                  room={cardRoom(prompt, layout, stage)}
                />
              )}
            </View>
          )}
          {dawn && <DawnPage prompt={prompt} tiles={board.tiles} narrow={narrow} />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, away: { display: 'none' } });
