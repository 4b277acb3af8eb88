import { use, useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FittedText } from '../../../components/cards';
import { useScreenAwake } from '../../../components/display';
import { IconButton, Overlay, Preloaded, Row, useDialogProps, useSize } from '../../../components/kit';
import { Skyline } from '../../../components/scenery';
import { GreatClock, QuickClockControls } from '../../../components/timer';
import type { Size } from '../../../data/types';
import { phaseTitle, viewFor, type BoardView, type Game } from '../../../engine';
import { forTable, t } from '../../../services/words';
import { closeSheets, hideSecrets } from '../../../stores/board';
import { useLiveGame } from '../../../stores/liveGame';
import { contentColumn, gradient, GUTTER, MAX_CONTENT_WIDTH, skies, space, TOUCH } from '../../../theme';
import { lookOf } from '../phases';
import { Accused, Counts } from './Notices';
import { Remains } from './Remains';

interface Props {
  game: Game;
  onClose?: () => void;
}

/** The screen to turn to the table. It is drawn from the table's view alone. */
export function TownSquare({ game, onClose = closeSheets }: Props): ReactElement {
  const preloaded = use(Preloaded);
  const onBoard = useLiveGame((live) => live.game === game) && !preloaded;
  // The table is still looking when this closes, or when the app starts again.
  useEffect(() => void (onBoard && hideSecrets(true)), [onBoard]);
  useScreenAwake();
  return (
    <Overlay onClose={onClose}>
      <Square board={viewFor(game, 'table')} onClose={onClose} />
    </Overlay>
  );
}

interface SquareProps {
  board: BoardView;
  onClose: () => void;
}

/** The height of the phone that the sizes here are for. */
const USUAL_HEIGHT = 844;
const CONTROLS_WIDTH = 172;

function Square({ board, onClose }: SquareProps): ReactElement {
  const dialog = useDialogProps(t('square.title'));
  const [size, measured] = useSize();
  return (
    <View
      {...measured}
      {...dialog}
      style={[styles.fill, { backgroundColor: skies[lookOf(board.phase).sky].ground }]}
    >
      {size && <Scene board={board} onClose={onClose} {...size} />}
    </View>
  );
}

function Scene({ board, onClose, ...screen }: SquareProps & Size): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { phase, round } = board;
  const { sky } = lookOf(phase);
  const { zenith, air } = skies[sky];
  const width = Math.min(screen.width, MAX_CONTENT_WIDTH) - 2 * GUTTER;
  const scale = screen.height / USUAL_HEIGHT;
  return (
    <>
      <View style={[{ paddingTop: top, backgroundColor: zenith }, gradient(`${zenith} 25%`, air)]}>
        <Skyline sky={sky} height={Math.round(136 * scale)} />
        <Row gap={6} style={[styles.column, styles.header]}>
          <View style={styles.fill}>
            <FittedText
              bold
              role="heading"
              center={false}
              width={width - CONTROLS_WIDTH}
              height={TOUCH}
              largest={36}
            >
              {phase === 'over' ? forTable.t('over.title') : forTable.words(phaseTitle(phase, round))}
            </FittedText>
          </View>
          <QuickClockControls />
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <GreatClock width={width} height={160 * scale} />
        <View style={[styles.column, styles.village, { height: Math.round(104 * scale) }]}>
          <Accused board={board} width={width} height={Math.round(86 * scale)} />
        </View>
      </View>
      <ScrollView
        indicatorStyle="white"
        tabIndex={0}
        contentContainerStyle={[styles.column, styles.ground, { paddingBottom: bottom + space.md }]}
      >
        <Counts board={board} width={width} height={Math.round(100 * scale)} />
        <Remains board={board} width={width} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { ...contentColumn, paddingHorizontal: GUTTER },
  header: { paddingTop: space.sm },
  village: { justifyContent: 'flex-end' },
  ground: { gap: space.sm },
});
