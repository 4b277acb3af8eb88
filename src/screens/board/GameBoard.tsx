import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, useSize } from '../../components/kit';
import type { PromptView } from '../../engine/view/types';
import { useSettings } from '../../stores/settings';
import { Banner } from './Banner';
import { lookOf } from './phases';
import { ActionBar } from './step/ActionBar';
import { DawnCards } from './step/DawnCards';
import { StepCard } from './step/StepCard';
import { cardRoom, layOutTable } from './table/layout';
import { Refusal } from './table/Refusal';
import { Table } from './table/Table';
import type { ShownBoard } from './veil';

const NARROW = 340;

export function GameBoard({ board, prompt }: { board: ShownBoard; prompt: PromptView }): ReactElement {
  const [stage, onLayout] = useSize();
  const shape = useSettings(({ boardLayout }) => boardLayout);
  const seats = board.tiles.length;
  const layout = useMemo(() => stage && layOutTable(shape, seats, stage), [shape, seats, stage]);
  const narrow = stage !== null && stage.width < NARROW;
  const Step = prompt.kind === 'dawn' ? DawnCards : StepCard;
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
            <>
              <Table tiles={board.tiles} layout={layout} />
              <Refusal />
              <Step board={board} prompt={prompt} narrow={narrow} room={cardRoom(prompt, layout, stage)} />
            </>
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, away: { opacity: 0, pointerEvents: 'none' } });
