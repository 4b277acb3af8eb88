import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Row, Text } from '../../../components/kit';
import type { TileView } from '../../../engine/view/types';
import { t } from '../../../services/words';
import { useBoard } from '../../../stores/board';
import { colors, radius, space } from '../../../theme';
import type { TableLayout } from './geometry';

interface Props {
  tiles: readonly TileView[];
  foot: number;
  direction: number;
  layout: TableLayout;
}

const RIM = 3;

/** The middle of the ring, which turns it to match the room. */
export function RingHub({ tiles, foot, direction, layout }: Props): ReactElement {
  const turn = (by: number): void =>
    useBoard.setState({ standingAt: (foot + by + tiles.length) % tiles.length });
  const { width, height } = layout.tile;
  const offCenter = (layout.places[0]?.left ?? 0) + (width - layout.width) / 2;
  return (
    <View
      style={[styles.hub, { left: width + RIM, right: width + RIM, top: height + RIM, bottom: height + RIM }]}
    >
      <Row gap={space.xs}>
        <IconButton repeats icon="rotate-left" label={t('board.turnLeft')} onPress={() => turn(direction)} />
        <IconButton
          bare
          icon="flip-horizontal"
          label={t('board.mirror')}
          onPress={() => useBoard.setState({ clockwise: direction < 0 })}
        />
        <IconButton
          repeats
          icon="rotate-right"
          label={t('board.turnRight')}
          onPress={() => turn(-direction)}
        />
      </Row>
      <Text variant="caption" center numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {t('board.behind', { name: tiles[foot]?.name ?? '' })}
      </Text>
      <Icon
        name="menu-down"
        size={20}
        color={colors.cream}
        style={[styles.pointer, { transform: [{ translateX: offCenter }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hub: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.round,
    backgroundColor: colors.secret,
  },
  pointer: { position: 'absolute', bottom: -9 },
});
